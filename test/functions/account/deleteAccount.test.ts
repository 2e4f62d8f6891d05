import { SIGN_IN_CODE_LIFETIME_MS } from '@kapsel/domain/auth';
import { deleteAccountCallable } from '../../../functions/src/account/deleteAccount';
import { exportAccountCallable } from '../../../functions/src/account/exportAccount';
import { runFinalPasses } from '../../../functions/src/account/runFinalPasses';
import { verifySignInCodeCallable } from '../../../functions/src/auth/verifySignInCode';
import { postPackageCallable } from '../../../functions/src/packages/postPackage';
import { createProfileCallable } from '../../../functions/src/profile/createProfile';
import { updateProfileCallable } from '../../../functions/src/profile/updateProfile';
import { buildPostRequest } from '../../factories/buildPackage';
import { setUpServer } from '../../support/functions/setUpServer';
import { createPackageActions } from '../packages/packageActions';
import { createAccountActions } from './accountActions';
import { dumpDocuments, findTraces } from './findTraces';

const server = setUpServer();
const account = createAccountActions(server);
const packages = createPackageActions(server);
const PROFILE_FORM = {
  accountType: 'private',
  displayName: 'Ola',
  companyName: '',
  taxId: '',
};

afterEach(() => jest.restoreAllMocks());

async function expectRefusal(user, proof, code) {
  await expect(
    server.call(deleteAccountCallable, user, proof),
  ).rejects.toMatchObject({ failure: { code } });
  expect(await packages.readProfile(user)).toEqual(user);
}

describe('the code', () => {
  test('must be right', async () => {
    const user = await server.createUser();
    const proof = await account.requestProof(user);
    const code = proof.code === '000000' ? '000001' : '000000';

    await expectRefusal(user, { ...proof, code }, 'code_invalid');
  });

  test('must be fresh', async () => {
    const user = await server.createUser();
    const proof = await account.requestProof(user);
    server.clock.advance(SIGN_IN_CODE_LIFETIME_MS);

    await expectRefusal(user, proof, 'code_expired');
  });

  test("must have gone to the caller's address", async () => {
    const [user, otherUser] = await Promise.all([
      server.createUser(),
      server.createUser(),
    ]);

    await expectRefusal(
      user,
      await account.requestProof(otherUser),
      'code_invalid',
    );
  });
});

test('a retry with the used code succeeds', async () => {
  const user = await server.createUser();
  const proof = await account.requestProof(user);
  await server.call(deleteAccountCallable, user, proof);

  await expect(
    server.call(deleteAccountCallable, user, proof),
  ).resolves.toEqual({});
});

test('a suspended user can delete their account', async () => {
  const user = await server.createUser({ status: 'suspended' });

  await account.deleteCompletely(user);

  expect(await findTraces(server, [user.id, user.email])).toEqual([]);
});

// Recognising the address would take a trace of the person.
test('a suspension ends with the deleted account', async () => {
  const user = await server.createUser({ status: 'suspended' });
  await account.deleteCompletely(user);
  await server.call(verifySignInCodeCallable, null, {
    ...(await account.requestProof(user)),
    requestId: 'request',
  });
  const { uid } = await server.auth.getUserByEmail(user.email);

  const profile = await server.call(
    createProfileCallable,
    { id: uid },
    { form: PROFILE_FORM, language: 'en' },
  );

  expect(profile.status).toBe('active');
});

test('the address can sign up again before the final pass', async () => {
  const user = await server.createUser();
  await account.requestDeletion(user);
  await account.runFirstPass(user);
  await server.call(verifySignInCodeCallable, null, {
    ...(await account.requestProof(user)),
    requestId: 'request',
  });

  await account.runFinalPass();

  const newUser = await server.auth.getUserByEmail(user.email);
  expect(newUser.uid).not.toBe(user.id);
});

test.each([
  ['the request', user => account.requestDeletion(user)],
  ['the final pass', user => account.deleteCompletely(user)],
])('the old session writes nothing after %s', async (_stage, runDeletion) => {
  const user = await server.createUser();
  await runDeletion(user);
  const documents = await dumpDocuments(server.firestore);

  const results = await Promise.allSettled([
    server.call(createProfileCallable, user, {
      form: PROFILE_FORM,
      language: 'en',
    }),
    server.call(updateProfileCallable, user, { form: PROFILE_FORM }),
    server.call(postPackageCallable, user, buildPostRequest()),
    server.call(exportAccountCallable, user, {}),
  ]);

  for (const { reason } of results) {
    expect(['profile_required', 'unauthenticated']).toContain(
      reason?.failure.code,
    );
  }
  expect(await dumpDocuments(server.firestore)).toEqual(documents);
});

describe('races', () => {
  test('the final pass removes a counter that a call in flight wrote', async () => {
    const user = await server.createUser();
    await account.requestDeletion(user);
    await account.runFirstPass(user);
    await runFinalPasses(server.getContext());
    await server.firestore
      .doc(`users/${user.id}/quotas/late`)
      .set({ useCount: 1 });

    await account.runFinalPass();

    expect(await findTraces(server, [user.id])).toEqual([]);
  });

  test('createProfile in flight does not revive the account', async () => {
    const user = await server.createUser();
    const runTransaction = server.firestore.runTransaction.bind(
      server.firestore,
    );
    jest
      .spyOn(server.firestore, 'runTransaction')
      .mockImplementationOnce(async update => {
        await account.deleteCompletely(user);
        return runTransaction(update);
      });

    await expect(
      server.call(createProfileCallable, user, {
        form: PROFILE_FORM,
        language: 'en',
      }),
    ).rejects.toMatchObject({ failure: { code: 'unauthenticated' } });
  });

  test.each([
    ['collector', 'open'],
    ['giver', 'cancelled'],
  ])(
    "a reservation that races the %s's deletion leaves the package %s",
    async (role, expectedStatus) => {
      const scenario = await packages.createOpenPackage();
      const user = scenario[role];
      const proof = await account.requestProof(user);

      await Promise.allSettled([
        packages.reservePackage(scenario.collector, scenario.packageId),
        server
          .call(deleteAccountCallable, user, proof)
          .then(() => account.runFirstPass(user)),
      ]);
      await account.runFinalPass();

      const { listing } = await packages.readStoredPackage(scenario.packageId);
      expect(listing.status).toBe(expectedStatus);
      expect(await findTraces(server, [user.id, user.displayName])).toEqual([]);
    },
  );
});
