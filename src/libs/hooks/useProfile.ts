import type { Profile } from '@kapsel/domain/users';
import { createContext, useContext } from 'react';

// A context rather than a selector: screens that are still mounted during a
// sign-out keep the last profile until they unmount.
export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('useProfile requires a signed-in user.');
  }
  return profile;
}
