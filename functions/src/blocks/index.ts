import { toCloudFunction } from '../runtime/toCloudFunction';
import { blockUserCallable } from './blockUser';
import { unblockUserCallable } from './unblockUser';

export const blockUser = toCloudFunction(blockUserCallable);
export const unblockUser = toCloudFunction(unblockUserCallable);
