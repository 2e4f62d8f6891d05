export * from './notification';
export * from './pushGateway';
