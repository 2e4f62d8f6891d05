export * from './containerCounts';
