import { DomainError } from '@kapsel/domain/common';
import {
  getAccountContract,
  listAccountsContract,
} from '@kapsel/domain/moderation';
import type { Profile } from '@kapsel/domain/users';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, getProfileRef } from '../../runtime/collections';
import { defineCallable } from '../../runtime/defineCallable';
import { toLoggedActions } from '../actionLog';
import { getModerationLogRef } from '../moderationCollections';
import { readPage } from '../readPage';

function getProfilesRef(firestore: Firestore) {
  return getCollection<Profile>(firestore, 'users');
}

export function getSuspendedProfilesQuery(firestore: Firestore) {
  return getProfilesRef(firestore).where('status', '==', 'suspended');
}

export function assertUndeleted(
  profile: Profile | undefined,
  userId: string,
): asserts profile is Profile {
  if (!profile || profile.status === 'deleting') {
    throw new DomainError('not_found', `Account ${userId} does not exist.`);
  }
}

export const listAccountsCallable = defineCallable(
  listAccountsContract,
  { access: 'moderator' },
  async ({ email, cursor }, { firestore }) => {
    if (email === null) {
      const query = getSuspendedProfilesQuery(firestore);
      return readPage(query, 'displayName', 'asc', cursor);
    }
    const snapshot = await getProfilesRef(firestore)
      .where('email', '==', email)
      .where('status', 'in', ['active', 'suspended'])
      .limit(1)
      .get();
    return {
      items: snapshot.docs.map(match => match.data()),
      nextCursor: null,
    };
  },
);

export const getAccountCallable = defineCallable(
  getAccountContract,
  { access: 'moderator' },
  async ({ userId }, { firestore }) => {
    const account = (await getProfileRef(firestore, userId).get()).data();
    assertUndeleted(account, userId);
    const query = getModerationLogRef(firestore).where(
      'subjectId',
      '==',
      userId,
    );
    const { items } = await readPage(query, 'createdAt', 'desc', null);
    return { account, actions: await toLoggedActions(firestore, items) };
  },
);
