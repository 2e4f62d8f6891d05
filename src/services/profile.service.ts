import {
  type Profile,
  profileSchema,
  type ProfileSettings,
} from '@kapsel/domain/users';
import { doc, updateDoc } from 'firebase/firestore';
import type { Backend } from './backend.service';
import {
  type Observer,
  subscribeToDocument,
  type Unsubscribe,
} from './subscription.service';

export function subscribeToProfile(
  { firestore }: Backend,
  userId: string,
  observer: Observer<Profile | null>,
): Unsubscribe {
  return subscribeToDocument(
    doc(firestore, 'users', userId),
    profileSchema,
    observer,
  );
}

export function updateProfileSettings(
  { firestore }: Backend,
  userId: string,
  settings: Partial<ProfileSettings>,
): Promise<void> {
  return updateDoc(doc(firestore, 'users', userId), settings);
}
