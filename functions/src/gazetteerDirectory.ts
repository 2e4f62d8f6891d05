import path from 'node:path';

// This module sits directly in src/, at the same depth as the bundle in lib/,
// so the path is the same from the source and from the bundle.
export const GAZETTEER_DIRECTORY = path.join(__dirname, '..', 'gazetteer');
