import { toCloudFunction } from '../runtime/toCloudFunction';
import { logReturnCallable } from './logReturn';

export const logReturn = toCloudFunction(logReturnCallable);
