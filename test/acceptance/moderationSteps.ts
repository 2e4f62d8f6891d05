import type { Profile } from '@kapsel/domain/users';
import { within } from '@testing-library/react-native';
import { adminFirestore, createUser } from '../support/admin';
import { clickElement, pressButton, pressTab } from '../support/app/steps';
import {
  type Phone,
  renderApp,
  type RenderAppOptions,
} from '../support/renderApp';

export function createModerator(): Promise<Profile> {
  return createUser({
    displayName: 'Marta',
    language: 'en',
    isModerator: true,
  });
}

/** Queues list the oldest first, so this puts `path` ahead of other tests' items. */
export function moveToQueueFront(
  path: string,
  field: 'queuedAt' | 'createdAt',
) {
  // A time in 1970 that decreases with every call.
  const earlierTime = Math.floor((Date.UTC(2100, 0) - Date.now()) / 1000);
  return adminFirestore.doc(path).update({ [field]: earlierTime });
}

export async function openModeration(options: RenderAppOptions = {}) {
  const phone = await renderApp({ user: await createModerator(), ...options });
  await pressTab(phone, 'Profile');
  await pressButton(phone, 'Moderation');
  return phone;
}

export async function openTool(name: RegExp, options?: RenderAppOptions) {
  const phone = await openModeration(options);
  await pressTab(phone, 'Tools');
  await pressButton(phone, name);
  return phone;
}

/** Presses a button of the open sheet, whose opener can have the same name. */
export async function confirmAction(phone: Phone, name: string) {
  const sheet = await phone.findByTestId('bottom-sheet');
  clickElement(within(sheet).getByRole('button', { name }));
}
