export * from './contracts';
export * from './flag';
export * from './flagCase';
