import {
  type CallableContract,
  DomainError,
  FUNCTIONS_REGION,
  type RequestOf,
  type ResponseOf,
} from '@kapsel/domain/common';
import { LOOPBACK_HOST } from '../../dev/environment/ports';
import { getTestPorts, TEST_PROJECT_ID } from './testServices';

async function postJson(
  port: number,
  path: string,
  body: object,
  headers = {},
) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}/${path}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Connection: 'close',
      ...headers,
    },
    body: JSON.stringify(body),
  });
  if (response.status === 404) {
    throw new Error(`The emulator does not serve ${path}.`);
  }
  return response.json();
}

/** Calls the Functions emulator as `user`. A refusal rejects with a DomainError. */
export async function callAs<Contract extends CallableContract>(
  user: { id: string },
  contract: Contract,
  data: RequestOf<Contract>,
): Promise<ResponseOf<Contract>> {
  const ports = getTestPorts();
  const { idToken } = await postJson(
    ports.auth,
    'identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator',
    { token: JSON.stringify({ uid: user.id }), returnSecureToken: true },
  );
  const { result, error } = await postJson(
    ports.functions,
    `${TEST_PROJECT_ID}/${FUNCTIONS_REGION}/${contract.name}`,
    { data },
    { Authorization: `Bearer ${idToken}` },
  );
  if (error) {
    throw new DomainError(
      error.details?.code ?? 'internal',
      `${contract.name}: ${error.message}`,
      error.details?.retryAt,
    );
  }
  return result;
}
