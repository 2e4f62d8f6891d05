import { toCloudFunction } from '../runtime/toCloudFunction';
import { suggestProductCallable } from './suggestProduct';

export const suggestProduct = toCloudFunction(suggestProductCallable);
