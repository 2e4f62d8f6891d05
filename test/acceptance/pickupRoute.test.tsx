import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@kapsel/domain/common';
import { reportMachineStatusContract } from '@kapsel/domain/machines';
import { markPickedUpContract } from '@kapsel/domain/packages';
import { buildMachine } from '../factories/buildMachine';
import { moveNorth } from '../factories/buildMapPins';
import { adminFirestore, createUser } from '../support/admin';
import { pressButton, pressTab } from '../support/app/steps';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import { ADDRESS, createReservedPackage } from './packageSteps';

async function createWorkingMachine(
  name,
  { lat, lng },
  latOffset,
  fields = {},
) {
  const machine = buildMachine({
    name,
    lat: lat + latOffset,
    lng,
    status: 'working',
    statusUpdatedAt: Date.now() - 45 * MINUTE_MS,
    ...fields,
  });
  await adminFirestore.doc(`machines/${machine.id}`).set(machine);
  return machine;
}

function createFiveMachines(position, fields = {}) {
  return Promise.all(
    [1, 2, 3, 4, 5].map(index =>
      createWorkingMachine(`Market ${index}`, position, index * 0.001, fields),
    ),
  );
}

async function openRouteScreen(
  user,
  position,
  cardName = /Route: 1 package and a machine/,
) {
  const phone = await renderApp({ user, position });
  await pressTab(phone, 'My packages');
  await pressTab(phone, 'Reserved by me');
  await pressButton(phone, cardName);
  return phone;
}

async function openRoute() {
  const { collector, position, coordinates } = await createReservedPackage();
  const nearMachine = await createWorkingMachine(
    'Near Market',
    position,
    0.002,
  );
  await createWorkingMachine('Far Market', position, 0.008);
  const phone = await openRouteScreen(collector, position);
  await phone.findByRole('button', { name: 'Directions to Near Market' });
  return { phone, nearMachine, coordinates };
}

test("a leg opens in the phone's maps app at the exact point", async () => {
  const { phone, coordinates } = await openRoute();

  await pressButton(phone, `Directions to ${ADDRESS}`);

  expect(phone.device.links.openDirections).toHaveBeenCalledWith(coordinates);
});

test('the route offers the next machine when its machine is reported full', async () => {
  const { phone, nearMachine } = await openRoute();

  await callAs(await createUser(), reportMachineStatusContract, {
    reportId: randomUUID(),
    machineId: nearMachine.id,
    status: 'full',
  });

  expect(
    await phone.findByText(
      'Your route now ends at the next point, Far Market.',
    ),
  ).toBeOnTheScreen();
});

test('the route ends near its last stop although machines are near the user', async () => {
  const { collector, position } = await createReservedPackage();
  const userPosition = { ...position, ...moveNorth(position, -2800) };
  await createFiveMachines(userPosition);
  await createWorkingMachine('Corner Market', position, 0.0005);

  const phone = await openRouteScreen(collector, userPosition);

  expect(
    await phone.findByRole('button', { name: 'Directions to Corner Market' }),
  ).toBeOnTheScreen();
});

test('the route searches further when every nearby machine is full', async () => {
  const { collector, position } = await createReservedPackage();
  await createFiveMachines(position, { status: 'full' });
  await createWorkingMachine('Distant Market', position, 0.035);

  const phone = await openRouteScreen(collector, position);

  expect(
    await phone.findByRole('button', { name: 'Directions to Distant Market' }),
  ).toBeOnTheScreen();
});

test('without a position, the route to a machine starts at the latest pickup', async () => {
  const { collector, position, packageId } = await createReservedPackage();
  await callAs(collector, markPickedUpContract, { packageId });
  await createWorkingMachine('Corner Market', position, 0.0005);

  const phone = await openRouteScreen(
    collector,
    null,
    /Route to a return point/,
  );

  expect(
    await phone.findByRole('button', { name: 'Directions to Corner Market' }),
  ).toBeOnTheScreen();
});
