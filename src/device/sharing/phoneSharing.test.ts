import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

// Only the native module is replaced: react-native-share's own JavaScript runs.
const open = jest.fn();
NativeModules.RNShare = { open, getConstants: () => ({}) };
const { phoneSharing } = require('./phoneSharing');

const FILE = { name: 'raport 2027.csv', mimeType: 'text/csv', content: 'żółć' };

beforeEach(() => open.mockResolvedValue({ success: true }));

test('writes the file to the cache directory in UTF-8', async () => {
  await phoneSharing.shareFile(FILE);

  expect(writeFile).toHaveBeenLastCalledWith(
    '/cache/shared/raport 2027.csv',
    'żółć',
    'utf8',
  );
});

test('shares the file by its URL', async () => {
  await phoneSharing.shareFile(FILE);

  expect(open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///cache/shared/raport%202027.csv'],
    type: 'text/csv',
  });
});

test('resolves when the user dismisses the sheet', async () => {
  open.mockResolvedValue({ success: false });

  await expect(phoneSharing.shareText('Kapsel')).resolves.toBeUndefined();
});

test('deletes the directory of the shared files', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await phoneSharing.deleteSharedFiles();

  expect(unlink).toHaveBeenCalledWith('/cache/shared');
});
