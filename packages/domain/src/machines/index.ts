export * from './contracts';
export * from './machine';
export * from './machineStatus';
export * from './resolveReports';
