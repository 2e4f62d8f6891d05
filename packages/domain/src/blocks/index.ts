export * from './block';
export * from './contracts';
