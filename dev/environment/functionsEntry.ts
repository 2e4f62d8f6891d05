import { retryClosedTransactions } from './retryClosedTransactions';

// The entry point of the functions that the emulator serves.
retryClosedTransactions();

export * from '../../functions/src';
