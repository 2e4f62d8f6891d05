import {
  findMachinesContract,
  removeMachineContract,
  saveInspectorateContract,
  saveMachineContract,
} from '@kapsel/domain/moderation';
import { buildMachineForm } from '../../factories/buildMachine';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from '../packages/getOutcome';
import { createModerationActions } from './moderationActions';

const server = setUpServer();
const actions = createModerationActions(server);
let moderator;

beforeEach(async () => {
  moderator = await actions.createModerator();
});

describe('machines', () => {
  const { coordinates } = buildMachineForm();

  test('are found within 1 km, with those within 50 m of another marked', async () => {
    const latOffsets = {
      first: 0,
      duplicate: 0.0003,
      distinct: 0.008,
      distant: 0.01,
    };
    for (const [name, offset] of Object.entries(latOffsets)) {
      await actions.createMachine({ name, lat: coordinates.lat + offset });
    }

    const { machines } = await actions.callOperation(
      moderator,
      findMachinesContract,
      { coordinates },
    );

    expect(
      machines.map(found => [found.machine.name, found.isPossibleDuplicate]),
    ).toEqual([
      ['first', true],
      ['duplicate', true],
      ['distinct', false],
    ]);
  });

  test('keep their status when corrected', async () => {
    const { id: machineId } = await actions.createMachine({ status: 'full' });

    await actions.callOperation(moderator, saveMachineContract, {
      machineId,
      form: buildMachineForm({ name: 'Market Solec' }),
    });

    expect(await actions.readDocument(`machines/${machineId}`)).toMatchObject({
      name: 'Market Solec',
      status: 'full',
    });
  });

  test('leave a tombstone when removed', async () => {
    const { id: machineId, name, lat, lng } = await actions.createMachine();

    await actions.callOperation(moderator, removeMachineContract, {
      machineId,
    });

    expect(await actions.readCollection('machines')).toEqual([]);
    expect(await actions.readDocument(`machineRemovals/${machineId}`)).toEqual({
      name,
      lat,
      lng,
      removedAt: server.clock.now,
    });
  });

  test('are not revived by a correction after their removal', async () => {
    const { id: machineId } = await actions.createMachine();
    await actions.callOperation(moderator, removeMachineContract, {
      machineId,
    });

    const call = actions.callOperation(moderator, saveMachineContract, {
      machineId,
      form: buildMachineForm(),
    });

    expect(await getOutcome(call)).toBe('not_found');
  });
});

describe('an inspectorate', () => {
  const office = {
    id: 14,
    voivodeship: 'mazowieckie',
    name: 'WIOŚ w Warszawie',
    email: 'wios@example.com',
    website: 'https://example.com',
    emailVerified: false,
  };
  const saveOffice = (fields, inspectorateId = office.id) =>
    actions.callOperation(moderator, saveInspectorateContract, {
      inspectorateId,
      form: { ...office, ...fields },
    });

  beforeEach(() => server.firestore.doc('inspectorates/14').set(office));

  test('has its address confirmed, which is logged', async () => {
    await saveOffice({ emailVerified: true });

    expect(await actions.readDocument('inspectorates/14')).toEqual({
      ...office,
      emailVerified: true,
    });
    expect(await actions.readCollection('moderationLog')).toMatchObject([
      { kind: 'inspectorate_confirmed' },
    ]);
  });

  test('cannot be added', async () => {
    expect(await getOutcome(saveOffice({}, 99))).toBe('not_found');
  });
});
