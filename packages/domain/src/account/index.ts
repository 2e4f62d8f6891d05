export * from './accountExport';
export * from './contracts';
