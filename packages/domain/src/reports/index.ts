export * from './businessReport';
export * from './contracts';
export * from './reportPeriod';
