import { randomUUID } from 'node:crypto';
import { reportMachineStatusContract } from '@kapsel/domain/machines';
import { fireEvent } from '@testing-library/react-native';
import { buildMachine } from '../factories/buildMachine';
import { buildBarcode } from '../factories/buildProduct';
import { adminFirestore, createUser } from '../support/admin';
import {
  clickElement,
  pressButton,
  pressTab,
  typeText,
  waitUntilAbsent,
} from '../support/app/steps';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import { confirmAction, createModerator, openTool } from './moderationSteps';
import { createPosition } from './packageSteps';
import { createVerifiedProduct } from './scannerSteps';

async function readDocument(path) {
  return (await adminFirestore.doc(path).get()).data();
}

async function createMachine(name, { lat, lng }) {
  const machine = buildMachine({ name, lat, lng });
  await adminFirestore.doc(`machines/${machine.id}`).set(machine);
  return machine;
}

async function openMachineDetail(machine, options) {
  const position = { lat: machine.lat, lng: machine.lng, accuracyMeters: 10 };
  const phone = await renderApp({ position, ...options });
  await pressTab(phone, 'Machines');
  fireEvent.press(await phone.findByTestId(`map-marker-${machine.id}`));
  fireEvent.press(await phone.findByText(machine.name));
  await phone.findByRole('heading', { name: 'Return point' });
  return phone;
}

test('a product that the search does not find is added, and then listed', async () => {
  const barcode = buildBarcode();
  const phone = await openTool(/Deposit registry/);
  await typeText(phone, 'Start of a name or barcode', barcode);
  await phone.findByText('No such product');

  clickElement(phone.getAllByRole('button', { name: 'Add product' })[0]);
  await typeText(phone, 'Product name', 'Kwas chlebowy');
  await typeText(phone, 'Volume (ml)', '500');
  fireEvent.press(phone.getByRole('radio', { name: 'Can' }));
  await pressButton(phone, 'Save');

  expect(await phone.findByText('Kwas chlebowy')).toBeOnTheScreen();
});

test('adding a product keeps the barcode that was just typed', async () => {
  const barcode = buildBarcode();
  const phone = await openTool(/Deposit registry/);
  await typeText(phone, 'Start of a name or barcode', barcode);

  clickElement(phone.getAllByRole('button', { name: 'Add product' })[0]);

  expect(await phone.findByLabelText('Barcode number')).toHaveDisplayValue(
    barcode,
  );
});

test('a product is removed after a confirmation', async () => {
  const { barcode } = await createVerifiedProduct();
  const phone = await openTool(/Deposit registry/);
  await typeText(phone, 'Start of a name or barcode', barcode);
  await pressButton(phone, new RegExp(barcode));

  await pressButton(phone, 'Remove from the registry');
  await confirmAction(phone, 'Remove from the registry');

  expect(await phone.findByText('No such product')).toBeOnTheScreen();
});

test('a duplicate machine is removed', async () => {
  const position = createPosition();
  await createMachine('Market Tamka', position);
  await createMachine('Butelkomat', position);
  const phone = await openTool(/Machines/, { position });
  expect(await phone.findAllByText('Possible duplicate')).toHaveLength(2);

  await pressButton(phone, /Butelkomat/);
  await pressButton(phone, 'Remove from the map');
  await confirmAction(phone, 'Remove from the map');

  expect(await phone.findByText('Market Tamka')).toBeOnTheScreen();
  await waitUntilAbsent(() => phone.queryByText('Butelkomat'));
});

test('a machine is corrected from its detail, which then shows the change', async () => {
  const machine = await createMachine('Market Tamak', createPosition());
  const phone = await openMachineDetail(machine, {
    user: await createModerator(),
  });

  await pressButton(phone, 'Edit');
  fireEvent.changeText(
    await phone.findByDisplayValue('Market Tamak'),
    'Market Tamka',
  );
  await pressButton(phone, 'Save');

  await phone.findByRole('heading', { name: 'Return point' });
  expect(await phone.findByText('Market Tamka')).toBeOnTheScreen();
});

test("a machine report is flagged from the machine's detail", async () => {
  const machine = await createMachine('Market Solec', createPosition());
  const reportId = randomUUID();
  await callAs(await createUser(), reportMachineStatusContract, {
    reportId,
    machineId: machine.id,
    status: 'full',
  });
  const phone = await openMachineDetail(machine);

  await pressButton(phone, /^Flag report: Full/);
  fireEvent.press(phone.getByRole('radio', { name: 'The status was false' }));
  await pressButton(phone, 'Send to moderators');

  await phone.findByText('Thanks. A moderator will take a look.');
  expect(
    await readDocument(`flagCases/machine_report_${reportId}`),
  ).toMatchObject({
    openReasons: ['wrong_status'],
  });
});

test('an account is found by its address, suspended and reinstated', async () => {
  const user = await createUser({ displayName: 'Zenon' });
  const phone = await openTool(/Accounts/);
  await typeText(phone, 'Full e-mail address', user.email);
  await pressButton(phone, /Zenon/);

  await pressButton(phone, 'Suspend account');
  await typeText(phone, 'Reason, for other moderators', 'Fake packages');
  await pressButton(phone, 'Suspend');
  expect(await phone.findByText(/Zenon · Fake packages/)).toBeOnTheScreen();

  await pressButton(phone, 'Reinstate account');
  expect(await phone.findByText('Active')).toBeOnTheScreen();
});
