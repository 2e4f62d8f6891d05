import { NativeModules } from 'react-native';

// Only the native module is replaced: the library's own JavaScript runs.
const items = new Map();
NativeModules.RNKeychainManager = {
  async setGenericPasswordForOptions(options, username, password) {
    items.set(options.service, { ...options, username, password });
    return { service: options.service, storage: 'keychain' };
  },
  getGenericPasswordForOptions: async ({ service }) =>
    items.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
};
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
const { phoneSecureStorage } = require('./phoneSecureStorage');
const { phoneStorage } = require('./phoneStorage');

const SESSION_KEY = 'firebase:authUser:api-key:[DEFAULT]';

beforeEach(() => items.clear());

test('keeps the values of different keys apart', async () => {
  await phoneSecureStorage.setItem(SESSION_KEY, 'session');
  await phoneSecureStorage.setItem('__sak', '1');

  expect(await phoneSecureStorage.getItem(SESSION_KEY)).toBe('session');
});

test('returns null for a removed key', async () => {
  await phoneSecureStorage.setItem(SESSION_KEY, 'session');
  await phoneSecureStorage.removeItem(SESSION_KEY);

  expect(await phoneSecureStorage.getItem(SESSION_KEY)).toBeNull();
});

test('ignores a value that an earlier installation left', async () => {
  await phoneSecureStorage.setItem(SESSION_KEY, 'session');

  await phoneStorage.clear();

  expect(await phoneSecureStorage.getItem(SESSION_KEY)).toBeNull();
});

test('stores a value on this device only, readable while locked', async () => {
  await phoneSecureStorage.setItem(SESSION_KEY, 'session');

  expect([...items.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ]);
});
