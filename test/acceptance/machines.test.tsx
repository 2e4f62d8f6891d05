import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@kapsel/domain/common';
import { reportMachineStatusContract } from '@kapsel/domain/machines';
import {
  markPickedUpContract,
  postPackageContract,
  reservePackageContract,
} from '@kapsel/domain/packages';
import { fireEvent, userEvent } from '@testing-library/react-native';
import { buildMachine } from '../factories/buildMachine';
import { buildPostRequest } from '../factories/buildPackage';
import { adminFirestore, createUser } from '../support/admin';
import { pressButton } from '../support/app/steps';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';

let machineCount = 0;

/** Each machine gets an area of its own, so that tests do not see each other's. */
async function createMachine(fields = {}) {
  const machine = buildMachine({
    name: `Market ${randomUUID().slice(0, 4)}`,
    lat: 53.2 + Math.random() * 0.4,
    lng: 16 + 0.2 * machineCount++,
    ...fields,
  });
  await adminFirestore.doc(`machines/${machine.id}`).set(machine);
  return machine;
}

async function openMachinesLayer({ lat, lng }, options = {}) {
  const position = { lat, lng, accuracyMeters: 10 };
  const phone = await renderApp({ position, ...options });
  await userEvent.press(await phone.findByRole('tab', { name: 'Machines' }));
  return phone;
}

async function openMachineDetail(machine, options) {
  const phone = await openMachinesLayer(machine, options);
  await userEvent.press(await phone.findByTestId(`map-marker-${machine.id}`));
  await userEvent.press(await phone.findByText(machine.name));
  await phone.findByRole('heading', { name: 'Return point' });
  return phone;
}

async function reportAsAnotherUser(machine, status) {
  await callAs(await createUser(), reportMachineStatusContract, {
    reportId: randomUUID(),
    machineId: machine.id,
    status,
  });
}

async function createPickedUpPackage(collector) {
  const request = buildPostRequest();
  const { packageId } = request;
  await callAs(await createUser(), postPackageContract, request);
  await callAs(collector, reservePackageContract, { packageId });
  await callAs(collector, markPickedUpContract, { packageId });
  return packageId;
}

test('acceptance check 8: reporting a working machine as full updates the detail and the pin', async () => {
  const machine = await createMachine({
    status: 'working',
    statusUpdatedAt: Date.now() - 45 * MINUTE_MS,
  });
  const phone = await openMachineDetail(machine);

  await pressButton(phone, 'Report: Full');

  await phone.findByText('Last report just now');
  expect(phone.getByTestId('machine-status')).toHaveTextContent(/^Full/);
  await pressButton(phone, 'Back');
  expect(
    await phone.findByRole('button', { name: `${machine.name}, Full` }),
  ).toBeOnTheScreen();
});

test('acceptance check 9: a machine last reported 25 h ago shows as unknown', async () => {
  const machine = await createMachine({
    status: 'working',
    statusUpdatedAt: Date.now() - 25 * HOUR_MS,
  });

  const phone = await openMachineDetail(machine);

  expect(phone.getByTestId('machine-status')).toHaveTextContent(/^Unknown/);
});

test("another user's report appears without a refresh", async () => {
  const machine = await createMachine();
  const phone = await openMachineDetail(machine);

  await reportAsAnotherUser(machine, 'out_of_order');

  await phone.findByText('Confirmed by 1 person');
  expect(phone.getByTestId('machine-status')).toHaveTextContent(
    /^Out of order/,
  );
});

test('after a report the buttons are disabled, with the remaining cooldown', async () => {
  const phone = await openMachineDetail(await createMachine());

  await pressButton(phone, 'Report: Working');

  await phone.findByText(/report this point again in (9|10) min/);
  expect(phone.getByRole('button', { name: 'Report: Full' })).toBeDisabled();
});

test('an outvoted reporter is told why', async () => {
  const machine = await createMachine();
  await reportAsAnotherUser(machine, 'working');
  await reportAsAnotherUser(machine, 'working');
  const phone = await openMachineDetail(machine);

  await pressButton(phone, 'Report: Full');

  expect(
    await phone.findByText(/The status stays "Working"/),
  ).toBeOnTheScreen();
});

test('reporting is disabled offline', async () => {
  const phone = await openMachineDetail(await createMachine());

  await phone.setOnline(false);

  await phone.findByText(/Connect to the internet to do this/);
  expect(phone.getByRole('button', { name: 'Report: Full' })).toBeDisabled();
});

test('adding a machine beside another offers the existing one first', async () => {
  const machine = await createMachine();
  const phone = await openMachinesLayer(machine);
  await pressButton(phone, 'Add a return point');
  await phone.findByText('Change');
  fireEvent.changeText(phone.getByLabelText('Shop or place'), 'Sklep Basia');

  await pressButton(phone, 'Add point');
  await phone.findByText('Is it this one?');
  await pressButton(phone, 'No, add a new point');

  await phone.findByRole('heading', { name: 'Sklep Basia' });
  expect(phone.getByTestId('machine-status')).toHaveTextContent(/^Unverified/);
});

test('a return with corrected counts completes the package', async () => {
  const user = await createUser();
  const packageId = await createPickedUpPackage(user);
  const phone = await openMachineDetail(await createMachine(), { user });

  await pressButton(phone, 'I returned here');
  await userEvent.press(await phone.findByRole('checkbox'));
  await pressButton(phone, 'Increase: Cans');
  await pressButton(phone, 'Save return');

  await phone.findByRole('heading', { name: '9.50 PLN' });
  const listing = await adminFirestore.doc(`packages/${packageId}`).get();
  expect(listing.get('status')).toBe('completed');
});

test('a return without containers is refused with the reason', async () => {
  const phone = await openMachineDetail(await createMachine());
  await pressButton(phone, 'I returned here');

  await pressButton(phone, 'Save return');

  expect(
    await phone.findByText('Add at least one container.'),
  ).toBeOnTheScreen();
});
