import { mkdir } from '@dr.pogodin/react-native-fs';
import { unzipAssets } from 'react-native-zip-archive';
import { phoneTileStore } from './phoneTileStore';

const ROOT = '/Documents/tiles';

const mockDirectories = new Set<string>();
const mockProgressListeners = new Set<(event: object) => void>();

jest.mock('../../../assets/tiles/manifest.json', () => ({
  version: 'v2',
  archives: [
    { name: 'dark-city', byteCount: 300 },
    { name: 'light-city', byteCount: 100 },
  ],
}));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  exists: async (path: string) => mockDirectories.has(path),
  mkdir: jest.fn(async (path: string) => {
    mockDirectories.add(path);
  }),
  readDir: async (parent: string) =>
    [...mockDirectories]
      .map(path => ({ path, name: path.slice(parent.length + 1) }))
      .filter(({ name }) => name !== '' && !name.includes('/')),
  unlink: async (removedPath: string) =>
    [...mockDirectories]
      .filter(path => `${path}/`.startsWith(`${removedPath}/`))
      .forEach(path => mockDirectories.delete(path)),
  moveFile: async (source: string, target: string) => {
    mockDirectories.delete(source);
    mockDirectories.add(target);
  },
}));

jest.mock('react-native-zip-archive', () => ({
  unzipAssets: jest.fn(),
  subscribe: (listener: (event: object) => void) => {
    mockProgressListeners.add(listener);
    return { remove: () => mockProgressListeners.delete(listener) };
  },
}));

function emitProgress(progress: number) {
  mockProgressListeners.forEach(listener =>
    listener({ progress, filePath: '' }),
  );
}

async function unzipSuccessfully(_source: string, target: string) {
  mockDirectories.add(target);
  [0, 0.5, 0.501, 1].forEach(emitProgress);
  return target;
}

async function interruptSecondArchive() {
  jest
    .mocked(unzipAssets)
    .mockImplementationOnce(unzipSuccessfully)
    .mockImplementationOnce(async (_source, target) => {
      mockDirectories.add(target).add(`${target}/15`);
      throw new Error('No space left on device');
    });
  await expect(phoneTileStore.install(jest.fn())).rejects.toThrow('No space');
  jest.mocked(unzipAssets).mockClear();
}

function getUnzippedAssets() {
  return jest.mocked(unzipAssets).mock.calls.map(([source]) => source);
}

beforeEach(() => {
  mockDirectories.clear();
  jest.mocked(unzipAssets).mockReset().mockImplementation(unzipSuccessfully);
});

test('unpacks each archive into the directory of the pack version', async () => {
  await phoneTileStore.install(jest.fn());

  expect([...mockDirectories]).toEqual([
    ROOT,
    `${ROOT}/v2`,
    `${ROOT}/v2/dark-city`,
    `${ROOT}/v2/light-city`,
  ]);
});

test('reports each percent once, weighted by archive size', async () => {
  const onProgress = jest.fn();

  await phoneTileStore.install(onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.37, 0.75, 0.87, 1]);
});

test('does nothing when the pack is installed', async () => {
  await phoneTileStore.install(jest.fn());
  jest.mocked(unzipAssets).mockClear();
  const onProgress = jest.fn();

  await phoneTileStore.install(onProgress);

  expect(unzipAssets).not.toHaveBeenCalled();
  expect(onProgress).not.toHaveBeenCalled();
});

test('resumes with the archive that was interrupted', async () => {
  await interruptSecondArchive();

  await phoneTileStore.install(jest.fn());

  expect(getUnzippedAssets()).toEqual(['tiles/light-city.zip']);
});

test('discards the files of an interrupted archive', async () => {
  await interruptSecondArchive();

  await phoneTileStore.install(jest.fn());

  expect(mockDirectories).not.toContain(`${ROOT}/staging/15`);
});

test('stops listening for progress after a failure', async () => {
  await interruptSecondArchive();

  expect(mockProgressListeners.size).toBe(0);
});

test('removes an older version of the pack', async () => {
  mockDirectories.add(ROOT).add(`${ROOT}/v1`).add(`${ROOT}/v1/dark-city`);

  await phoneTileStore.install(jest.fn());

  expect([...mockDirectories].filter(path => path.includes('v1'))).toEqual([]);
});

test('excludes the tiles from iCloud backups', async () => {
  await phoneTileStore.install(jest.fn());

  expect(mkdir).toHaveBeenCalledWith(ROOT, {
    NSURLIsExcludedFromBackupKey: true,
  });
});
