import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
export const FUNCTIONS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'functions');
export const GAZETTEER_DIRECTORY = path.join(FUNCTIONS_DIRECTORY, 'gazetteer');
export const RULES_FILE = path.join(PROJECT_DIRECTORY, 'firestore.rules');
