export * from './account';
export * from './accountContracts';
export * from './actionLog';
export * from './editorContracts';
export * from './moderateContract';
export * from './page';
export * from './queueContracts';
