import { HOUR_MS } from '@kapsel/domain/common';
import { addMachineCallable } from '../../../functions/src/machines/addMachine';
import { buildMachineForm } from '../../factories/buildMachine';
import { setUpServer } from '../../support/functions/setUpServer';

const server = setUpServer();
const { lat, lng } = buildMachineForm().coordinates;
const POINT_44_METERS_NORTH = { lat: lat + 0.0004, lng };
const POINT_56_METERS_NORTH = { lat: lat + 0.0005, lng };

async function addMachine(machineId, fields = {}, isDistinct = false) {
  return server.call(addMachineCallable, await server.createUser(), {
    machineId,
    form: buildMachineForm(fields),
    isDistinct,
  });
}

test('a new machine is unverified and has its voivodeship', async () => {
  const { machine } = await addMachine('first');

  expect(machine).toMatchObject({
    status: 'unverified',
    voivodeship: 'mazowieckie',
  });
});

test('a machine within 50 m is offered instead', async () => {
  await addMachine('first');

  const reply = await addMachine('second', {
    coordinates: POINT_44_METERS_NORTH,
  });

  expect(reply).toMatchObject({
    outcome: 'possible_duplicate',
    nearbyMachines: [{ id: 'first' }],
  });
});

test('a machine further than 50 m away is no duplicate', async () => {
  await addMachine('first');

  const reply = await addMachine('second', {
    coordinates: POINT_56_METERS_NORTH,
  });

  expect(reply.outcome).toBe('created');
});

test('a machine confirmed as distinct is created beside another', async () => {
  await addMachine('first');

  expect((await addMachine('second', {}, true)).outcome).toBe('created');
});

test('an existing id is neither its own duplicate nor overwritten', async () => {
  await addMachine('first', { name: 'Original' });

  const reply = await addMachine('first', { name: 'Changed' });

  expect(reply).toMatchObject({
    outcome: 'created',
    machine: { name: 'Original' },
  });
});

describe("the author's retry with a corrected name", () => {
  let author;

  const submitName = name =>
    server.call(addMachineCallable, author, {
      machineId: 'first',
      form: buildMachineForm({ name }),
      isDistinct: false,
    });
  const getMachineRef = () => server.firestore.doc('machines/first');
  const readName = async () => (await getMachineRef().get()).get('name');

  beforeEach(async () => {
    author = await server.createUser();
    await submitName('Original');
  });

  test('is saved', async () => {
    await submitName('Corrected');

    expect(await readName()).toBe('Corrected');
  });

  test('is ignored after a status report', async () => {
    await getMachineRef().update({ status: 'working' });

    await submitName('Corrected');

    expect(await readName()).toBe('Original');
  });

  test('is ignored after an hour', async () => {
    server.clock.advance(HOUR_MS);

    await submitName('Corrected');

    expect(await readName()).toBe('Original');
  });
});

test('a point outside Poland is refused', async () => {
  const coordinates = { lat: 52.52, lng: 13.405 };

  await expect(addMachine('first', { coordinates })).rejects.toMatchObject({
    failure: { code: 'outside_poland' },
  });
});
