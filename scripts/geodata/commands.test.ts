import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { getCellId } from '../../functions/src/geocoding/data/cellGrid';
import { readDataFile } from '../../functions/src/geocoding/data/dataFiles';
import { findNearestWall } from '../../functions/src/geocoding/nearestWall';
import { openGazetteer } from '../../functions/src/geocoding/openGazetteer';

// Made with: osmium cat fixtures/street.opl -o fixtures/street.osm.pbf
const OSM_FIXTURE_PATH = path.join(__dirname, 'fixtures', 'street.osm.pbf');
const ADDRESS_HEADER = 'lat,lng,street,housenumber\n';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'kapsel-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

function runScript(name, ...scriptArguments) {
  const scriptPath = path.join(__dirname, `${name}.ts`);
  return spawnSync(
    process.execPath,
    ['--import=tsx', scriptPath, ...scriptArguments],
    { encoding: 'utf8' },
  );
}

function createSourceDirectory(files) {
  const directory = mkdtempSync(path.join(rootDirectory, 'source-'));
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, name), content);
  }
  return directory;
}

describe('geodata:build with a source directory', () => {
  const outputDirectory = path.join(rootDirectory, 'streets');
  const getLabel = (lat, lng) =>
    openGazetteer(outputDirectory).getAddressLabel({ lat, lng });

  beforeAll(() => {
    const sourceDirectory = createSourceDirectory({
      'city.osm.pbf': readFileSync(OSM_FIXTURE_PATH),
      'city-address-points.csv.gz': gzipSync(
        `${ADDRESS_HEADER}52.25,21.0,ulica Freta,16\n`,
      ),
    });
    runScript('buildGazetteer', sourceDirectory, '--output', outputDirectory);
  });

  test.each([
    ['an OSM address node', 52.2392, 21.0265, 'ul. Dobra 31, Warszawa'],
    ['an OSM building', 52.2392, 21.0291, 'ul. Dobra 45, Warszawa'],
    ['an OSM street', 52.239, 21.0278, 'ul. Dobra, Warszawa'],
    ['an OSM estate address', 52.26, 21.01, 'os. Przyjaźń 7, Warszawa'],
    ['a CSV address', 52.25, 21.0, 'ul. Freta 16, Warszawa'],
  ])('reads %s', (_source, lat, lng, expectedLabel) => {
    expect(getLabel(lat, lng)).toBe(expectedLabel);
  });

  test('does not take a named trail for a street', () => {
    expect(getLabel(52.245, 21.028)).toBe('Warszawa');
  });

  test('passes the deployment check', () => {
    expect(runScript('checkGazetteer', outputDirectory).status).toBe(0);
  });

  test.each([
    [
      'bad-address-points.csv.gz',
      gzipSync(`${ADDRESS_HEADER}north,21,Freta,16\n`),
    ],
    ['truncated.osm.pbf', readFileSync(OSM_FIXTURE_PATH).subarray(0, -20)],
  ])(
    'names the unreadable %s and keeps the previous gazetteer',
    (name, content) => {
      const sourceDirectory = createSourceDirectory({ [name]: content });

      const result = runScript(
        'buildGazetteer',
        sourceDirectory,
        '--output',
        outputDirectory,
      );

      expect(result).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(name),
      });
      expect(getLabel(52.25, 21.0)).toBe('ul. Freta 16, Warszawa');
    },
  );

  test('refuses a directory without source files', () => {
    const result = runScript(
      'buildGazetteer',
      createSourceDirectory({}),
      '--output',
      outputDirectory,
    );
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('.osm.pbf'),
    });
  });
});

test('geodata:build keeps the walls of an OSM building in a dense square', () => {
  const addressRows = Array.from(
    { length: 100 },
    (_, index) => `52.23,21.03,Daleka,${index + 1}\n`,
  );
  const coordinates = [
    [21.021, 52.221],
    [21.039, 52.23],
    [21.021, 52.235],
  ];
  const street = { properties: { name: 'Daleka' }, geometry: { coordinates } };
  const sourceDirectory = createSourceDirectory({
    'city.osm.pbf': readFileSync(OSM_FIXTURE_PATH),
    'city-address-points.csv.gz': gzipSync(
      ADDRESS_HEADER + addressRows.join(''),
    ),
    'city-streets.geojson.gz': gzipSync(JSON.stringify({ features: [street] })),
  });
  const outputDirectory = path.join(rootDirectory, 'walls');
  const entrance = { lat: 52.2391, lng: 21.0291 };

  runScript('buildGazetteer', sourceDirectory, '--output', outputDirectory);

  const cell = readDataFile(outputDirectory, `cell-${getCellId(entrance)}`);
  expect(findNearestWall(cell.wallTiles, entrance).normal.y).toBe(-1);
});

describe('geodata:build without a source directory', () => {
  const outputDirectory = path.join(rootDirectory, 'localities');
  let result;

  beforeAll(() => {
    result = runScript('buildGazetteer', '--output', outputDirectory);
  });

  test('says in one line that there are no streets', () => {
    expect(result.stdout).toMatch(/^[^\n]*no streets[^\n]*\n$/);
  });

  test('labels a district with its city', () => {
    expect(
      openGazetteer(outputDirectory).getAddressLabel({
        lat: 52.15,
        lng: 21.05,
      }),
    ).toBe('Warszawa');
  });

  test('counts the narrow Hel peninsula as Poland', () => {
    expect(
      openGazetteer(outputDirectory).isInPoland({ lat: 54.608, lng: 18.801 }),
    ).toBe(true);
  });

  test('fails the deployment check', () => {
    expect(runScript('checkGazetteer', outputDirectory)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('no streets'),
    });
  });
});

describe('geocode', () => {
  test('prints one label a line', () => {
    expect(
      runScript('geocode', '52.2394,21.0259', '-33.9,18.4').stdout,
    ).toMatch(/^.*Warszawa\n-33.90000, 18.40000\n$/);
  });

  test('names an argument that is not a pair of coordinates', () => {
    expect(runScript('geocode', '91,21')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('"91,21"'),
    });
  });
});
