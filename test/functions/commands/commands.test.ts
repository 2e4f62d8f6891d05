import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { updateModeratorRole } from '../../../scripts/moderators/updateModeratorRole';
import { setUpServer } from '../../support/functions/setUpServer';

const SCRIPTS_DIRECTORY = path.join(__dirname, '../../../scripts');
const PRODUCT_CSV =
  'barcode;name;material;volumeMl;deposit\r\n5900552012344;Woda Źródło;plastic;500;0,50\r\n';
const PRODUCT = {
  barcode: '5900552012344',
  name: 'Woda Źródło',
  material: 'plastic',
  volumeMl: 500,
  deposit: 0.5,
};

const server = setUpServer();
const directory = mkdtempSync(path.join(tmpdir(), 'kapsel-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runScript(name, ...scriptArguments) {
  const scriptPath = path.join(SCRIPTS_DIRECTORY, `${name}.ts`);
  return spawnSync(
    process.execPath,
    ['--import=tsx', scriptPath, ...scriptArguments],
    {
      encoding: 'utf8',
      env: process.env,
    },
  );
}

function runImport(name, content, ...options) {
  const filePath = path.join(directory, 'input.csv');
  writeFileSync(filePath, content);
  return runScript(name, filePath, ...options);
}

const importProducts = (...importArguments) =>
  runImport('products/importProducts', ...importArguments);
const readDocument = async documentPath =>
  (await server.firestore.doc(documentPath).get()).data();

describe('products:import', () => {
  // Latin-1 writes each escape as one byte: "Źródło" in Windows-1250.
  const windowsBytes = Buffer.from(
    PRODUCT_CSV.replace('Źródło', '\x8Fr\xF3d\xB3o'),
    'latin1',
  );

  test('saves the valid rows as verified, and names the others', async () => {
    const content = `\uFEFF${PRODUCT_CSV}5,9E+12;Cola;can;330;0,50`;

    const result = importProducts(content, '--project', server.projectId);

    expect(result).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('Rejected line 3: barcode'),
    });
    expect(await readDocument('depositProducts/5900552012344')).toMatchObject({
      ...PRODUCT,
      verified: true,
    });
  });

  test("names a product that keeps a moderator's removal", async () => {
    await server.firestore
      .doc(`depositProductRemovals/${PRODUCT.barcode}`)
      .set({ barcode: PRODUCT.barcode, updatedAt: 1 });

    expect(
      importProducts(PRODUCT_CSV, '--project', server.projectId),
    ).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('kept: 1'),
      stderr: expect.stringContaining(`Kept ${PRODUCT.barcode}`),
    });
  });

  test("refuses Polish Excel's plain CSV by default, and names the option", () => {
    expect(importProducts(windowsBytes, '--dry-run')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('--encoding windows-1250'),
    });
  });

  test("reads Polish Excel's plain CSV with --encoding windows-1250", () => {
    const { stdout } = importProducts(
      windowsBytes,
      '--dry-run',
      '--encoding',
      'windows-1250',
    );

    expect(JSON.parse(stdout)).toEqual(PRODUCT);
  });

  test('does not take the project from the environment', () => {
    expect(importProducts(PRODUCT_CSV)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--project'),
    });
  });
});

test('machines:import prints one record a line in a dry run', () => {
  const content = 'name,lat,lng\nLidl,52.239,21.027\nDino,50.06,19.94';

  const { stdout } = runImport('machines/importMachines', content, '--dry-run');

  const records = stdout
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(records).toMatchObject([
    { name: 'Lidl', voivodeship: 'mazowieckie' },
    { name: 'Dino', voivodeship: 'małopolskie' },
  ]);
});

test('inspectorates:import loads all 16', async () => {
  runScript('inspectorates/importInspectorates', '--project', server.projectId);

  expect((await server.firestore.collection('inspectorates').get()).size).toBe(
    16,
  );
});

describe('the format version', () => {
  const importInspectorates = () =>
    runScript(
      'inspectorates/importInspectorates',
      '--project',
      server.projectId,
    );

  test('is recorded in a new database', async () => {
    importInspectorates();

    expect(await readDocument('metadata/format')).toEqual({ version: 1 });
  });

  test('of a later release stops the command', async () => {
    await server.firestore.doc('metadata/format').set({ version: 2 });

    expect(importInspectorates()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('format version 2'),
    });
    expect(await readDocument('inspectorates/14')).toBeUndefined();
  });
});

describe('the moderator role', () => {
  test.each([
    ['grant', true],
    ['revoke', false],
  ])('moderator:%s sets it to %s', async (action, isModerator) => {
    const user = await server.createUser({ isModerator: !isModerator });

    runScript(
      'moderators/setModeratorRole',
      action,
      user.email.toUpperCase(),
      '--project',
      server.projectId,
    );

    expect(await readDocument(`users/${user.id}`)).toMatchObject({
      isModerator,
    });
  });

  test('needs an account', async () => {
    await expect(
      updateModeratorRole(server.firestore, 'nobody@example.com', true),
    ).rejects.toThrow('No account');
  });

  test('is not granted to a suspended account', async () => {
    const user = await server.createUser({ status: 'suspended' });

    await expect(
      updateModeratorRole(server.firestore, user.email, true),
    ).rejects.toThrow('suspended');
  });
});
