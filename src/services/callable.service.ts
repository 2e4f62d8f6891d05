import {
  type CallableContract,
  type RequestOf,
  type ResponseOf,
  SECOND_MS,
} from '@kapsel/domain/common';
import { httpsCallable } from 'firebase/functions';
import type { Backend } from './backend.service';

export const CALL_TIMEOUT_MS = 15 * SECOND_MS;

export async function callFunction<Contract extends CallableContract>(
  { functions }: Backend,
  contract: Contract,
  request: RequestOf<Contract>,
): Promise<ResponseOf<Contract>> {
  const callable = httpsCallable<unknown, ResponseOf<Contract>>(
    functions,
    contract.name,
    { timeout: CALL_TIMEOUT_MS },
  );
  // The SDK encodes `undefined` as null, which means something else to a contract.
  const { data } = await callable(JSON.parse(JSON.stringify(request)));
  return data;
}
