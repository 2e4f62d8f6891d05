import { createProfileCallable } from '../../../functions/src/profile/createProfile';
import { updateProfileCallable } from '../../../functions/src/profile/updateProfile';
import { setUpServer } from '../../support/functions/setUpServer';

const server = setUpServer();
const PRIVATE_FORM = { accountType: 'private', displayName: 'Ola' };

async function createAuthUser(emailVerified = true) {
  const email = `${crypto.randomUUID()}@example.com`;
  const { uid } = await server.auth.createUser({ email, emailVerified });
  return { id: uid, email };
}

function createProfile(user, form = PRIVATE_FORM) {
  return server.call(createProfileCallable, user, { form, language: 'pl' });
}

async function getProfile(user) {
  return (await server.firestore.doc(`users/${user.id}`).get()).data();
}

describe('createProfile', () => {
  test('stores a business with its normalised NIP', async () => {
    const user = await createAuthUser();

    await createProfile(user, {
      accountType: 'business',
      displayName: 'Kawiarnia',
      companyName: 'Kawiarnia sp. z o.o.',
      taxId: 'PL 526-025-02-74',
    });

    expect(await getProfile(user)).toMatchObject({
      authSub: user.id,
      email: user.email,
      taxId: '5260250274',
    });
  });

  test('ignores a role in the request', async () => {
    const user = await createAuthUser();

    await createProfile(user, { ...PRIVATE_FORM, isModerator: true });

    expect((await getProfile(user)).isModerator).toBe(false);
  });

  test('leaves an existing profile unchanged', async () => {
    const user = await server.createUser({ givenCount: 7 });

    await createProfile(user);

    expect(await getProfile(user)).toEqual(user);
  });

  test('refuses the token of a deleted Auth user', async () => {
    const user = await createAuthUser();
    await server.auth.deleteUser(user.id);

    await expect(createProfile(user)).rejects.toMatchObject({
      failure: { code: 'unauthenticated' },
    });
  });

  test('refuses an Auth user whose email is not verified', async () => {
    const user = await createAuthUser(false);

    await expect(createProfile(user)).rejects.toMatchObject({
      failure: { code: 'unauthenticated' },
    });
  });
});

describe('updateProfile', () => {
  test('clears the company details of an account that becomes private', async () => {
    const user = await server.createUser({
      accountType: 'business',
      companyName: 'Kawiarnia',
      taxId: '5260250274',
    });

    await server.call(updateProfileCallable, user, { form: PRIVATE_FORM });

    expect(await getProfile(user)).toMatchObject({
      companyName: null,
      taxId: null,
    });
  });

  test.each([
    ['suspended', 'account_suspended'],
    ['deleting', 'profile_required'],
  ])('refuses a %s account with %s', async (status, code) => {
    const user = await server.createUser({ status });

    await expect(
      server.call(updateProfileCallable, user, { form: PRIVATE_FORM }),
    ).rejects.toMatchObject({ failure: { code } });
  });
});
