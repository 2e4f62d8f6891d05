import { randomInt } from 'node:crypto';
import { flagContentContract } from '@kapsel/domain/flags';
import { moderateContract } from '@kapsel/domain/moderation';
import { suggestProductContract } from '@kapsel/domain/products';
import { fireEvent } from '@testing-library/react-native';
import { buildBarcode, buildProductInput } from '../factories/buildProduct';
import { adminFirestore, createUser } from '../support/admin';
import {
  clickElement,
  pressButton,
  typeText,
  waitUntilAbsent,
} from '../support/app/steps';
import { callAs } from '../support/callAs';
import {
  confirmAction,
  createModerator,
  moveToQueueFront,
  openModeration,
  openTool,
} from './moderationSteps';
import {
  createOpenPackage,
  getStoredListing,
  NOTE,
  openPackage,
} from './packageSteps';
import { fillSuggestionForm, openScanner, scanBarcode } from './scannerSteps';

/** `valuePattern` finds its card among those of other tests. */
async function createDistinctPackage() {
  const glass100 = randomInt(100, 1000);
  const counts = { plastic050: 0, can050: 0, glass100 };
  const { packageId } = await createOpenPackage({ counts });
  return { packageId, valuePattern: new RegExp(`${glass100}\\.00\\sPLN`) };
}

async function flagAsAnotherUser(packageId) {
  await callAs(await createUser(), flagContentContract, {
    target: { type: 'package', id: packageId },
    form: { reason: 'fake', comment: '' },
  });
}

async function hideAsAnotherModerator(packageId) {
  const target = { type: 'package', id: packageId };
  await callAs(await createModerator(), moderateContract, {
    operation: 'decideCase',
    input: { target, revision: 0, decision: 'hide' },
  });
}

async function openCase({ packageId, valuePattern }) {
  await moveToQueueFront(`flagCases/package_${packageId}`, 'queuedAt');
  const phone = await openModeration();
  await pressButton(phone, valuePattern);
  await phone.findByText(NOTE);
  return phone;
}

async function openFlagSheet(packageId) {
  const phone = await openPackage(packageId);
  await pressButton(phone, 'Flag this package');
  return phone;
}

test("a flag and its comment reach the moderator's queue", async () => {
  const flagged = await createDistinctPackage();
  const flaggerPhone = await openFlagSheet(flagged.packageId);
  fireEvent.press(
    flaggerPhone.getByRole('radio', { name: 'Asks for payment' }),
  );
  await typeText(flaggerPhone, 'Details (optional)', 'Wants 20 PLN');
  await pressButton(flaggerPhone, 'Send to moderators');
  await flaggerPhone.findByText('Thanks. A moderator will take a look.');

  const phone = await openCase(flagged);

  expect(phone.getByText('Wants 20 PLN')).toBeOnTheScreen();
});

test('a flagged package is hidden after a confirmation', async () => {
  const flagged = await createDistinctPackage();
  await flagAsAnotherUser(flagged.packageId);
  const phone = await openCase(flagged);

  await pressButton(phone, 'Hide');
  await confirmAction(phone, 'Hide');

  await waitUntilAbsent(() => phone.queryByText(NOTE));
  expect(await getStoredListing(flagged.packageId)).toMatchObject({
    hidden: true,
  });
});

test('a hidden package is restored from the hidden content', async () => {
  const flagged = await createDistinctPackage();
  await flagAsAnotherUser(flagged.packageId);
  await hideAsAnotherModerator(flagged.packageId);
  const phone = await openTool(/Hidden content/);

  await pressButton(phone, flagged.valuePattern);
  await pressButton(phone, 'Restore');

  await phone.findByText('Visible again');
  expect(await getStoredListing(flagged.packageId)).toMatchObject({
    listed: true,
  });
});

test('the third flag hides a package, which waits in the queue', async () => {
  const flagged = await createDistinctPackage();
  for (let index = 0; index < 3; index += 1) {
    await flagAsAnotherUser(flagged.packageId);
  }

  const phone = await openCase(flagged);

  expect(phone.getByText('3 flags')).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: 'Keep hidden' })).toBeOnTheScreen();
});

test('a moderator who decides second is told, and sees the first outcome', async () => {
  const flagged = await createDistinctPackage();
  await flagAsAnotherUser(flagged.packageId);
  const phone = await openCase(flagged);
  await hideAsAnotherModerator(flagged.packageId);

  await pressButton(phone, 'Keep visible');

  expect(await phone.findByText(/already been decided/)).toBeOnTheScreen();
  expect(
    await phone.findByRole('button', { name: 'Restore' }),
  ).toBeOnTheScreen();
});

test('the flag sheet asks for a reason', async () => {
  const phone = await openFlagSheet((await createOpenPackage()).packageId);

  await pressButton(phone, 'Send to moderators');

  expect(await phone.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('the flag sheet asks before it drops a comment', async () => {
  const phone = await openFlagSheet((await createOpenPackage()).packageId);
  await typeText(phone, 'Details (optional)', 'Wants 20 PLN');

  await pressButton(phone, 'Close');
  await pressButton(phone, 'Keep editing');

  expect(phone.getByDisplayValue('Wants 20 PLN')).toBeOnTheScreen();
});

test("acceptance check 7: a suggestion appears in the moderator's queue and is approved", async () => {
  const barcode = buildBarcode();
  const name = `Lemoniada ${barcode.slice(-5)}`;
  const scannerPhone = await openScanner();
  await scanBarcode(scannerPhone, barcode);
  await fillSuggestionForm(scannerPhone, name);
  await pressButton(scannerPhone, 'Send suggestion');
  await scannerPhone.findByText('Community');
  await moveToQueueFront(`productSuggestions/${barcode}`, 'createdAt');
  const phone = await openModeration();

  clickElement(await phone.findByRole('tab', { name: /^Suggestions \(\d+\)/ }));
  await pressButton(phone, `Approve: ${name}`);

  await waitUntilAbsent(() => phone.queryByText(name));
  const product = await adminFirestore.doc(`depositProducts/${barcode}`).get();
  expect(product.data()).toMatchObject({ name, verified: true });
});

async function openSuggestion() {
  const barcode = buildBarcode();
  const name = `oranzada ${barcode.slice(-5)}`;
  await callAs(await createUser(), suggestProductContract, {
    product: buildProductInput({ barcode, name }),
  });
  await moveToQueueFront(`productSuggestions/${barcode}`, 'createdAt');
  const phone = await openModeration();
  clickElement(await phone.findByRole('tab', { name: /^Suggestions/ }));
  return { phone, barcode, name };
}

test('a suggestion is rejected after a confirmation', async () => {
  const { phone, barcode, name } = await openSuggestion();

  await pressButton(phone, `Reject: ${name}`);
  await confirmAction(phone, 'Reject');

  await phone.findByText('Suggestion rejected');
  const product = await adminFirestore.doc(`depositProducts/${barcode}`).get();
  expect(product.exists).toBe(false);
});

test('a suggestion is corrected before approval', async () => {
  const { phone, barcode, name } = await openSuggestion();

  await pressButton(phone, `Correct: ${name}`);
  await typeText(phone, 'Product name', 'Oranżada Landrynka');
  await pressButton(phone, 'Approve');

  await phone.findByText('Added to the registry');
  const product = await adminFirestore.doc(`depositProducts/${barcode}`).get();
  expect(product.data()).toMatchObject({
    name: 'Oranżada Landrynka',
    verified: true,
  });
});
