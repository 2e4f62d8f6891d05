import { removeMachineCallable } from '../../../functions/src/moderation/editors/machineEditor';
import { getImportId } from '../../../scripts/machines/getImportId';
import { saveMachines } from '../../../scripts/machines/saveMachines';
import { buildMachine } from '../../factories/buildMachine';
import { setUpServer } from '../../support/functions/setUpServer';
import { movePoint, POWISLE } from '../geocoding/testGazetteer';

const server = setUpServer();

function buildImported(name, east = 0) {
  const point = { name, ...movePoint(POWISLE, { east }) };
  return buildMachine({ ...point, id: getImportId(point) });
}

const LIDL = buildImported('Lidl');
const importMachines = (...machines) =>
  saveMachines(server.firestore, machines, () => {});
const getMachineRef = id => server.firestore.doc(`machines/${id}`);

async function listNames() {
  const { docs } = await server.firestore.collection('machines').get();
  return docs.map(document => document.get('name')).sort();
}

test('creates a machine once', async () => {
  await importMachines(LIDL);

  expect(await importMachines(LIDL)).toMatchObject({
    created: 0,
    unchanged: 1,
  });
  expect(await listNames()).toEqual(['Lidl']);
});

test('keeps a reported status and a correction', async () => {
  const changes = { status: 'full', name: 'Lidl Tamka', lat: 52.25 };
  await importMachines(LIDL);
  await getMachineRef(LIDL.id).update(changes);

  await importMachines(LIDL);

  expect((await getMachineRef(LIDL.id).get()).data()).toMatchObject(changes);
});

test.each([
  ['the same file', LIDL],
  ['another source', buildImported('Lidl Tamka', 20)],
])('does not revive a removed machine from %s', async (_source, machine) => {
  const moderator = await server.createUser({ isModerator: true });
  await importMachines(LIDL);
  await server.call(removeMachineCallable, moderator, { machineId: LIDL.id });

  expect(await importMachines(machine)).toMatchObject({ removed: 1 });
  expect(await listNames()).toEqual([]);
});

test.each([
  [45, ['Automat przy Lidlu']],
  [55, ['Automat przy Lidlu', 'Lidl']],
])("with a user's pin %i m away, leaves %j", async (east, expectedNames) => {
  const added = buildMachine({
    name: 'Automat przy Lidlu',
    ...movePoint(POWISLE, { east }),
  });
  await getMachineRef(added.id).set(added);

  await importMachines(LIDL);

  expect(await listNames()).toEqual(expectedNames);
});

test('skips the same chain from another source, and adds its neighbour', async () => {
  await importMachines(LIDL);

  await importMachines(
    buildImported('LIDL Tamka', 120),
    buildImported('Żabka', 30),
  );

  expect(await listNames()).toEqual(['Lidl', 'Żabka']);
});

test('completes an interrupted import of two close shops of one chain', async () => {
  await importMachines(LIDL);

  await importMachines(LIDL, buildImported('Lidl', 40));

  expect(await listNames()).toEqual(['Lidl', 'Lidl']);
});

test('reports progress after each batch', async () => {
  const machines = Array.from({ length: 501 }, (_, index) =>
    buildImported('Dino', index * 100),
  );
  const reportProgress = jest.fn();

  await saveMachines(server.firestore, machines, reportProgress);

  expect(reportProgress.mock.calls).toEqual([
    [500, 501],
    [501, 501],
  ]);
});
