import { randomUUID } from 'node:crypto';
import { MAX_BAR_FONT_SCALE } from '../../src/libs/theme/metrics';
import { createUser } from '../support/admin';
import { waitForSignInCode } from '../support/mail';
import { setUpPreview } from './support/setUpPreview';

const SUBHEAD_FONT_SIZE = 15;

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

test('text at 200% grows up to its own limit', async () => {
  const { id } = await createUser();
  const phone = await preview.openPhone({ login: id, textScale: '2' });

  const fontSize = await phone
    .getByText('Machines', { exact: true })
    .evaluate(label => parseFloat(getComputedStyle(label).fontSize));

  expect(fontSize).toBeCloseTo(SUBHEAD_FONT_SIZE * MAX_BAR_FONT_SCALE);
});
