import { signInCodeKey, smtpUrl } from '../runtime/settings';
import { toCloudFunction } from '../runtime/toCloudFunction';
import { requestSignInCodeCallable } from './requestSignInCode';
import { verifySignInCodeCallable } from './verifySignInCode';

export const requestSignInCode = toCloudFunction(requestSignInCodeCallable, {
  secrets: [signInCodeKey, smtpUrl],
});
export const verifySignInCode = toCloudFunction(verifySignInCodeCallable, {
  secrets: [signInCodeKey],
});
