export * from './contracts';
export * from './message';
