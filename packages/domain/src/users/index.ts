export * from './contracts';
export * from './profile';
export * from './profileForm';
export * from './reliability';
