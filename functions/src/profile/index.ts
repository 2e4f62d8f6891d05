import { toCloudFunction } from '../runtime/toCloudFunction';
import { createProfileCallable } from './createProfile';
import { updateProfileCallable } from './updateProfile';

export const createProfile = toCloudFunction(createProfileCallable);
export const updateProfile = toCloudFunction(updateProfileCallable);
