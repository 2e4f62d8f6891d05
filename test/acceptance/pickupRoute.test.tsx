import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@kapsel/domain/common';
import { reportMachineStatusContract } from '@kapsel/domain/machines';
import { buildMachine } from '../factories/buildMachine';
import { adminFirestore, createUser } from '../support/admin';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import {
  ADDRESS,
  createReservedPackage,
  pressButton,
  pressTab,
} from './packageSteps';

async function createWorkingMachine(name, { lat, lng }, latOffset) {
  const machine = buildMachine({
    name,
    lat: lat + latOffset,
    lng,
    status: 'working',
    statusUpdatedAt: Date.now() - 45 * MINUTE_MS,
  });
  await adminFirestore.doc(`machines/${machine.id}`).set(machine);
  return machine;
}

async function openRoute() {
  const { collector, position, coordinates } = await createReservedPackage();
  const nearMachine = await createWorkingMachine(
    'Near Market',
    position,
    0.002,
  );
  await createWorkingMachine('Far Market', position, 0.008);
  const phone = await renderApp({ user: collector, position });
  await pressTab(phone, 'My packages');
  await pressTab(phone, 'Reserved by me');
  await pressButton(phone, /Route: 1 package and a machine/);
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
