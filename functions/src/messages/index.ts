import { toCloudFunction } from '../runtime/toCloudFunction';
import { sendMessageCallable } from './sendMessage';

export const sendMessage = toCloudFunction(sendMessageCallable);
