export const inspectorates = {};
