export * from './callableContract';
export * from './errors';
export * from './fieldSchemas';
export * from './language';
export * from './time';
