import { LOOPBACK_HOST } from '../../dev/environment/ports';
import { type CaughtMail, findSignInCode } from '../../dev/shared/caughtMail';
import { getTestPorts } from './testServices';
import { waitUntil } from './waitUntil';

/** The mail that the functions sent to `address` by SMTP, newest first. */
export async function getMails(address: string): Promise<CaughtMail[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${getTestPorts().mailApi}`,
    { headers: { Connection: 'close' } },
  );
  const mails = (await response.json()) as CaughtMail[];
  return mails.filter(({ recipients }) => recipients.includes(address));
}

export function waitForSignInCode(address: string): Promise<string> {
  return waitUntil(`a sign-in code for ${address}`, async () => {
    const [latestMail] = await getMails(address);
    return latestMail && findSignInCode(latestMail);
  });
}
