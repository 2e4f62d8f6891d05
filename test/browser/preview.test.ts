import { randomUUID } from 'node:crypto';
import { createUser } from '../support/admin';
import { waitForSignInCode } from '../support/mail';
import { setUpPreview } from './support/setUpPreview';

const preview = setUpPreview();

test('the panel shows the sign-in code that the phone requested', async () => {
  const address = `${randomUUID()}@example.com`;
  const panel = await preview.openPanel();
  const phone = panel.frameLocator('iframe');

  await phone.getByRole('textbox').fill(address);
  await phone.getByRole('button', { name: 'Send code' }).click();

  const mailEntry = panel.locator('summary', { hasText: address });
  expect(await mailEntry.locator('code').textContent()).toBe(
    await waitForSignInCode(address),
  );
});

test('the network switch takes the app offline', async () => {
  const phone = await preview.openPhone({ login: (await createUser()).id });
  await phone.getByRole('tab', { name: 'Machines' }).waitFor();

  await phone.evaluate(() =>
    window.phone.updateSettings({ network: 'offline' }),
  );

  expect(await phone.getByRole('alert').first().textContent()).toContain(
    'Offline',
  );
});
