export * from './contracts';
export * from './returnLog';
