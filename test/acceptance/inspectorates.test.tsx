import { randomUUID } from 'node:crypto';
import { fireEvent, userEvent } from '@testing-library/react-native';
import { loadInspectorates } from '../../scripts/inspectorates/loadInspectorates';
import { buildMachine } from '../factories/buildMachine';
import { adminFirestore } from '../support/admin';
import { pressButton, pressTab, typeText } from '../support/app/steps';
import { renderApp } from '../support/renderApp';
import { openTool } from './moderationSteps';
import { createPosition } from './packageSteps';

const BIALYSTOK = { lat: 53.1325, lng: 23.1688, accuracyMeters: 10 };
const BIALYSTOK_EMAIL = 'sekretariat@bialystok.wios.gov.pl';

beforeAll(() => loadInspectorates(adminFirestore));

async function openInspectorates() {
  const phone = await renderApp({ position: BIALYSTOK });
  await pressTab(phone, 'Profile');
  await pressButton(phone, 'Inspectorate contacts');
  await phone.findByText('Your region');
  return phone;
}

test("lists all 16, with the user's own voivodeship first", async () => {
  const phone = await openInspectorates();

  const entries = phone.getAllByHintText('Opens a new e-mail');

  expect(entries).toHaveLength(16);
  expect(entries[0]).toHaveTextContent(/^Podlaskie/);
});

test('a tap opens the mail composer', async () => {
  const phone = await openInspectorates();

  await userEvent.press(phone.getByText(BIALYSTOK_EMAIL));

  expect(phone.device.links.openUrl).toHaveBeenCalledWith(
    `mailto:${BIALYSTOK_EMAIL}`,
  );
});

test('without a mail app the address can be copied', async () => {
  const phone = await openInspectorates();
  phone.device.links.openUrl.mockResolvedValue(false);

  await userEvent.press(phone.getByText(BIALYSTOK_EMAIL));
  await pressButton(phone, 'Copy address');

  expect(phone.device.clipboard.copyText).toHaveBeenCalledWith(BIALYSTOK_EMAIL);
});

async function openComplaint(machineFields) {
  const position = createPosition();
  const { lat, lng } = position;
  const machine = buildMachine({ lat, lng, ...machineFields });
  await adminFirestore.doc(`machines/${machine.id}`).set(machine);
  const phone = await renderApp({ position });
  await pressTab(phone, 'Machines');
  await userEvent.press(await phone.findByTestId(`map-marker-${machine.id}`));
  await userEvent.press(await phone.findByText(machine.name));
  await pressButton(phone, /The shop refused my return/);
  return phone;
}

test("a complaint about a shop goes to its voivodeship's inspectorate, in Polish", async () => {
  const phone = await openComplaint({
    name: 'Sklep A&B',
    voivodeship: 'podlaskie',
  });

  await pressButton(phone, 'Open in mail app');

  const [recipient, query] =
    phone.device.links.openUrl.mock.lastCall[0].split('?');
  expect(recipient).toBe(`mailto:${BIALYSTOK_EMAIL}`);
  expect(new URLSearchParams(query).get('body')).toMatch(
    /Sklep: Sklep A&B\r\nAdres: ul\. Tamka 9, Warszawa\r\nData i godzina: \d/,
  );
});

test('a complaint about a shop without a voivodeship leads to the whole list', async () => {
  const phone = await openComplaint({ voivodeship: null });

  await pressButton(phone, 'Show inspectorates');

  expect(await phone.findByText(BIALYSTOK_EMAIL)).toBeOnTheScreen();
});

test('a moderator corrects and confirms an address, and the list shows it', async () => {
  const email = `${randomUUID()}@example.com`;
  const phone = await openTool(/^Inspectorates/);
  await pressButton(phone, /^Opolskie/);

  await typeText(phone, 'E-mail address', email);
  fireEvent(phone.getByRole('switch'), 'valueChange', true);
  await pressButton(phone, 'Save');

  expect(await phone.findByText(email)).toBeOnTheScreen();
  const office = await adminFirestore.doc('inspectorates/16').get();
  expect(office.data()).toMatchObject({
    email,
    emailVerified: true,
  });
});
