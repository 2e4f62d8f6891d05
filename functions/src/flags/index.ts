import { toCloudFunction } from '../runtime/toCloudFunction';
import { flagContentCallable } from './flagContent';

export const flagContent = toCloudFunction(flagContentCallable);
