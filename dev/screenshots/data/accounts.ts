import { DAY_MS } from '@kapsel/domain/common';
import type { ProfileForm } from '@kapsel/domain/users';
import { eraseAccount } from '../../../functions/src/account/eraseAccount';
import { createProfileCallable } from '../../../functions/src/profile/createProfile';
import { getProfileRef } from '../../../functions/src/runtime/collections';
import { callAt, getContextAt } from '../../seed/seedContext';
import { getId } from './scenarioIds';

const PROFILE_FORMS = {
  giver: { accountType: 'private', displayName: 'Ola' },
  collector: { accountType: 'private', displayName: 'Kuba' },
  neighbor: { accountType: 'private', displayName: 'Pani Zofia' },
  newcomer: { accountType: 'private', displayName: 'Iryna' },
  dormitory: { accountType: 'private', displayName: 'Akademik Ołówek' },
  remoteCollector: { accountType: 'private', displayName: 'Tomek' },
  moderator: { accountType: 'private', displayName: 'Marta' },
  suspended: { accountType: 'private', displayName: 'Janusz' },
  business: {
    accountType: 'business',
    displayName: 'Kawiarnia Dobra',
    companyName: 'Kawiarnia Dobra sp. z o.o.',
    taxId: '1234563218',
  },
  longText: {
    accountType: 'private',
    displayName: 'Konstancja Brzęczyszczykiewicz-Żółtowska',
  },
} satisfies Record<string, ProfileForm>;

export type AccountName = keyof typeof PROFILE_FORMS;

export async function createAccounts(now: number): Promise<void> {
  const { auth, firestore } = getContextAt(now);
  for (const [name, form] of Object.entries(PROFILE_FORMS)) {
    const uid = getId(name);
    const email = `${uid}@example.com`.toLowerCase();
    await auth.createUser({ uid, email, emailVerified: true });
    await callAt(now - 120 * DAY_MS, uid, createProfileCallable, {
      form,
      language: 'pl',
    });
  }
  await getProfileRef(firestore, getId('moderator')).update({
    isModerator: true,
  });
}

/** Also takes the accounts' packages off the map. */
export async function eraseAccounts(now: number): Promise<void> {
  const context = getContextAt(now);
  for (const name of Object.keys(PROFILE_FORMS)) {
    await getProfileRef(context.firestore, getId(name)).update({
      status: 'deleting',
    });
    await eraseAccount(context, getId(name));
  }
}
