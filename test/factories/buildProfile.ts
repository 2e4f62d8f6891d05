import { EMPTY_COUNTS } from '@kapsel/domain/containers';
import type { Profile } from '@kapsel/domain/users';
import { randomUUID } from 'node:crypto';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const id = overrides.id ?? randomUUID();
  const isBusiness = overrides.accountType === 'business';
  return {
    id,
    authSub: id,
    email: `${id}@example.com`,
    displayName: 'Ola',
    accountType: 'private',
    companyName: isBusiness ? 'Kawiarnia Dobra sp. z o.o.' : null,
    taxId: isBusiness ? '5260250274' : null,
    isModerator: false,
    status: 'active',
    givenCount: 0,
    collectedCount: 0,
    returnedValue: 0,
    returnedCounts: EMPTY_COUNTS,
    language: 'en',
    mutedNotificationKinds: [],
    isEmailFallbackEnabled: true,
    createdAt: Date.now(),
    ...overrides,
  };
}
