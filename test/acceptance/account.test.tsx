import { markPickedUpContract } from '@kapsel/domain/packages';
import { waitFor } from '@testing-library/react-native';
import { detachUserFromPackages } from '../../functions/src/packages/detachUserFromPackages';
import { adminAuth, adminFirestore } from '../support/admin';
import {
  pressButton,
  pressTab,
  typeText,
  waitUntilAbsent,
} from '../support/app/steps';
import { waitForSignInCode } from '../support/mail';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import {
  ADDRESS,
  createOpenPackage,
  createReservedPackage,
  createServerContext,
  getStoredListing,
  getStoredText,
  NOTE,
  openPackage,
} from './packageSteps';

async function openProfile(options = {}) {
  const phone = await renderApp(options);
  await pressTab(phone, 'Profile');
  return phone;
}

async function requestDeletionCode(phone) {
  await pressButton(phone, 'Delete account');
  await pressButton(phone, 'Send confirmation code');
  return waitForSignInCode(phone.user.email);
}

async function submitDeletionCode(phone, code) {
  await typeText(phone, 'Code from the e-mail', code);
  await pressButton(phone, 'Delete my account for good');
}

test("signing out clears the account's caches", async () => {
  const { giver } = await createOpenPackage();
  const phone = await openProfile({ user: giver });
  await waitFor(() => expect(getStoredText(phone)).toContain(NOTE));

  await pressButton(phone, 'Sign out');
  await pressButton(phone, 'Yes, sign out');

  await phone.findByLabelText('E-mail address');
  await waitFor(() => {
    const storedText = getStoredText(phone);
    expect(
      [giver.id, giver.email, NOTE, ADDRESS].filter(text =>
        storedText.includes(text),
      ),
    ).toEqual([]);
  });
});

test('signing out deletes the exported files', async () => {
  const phone = await openProfile();

  await pressButton(phone, 'Sign out');
  await pressButton(phone, 'Yes, sign out');

  await phone.findByLabelText('E-mail address');
  expect(phone.device.sharing.deleteSharedFiles).toHaveBeenCalled();
});

test('the export is shared as a JSON file', async () => {
  const { giver } = await createOpenPackage();
  const phone = await openProfile({ user: giver });
  const { shareFile } = phone.device.sharing;

  await pressButton(phone, 'Settings');
  await pressButton(phone, /^Export my data/);

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [{ name, content }] = shareFile.mock.calls[0];
  expect(name).toBe('kapsel-my-data.json');
  expect(JSON.parse(content)).toMatchObject({
    profile: { email: giver.email },
    postedPackages: [{ details: { note: NOTE, addressLabel: ADDRESS } }],
  });
});

test('an export offline says why it failed', async () => {
  const phone = await openProfile();
  await pressButton(phone, 'Settings');
  await phone.setOnline(false);

  await pressButton(phone, /^Export my data/);

  expect(await phone.findByText(/You're offline/)).toBeOnTheScreen();
});

test('deleting the account signs out, cancels the package and removes the user', async () => {
  const { giver, packageId } = await createOpenPackage();
  const phone = await openProfile({ user: giver });

  await submitDeletionCode(phone, await requestDeletionCode(phone));

  await phone.findByText(/We're deleting your account/);
  await phone.findByLabelText('E-mail address');
  await waitUntil('the profile is deleted', async () => {
    const profile = await adminFirestore.doc(`users/${giver.id}`).get();
    return !profile.exists;
  });
  expect(await getStoredListing(packageId)).toMatchObject({
    status: 'cancelled',
    giverId: null,
  });
  await expect(adminAuth.getUser(giver.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test("a collector sees only the area of a deleted giver's package", async () => {
  const { packageId, listing, giver, collector } =
    await createReservedPackage();
  await callAs(collector, markPickedUpContract, { packageId });
  const phone = await openPackage(packageId, { user: collector });
  await phone.findByText(ADDRESS);

  await detachUserFromPackages(createServerContext(Date.now()), giver.id);

  await waitUntilAbsent(() => phone.queryByText(ADDRESS));
  expect(phone.getByText(listing.areaLabel)).toBeTruthy();
});

test('a wrong code keeps the account', async () => {
  const phone = await openProfile();
  const code = await requestDeletionCode(phone);

  await submitDeletionCode(phone, code === '000000' ? '000001' : '000000');

  expect(await phone.findByText(/That code isn't right/)).toBeOnTheScreen();
  const profile = await adminFirestore.doc(`users/${phone.user.id}`).get();
  expect(profile.get('status')).toBe('active');
});
