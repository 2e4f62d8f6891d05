import { DAY_MS } from '@kapsel/domain/common';
import type { ProfileForm } from '@kapsel/domain/users';
import { createProfileCallable } from '../../functions/src/profile/createProfile';
import { getProfileRef } from '../../functions/src/runtime/collections';
import { TEST_LOGINS } from '../shared/testLogins';
import { callAt, getContextAt } from './seedContext';

/** Accounts that fill the neighbourhood. They are not offered as test logins. */
export const NEIGHBORS = [
  { id: 'zofia', name: 'Pani Zofia' },
  { id: 'tomek', name: 'Tomek' },
  { id: 'kasia', name: 'Kasia' },
  { id: 'bartek', name: 'Bartek' },
  { id: 'iryna', name: 'Iryna' },
  { id: 'janusz', name: 'Janusz' },
  { id: 'natalia', name: 'Natalia' },
  { id: 'piotr', name: 'Piotr' },
] as const;

function getProfileForm(id: string, displayName: string): ProfileForm {
  return id === 'cafe'
    ? {
        accountType: 'business',
        displayName,
        companyName: 'Kawiarnia Dobra sp. z o.o.',
        taxId: '1234563218',
      }
    : { accountType: 'private', displayName };
}

export async function seedAccounts(now: number): Promise<void> {
  const { auth, firestore } = getContextAt(now);
  const createdAt = now - 120 * DAY_MS;

  await Promise.all(
    [...TEST_LOGINS, ...NEIGHBORS].map(async ({ id, name }) => {
      const email = `${id}@example.com`;
      await auth.createUser({ uid: id, email, emailVerified: true });
      await callAt(createdAt, id, createProfileCallable, {
        form: getProfileForm(id, name),
        language: 'pl',
      });
    }),
  );
  await getProfileRef(firestore, 'marta').update({ isModerator: true });
}
