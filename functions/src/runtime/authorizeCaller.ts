import { DomainError } from '@kapsel/domain/common';
import type { Profile } from '@kapsel/domain/users';
import type { Firestore } from 'firebase-admin/firestore';
import { getProfileRef } from './collections';

/** What a handler knows about its caller, for each access level. */
export interface CallerByAccess {
  public: null;
  /** Any ID token, even one without a profile or of a suspended account. */
  signedIn: { id: string };
  member: Profile;
  moderator: Profile;
}

export type Access = keyof CallerByAccess;

/** An ID token outlives its account by up to an hour, so the profile decides. */
export function assertActiveProfile(
  profile: Profile | undefined,
): asserts profile is Profile {
  if (!profile || profile.status === 'deleting') {
    throw new DomainError('profile_required', 'The caller has no profile.');
  }
  if (profile.status === 'suspended') {
    throw new DomainError('account_suspended', 'The caller is suspended.');
  }
}

export async function authorizeCaller(
  firestore: Firestore,
  access: Access,
  userId: string | null,
): Promise<CallerByAccess[Access]> {
  if (access === 'public') {
    return null;
  }
  if (userId === null) {
    throw new DomainError('unauthenticated', 'The call has no ID token.');
  }
  if (access === 'signedIn') {
    return { id: userId };
  }
  const profile = (await getProfileRef(firestore, userId).get()).data();
  assertActiveProfile(profile);
  if (access === 'moderator' && !profile.isModerator) {
    throw new DomainError('permission_denied', 'isModerator is false.');
  }
  return profile;
}
