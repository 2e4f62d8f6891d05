export * from './contracts';
export * from './limits';
export * from './packageDetails';
export * from './packageForm';
export * from './packageListing';
export * from './packageStatus';
