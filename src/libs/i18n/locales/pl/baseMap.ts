export const baseMap = {};
