import ImageResizer from '@bam.tech/react-native-image-resizer';
import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { phonePhotoPicker } from './phonePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ path: '/cache/resized.jpg' })),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: async (path, encoding) => `${encoding} of ${path}`,
  unlink: jest.fn(async () => undefined),
}));

const ORIGINAL_URI = 'file:///cache/original.heic';

beforeEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: ORIGINAL_URI }] });
});

test('resolves to the resized photo in base64', async () => {
  expect(await phonePhotoPicker.pickPhoto('library', 1600)).toBe(
    'base64 of /cache/resized.jpg',
  );
});

test('scales the photo down to a JPEG without metadata', async () => {
  await phonePhotoPicker.pickPhoto('library', 1600);

  const [, width, height, format, , , , keepMeta, options] =
    ImageResizer.createResizedImage.mock.lastCall;
  expect({ width, height, format, keepMeta, ...options }).toEqual({
    width: 1600,
    height: 1600,
    format: 'JPEG',
    keepMeta: false,
    mode: 'contain',
    onlyScaleDown: true,
  });
});

test('resolves on iOS only after the library picker has closed', async () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onPicked = jest.fn();
  phonePhotoPicker.pickPhoto('library', 1600).then(onPicked);

  await jest.advanceTimersByTimeAsync(500);
  expect(onPicked).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(500);
  expect(onPicked).toHaveBeenCalledTimes(1);
});

test('deletes both temporary files', async () => {
  await phonePhotoPicker.pickPhoto('library', 1600);

  expect(unlink.mock.calls).toEqual([[ORIGINAL_URI], ['/cache/resized.jpg']]);
});

test('resolves to null when the user cancels', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await phonePhotoPicker.pickPhoto('camera', 1600)).toBeNull();
});

test('rejects on a phone without a camera', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(phonePhotoPicker.pickPhoto('camera', 1600)).rejects.toThrow(
    'camera_unavailable',
  );
});
