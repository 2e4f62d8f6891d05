import { randomUUID } from 'node:crypto';
import {
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_CODE_MAX_ATTEMPTS,
  SIGN_IN_CODE_RESEND_DELAY_MS,
} from '@kapsel/domain/auth';
import { HOUR_MS } from '@kapsel/domain/common';
import { requestSignInCodeCallable } from '../../../functions/src/auth/requestSignInCode';
import {
  HOURLY_CODES_PER_EMAIL,
  HOURLY_CODES_PER_IP_ADDRESS,
} from '../../../functions/src/auth/signInLimits';
import { verifySignInCodeCallable } from '../../../functions/src/auth/verifySignInCode';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from '../packages/getOutcome';

const server = setUpServer();
const EMAIL = 'ola@example.com';

async function requestCode(email = EMAIL, language = 'en') {
  const { challengeId } = await server.call(requestSignInCodeCallable, null, {
    email,
    language,
  });
  const mail = server.mailer.getMails(email.trim().toLowerCase()).at(-1);
  return { challengeId, code: mail.text.match(/\d{6}/)[0] };
}

function verifyCode(proof) {
  return server.call(verifySignInCodeCallable, null, {
    ...proof,
    requestId: randomUUID(),
  });
}

async function signIn(email) {
  const { customToken } = await verifyCode(await requestCode(email));
  const claims = Buffer.from(customToken.split('.')[1], 'base64url');
  return JSON.parse(claims.toString()).uid;
}

function buildWrongProof({ challengeId, code }) {
  return { challengeId, code: code === '000000' ? '000001' : '000000' };
}

function startNextHour() {
  server.clock.set(Math.ceil(server.clock.now / HOUR_MS) * HOUR_MS);
}

describe('requestSignInCode', () => {
  test('writes the mail in the requested language', async () => {
    const { code } = await requestCode(EMAIL, 'pl');

    expect(server.mailer.getMails(EMAIL)[0].text).toContain(
      `Twój kod: ${code}`,
    );
  });

  test('stores no readable code', async () => {
    const { challengeId, code } = await requestCode();

    const challenge = await server.firestore
      .doc(`signInChallenges/${challengeId}`)
      .get();

    expect(Object.values(challenge.data())).not.toContain(code);
  });

  test('refuses a second code within the resend delay', async () => {
    await requestCode();

    await expect(requestCode()).rejects.toMatchObject({
      failure: {
        code: 'rate_limited',
        retryAt: server.clock.now + SIGN_IN_CODE_RESEND_DELAY_MS,
      },
    });
  });

  test('limits the codes an hour for one email', async () => {
    startNextHour();
    for (let index = 0; index < HOURLY_CODES_PER_EMAIL; index++) {
      await requestCode();
      server.clock.advance(SIGN_IN_CODE_RESEND_DELAY_MS);
    }

    expect(await getOutcome(requestCode())).toBe('rate_limited');
  });

  test('limits the codes an hour for one IP address', async () => {
    for (let index = 0; index < HOURLY_CODES_PER_IP_ADDRESS; index++) {
      await requestCode(`user${index}@example.com`);
    }

    expect(await getOutcome(requestCode())).toBe('rate_limited');
  });

  test('refuses an email that would add a recipient', async () => {
    const email = 'ola@example.com\nBcc: other@example.com';

    expect(await getOutcome(requestCode(email))).toBe('invalid_input');
  });
});

describe('verifySignInCode', () => {
  test('gives differently written emails one account', async () => {
    const firstUserId = await signIn(' Ola@Example.COM ');
    server.clock.advance(SIGN_IN_CODE_RESEND_DELAY_MS);

    expect(await signIn('ola@example.com')).toBe(firstUserId);
  });

  test('does not reuse an account whose email was never proved', async () => {
    const email = 'unproved@example.com';
    const { uid } = await server.auth.createUser({
      email,
      password: 'secret1',
    });

    expect(await signIn(email)).not.toBe(uid);
  });

  test('accepts a code once', async () => {
    const proof = await requestCode();
    await verifyCode(proof);

    expect(await getOutcome(verifyCode(proof))).toBe('code_expired');
  });

  test('refuses a code after its lifetime', async () => {
    const proof = await requestCode();
    server.clock.advance(SIGN_IN_CODE_LIFETIME_MS);

    expect(await getOutcome(verifyCode(proof))).toBe('code_expired');
  });

  test('refuses the right code after five wrong ones', async () => {
    const proof = await requestCode();
    for (let index = 0; index < SIGN_IN_CODE_MAX_ATTEMPTS; index++) {
      await getOutcome(verifyCode(buildWrongProof(proof)));
    }

    expect(await getOutcome(verifyCode(proof))).toBe('code_attempts_exceeded');
  });

  test('checks at most five of 50 parallel guesses', async () => {
    const guess = buildWrongProof(await requestCode());

    const outcomes = await Promise.all(
      Array.from({ length: 50 }, () => getOutcome(verifyCode(guess))),
    );

    const checkedCodes = outcomes.filter(code => code === 'code_invalid');
    expect(checkedCodes.length).toBeLessThanOrEqual(SIGN_IN_CODE_MAX_ATTEMPTS);
  });
});
