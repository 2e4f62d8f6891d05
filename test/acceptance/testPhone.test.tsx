import { updateProfileContract } from '@kapsel/domain/users';
import { doc, getDocFromServer } from 'firebase/firestore';
import { callFunction } from '../../src/services/callable.service';
import { adminFirestore, createUser } from '../support/admin';
import { callAs } from '../support/callAs';
import { type Phone, renderApp } from '../support/renderApp';

// The other acceptance tests rely on these properties of `renderApp`.

const RENAME = {
  form: { accountType: 'private', displayName: 'Zofia' },
} as const;

function readOwnProfile({ backend, user }: Phone) {
  return getDocFromServer(doc(backend.firestore, 'users', user.id));
}

async function getStoredName(userId: string) {
  return (await adminFirestore.doc(`users/${userId}`).get()).get('displayName');
}

test('two phones keep separate sessions', async () => {
  const phones = [await renderApp(), await renderApp()];

  const profiles = await Promise.all(phones.map(readOwnProfile));

  expect(profiles.map(({ id }) => id)).toEqual(
    phones.map(({ user }) => user.id),
  );
});

test('an offline phone reaches no Firestore document', async () => {
  const phone = await renderApp({ isOnline: false });

  await expect(readOwnProfile(phone)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('an offline phone reaches no callable', async () => {
  const phone = await renderApp({ isOnline: false });

  await expect(
    callFunction(phone.backend, updateProfileContract, RENAME),
  ).rejects.toThrow();
  expect(await getStoredName(phone.user.id)).toBe(phone.user.displayName);
});

test('a call whose response is lost still takes effect', async () => {
  const phone = await renderApp();
  phone.setCallableMode('losingResponses');

  await expect(
    callFunction(phone.backend, updateProfileContract, RENAME),
  ).rejects.toThrow();
  expect(await getStoredName(phone.user.id)).toBe('Zofia');
});

test('a restart while offline keeps the session', async () => {
  const phone = await renderApp();
  await phone.findByLabelText('Profile');

  const restartedPhone = await phone.restartApp({ isOnline: false });

  expect(await restartedPhone.findByLabelText('Profile')).toBeOnTheScreen();
});

test('callAs acts as the given account', async () => {
  const user = await createUser();

  await callAs(user, updateProfileContract, RENAME);

  expect(await getStoredName(user.id)).toBe('Zofia');
});
