import type { Page } from 'playwright-core';
import { adminFirestore, createUser } from '../support/admin';
import { setUpPreview } from './support/setUpPreview';

const preview = setUpPreview();

// Łódź, where no other test posts.
const POSITION = '51.7687,19.4570';
const NOTE = 'two bags by the gate';

function pressButton(phone: Page, name: string | RegExp) {
  return phone.getByRole('button', { name, exact: true }).click();
}

async function openPhoneAs(displayName: string) {
  const user = await createUser({ displayName, language: 'en' });
  const phone = await preview.openPhone({ login: user.id, position: POSITION });
  return { user, phone };
}

test('a giver posts a package, and a collector finds, reserves and picks it up', async () => {
  const giver = await openPhoneAs('Ola');
  await pressButton(giver.phone, 'Post');
  await giver.phone.getByRole('button', { name: /^Change location/ }).waitFor();
  await giver.phone
    .getByRole('textbox', { name: 'Plastic bottles' })
    .fill('10');
  await giver.phone.getByRole('textbox', { name: 'Reusable glass' }).fill('4');
  await giver.phone
    .getByRole('textbox', { name: 'Where are you leaving it?' })
    .fill(NOTE);
  await pressButton(giver.phone, 'Post');
  await pressButton(giver.phone, /^9\.00\sPLN Open/);

  const collector = await openPhoneAs('Kuba');
  await pressButton(collector.phone, /^Package, 9(\.00)?\sPLN/);
  await pressButton(collector.phone, 'Reserve for 3 hours');
  await collector.phone.getByText(NOTE).waitFor();
  await giver.phone.getByText('Kuba', { exact: true }).waitFor();

  await pressButton(collector.phone, 'Mark picked up');
  await collector.phone
    .getByRole('button', { name: 'Log the return' })
    .waitFor();

  const { docs } = await adminFirestore
    .collection('packages')
    .where('giverId', '==', giver.user.id)
    .get();
  expect(docs.map(document => document.data())).toMatchObject([
    { status: 'picked_up', estValue: 9 },
  ]);
});
