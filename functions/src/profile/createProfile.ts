import { DomainError } from '@kapsel/domain/common';
import { EMPTY_COUNTS } from '@kapsel/domain/containers';
import { createProfileContract, type Profile } from '@kapsel/domain/users';
import type { Auth } from 'firebase-admin/auth';
import { assertActiveProfile } from '../runtime/authorizeCaller';
import { getProfileRef } from '../runtime/collections';
import { defineCallable } from '../runtime/defineCallable';
import { getFormFields } from './getFormFields';

async function getVerifiedEmail(auth: Auth, uid: string): Promise<string> {
  const [user] = (await auth.getUsers([{ uid }])).users;
  if (!user?.email || !user.emailVerified) {
    throw new DomainError(
      'unauthenticated',
      `No Auth user ${uid} with a verified email exists.`,
    );
  }
  return user.email;
}

export const createProfileCallable = defineCallable(
  createProfileContract,
  { access: 'signedIn' },
  async ({ form, language }, { auth, firestore, caller, now }) => {
    const profileRef = getProfileRef(firestore, caller.id);
    return firestore.runTransaction(async transaction => {
      const existingProfile = (await transaction.get(profileRef)).data();
      if (existingProfile) {
        assertActiveProfile(existingProfile);
        return existingProfile;
      }
      // Deletion removes the Auth user before the profile, so this order cannot
      // revive an account.
      const email = await getVerifiedEmail(auth, caller.id);
      const profile: Profile = {
        ...getFormFields(form),
        id: caller.id,
        authSub: caller.id,
        email,
        language,
        mutedNotificationKinds: [],
        isEmailFallbackEnabled: true,
        isModerator: false,
        status: 'active',
        givenCount: 0,
        collectedCount: 0,
        returnedValue: 0,
        returnedCounts: EMPTY_COUNTS,
        createdAt: now,
      };
      transaction.create(profileRef, profile);
      return profile;
    });
  },
);
