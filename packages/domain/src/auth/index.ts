export * from './contracts';
export * from './signInCode';
