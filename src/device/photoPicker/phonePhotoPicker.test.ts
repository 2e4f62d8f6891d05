import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { phonePhotoPicker } from './phonePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: async (path, encoding) => `${encoding} of ${path}`,
  unlink: jest.fn(async () => undefined),
}));

const ORIGINAL_URI = 'file:///cache/original.heic';
const RESIZED_URI = 'file:///cache/resized.jpg';

const saveAsync = jest.fn(async () => ({ uri: RESIZED_URI }));
const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release() {} };

function setPhotoSize(width, height) {
  mockContext.renderAsync.mockResolvedValue({
    width,
    height,
    saveAsync,
    release() {},
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: ORIGINAL_URI }] });
  setPhotoSize(4000, 3000);
});

test('resolves to the resized photo in base64', async () => {
  expect(await phonePhotoPicker.pickPhoto('library', 1600)).toBe(
    `base64 of ${RESIZED_URI}`,
  );
});

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])(
  'limits the longer side of a %dx%d photo',
  async (width, height, expectedSize) => {
    setPhotoSize(width, height);

    await phonePhotoPicker.pickPhoto('library', 1600);

    expect(mockContext.resize.mock.calls).toEqual([[expectedSize]]);
  },
);

test('does not enlarge a small photo', async () => {
  setPhotoSize(800, 600);

  await phonePhotoPicker.pickPhoto('library', 1600);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('encodes the photo as JPEG', async () => {
  await phonePhotoPicker.pickPhoto('library', 1600);

  expect(saveAsync.mock.lastCall[0].format).toBe('jpeg');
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

  expect(unlink.mock.calls).toEqual([[ORIGINAL_URI], [RESIZED_URI]]);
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
