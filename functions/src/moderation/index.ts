import { toCloudFunction } from '../runtime/toCloudFunction';
import { moderateCallable } from './moderate';

export const moderate = toCloudFunction(moderateCallable, { memory: '512MiB' });
