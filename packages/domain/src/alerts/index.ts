export * from './alertMatching';
export * from './alertSubscription';
export * from './contracts';
