import { Platform } from 'react-native';
import {
  PERMISSIONS,
  checkMultiple,
  checkNotifications,
  requestMultiple,
} from 'react-native-permissions';
import { createPhonePermissions } from './phonePermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA } =
  PERMISSIONS.ANDROID;

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

async function createWithBlockedCamera() {
  const permissions = createPhonePermissions();
  requestMultiple.mockResolvedValue({ [CAMERA]: 'blocked' });
  checkMultiple.mockResolvedValue({ [CAMERA]: 'denied' });
  await permissions.request('camera');
  return permissions;
}

test('requests both Android location permissions together', async () => {
  checkMultiple.mockResolvedValue({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'denied',
  });

  await createPhonePermissions().request('location');

  expect(requestMultiple).toHaveBeenLastCalledWith([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
});

test('approximate location counts as granted', async () => {
  checkMultiple.mockResolvedValue({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await createPhonePermissions().check('location')).toBe('granted');
});

test('does not prompt again after approximate location is granted', async () => {
  requestMultiple.mockClear();
  checkMultiple.mockResolvedValue({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });

  await createPhonePermissions().request('location');

  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('maps the native status %s to %s', async (status, expectedStatus) => {
  checkNotifications.mockResolvedValue({ status, settings: {} });

  expect(await createPhonePermissions().check('notifications')).toBe(
    expectedStatus,
  );
});

test('a blocked permission stays blocked when Android checks it', async () => {
  const permissions = await createWithBlockedCamera();

  expect(await permissions.check('camera')).toBe('blocked');
});

test('a blocked permission is requestable after opening Settings', async () => {
  const permissions = await createWithBlockedCamera();

  await permissions.openSettings();

  expect(await permissions.check('camera')).toBe('requestable');
});
