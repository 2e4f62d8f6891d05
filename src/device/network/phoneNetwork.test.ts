import { NativeModules, Platform } from 'react-native';

// Only the native module is replaced: NetInfo's own JavaScript runs.
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { createPhoneNetwork } = require('./phoneNetwork');

async function getIsOnline(platform, nativeState) {
  jest.replaceProperty(Platform, 'OS', platform);
  getCurrentState.mockResolvedValue({ type: 'wifi', ...nativeState });
  const onChange = jest.fn();

  const network = createPhoneNetwork();
  const unsubscribe = network.subscribe(onChange);
  await network.refresh();
  unsubscribe();
  return onChange.mock.lastCall[0];
}

afterEach(() => jest.restoreAllMocks());

test('a connection with isInternetReachable null is online', async () => {
  const nativeState = { isConnected: true, isInternetReachable: null };

  expect(await getIsOnline('ios', nativeState)).toBe(true);
});

test('a connection that Android has validated is online', async () => {
  const nativeState = { isConnected: true, isInternetReachable: true };

  expect(await getIsOnline('android', nativeState)).toBe(true);
});

test('a connection that Android reports as unreachable is offline', async () => {
  const nativeState = { isConnected: true, isInternetReachable: false };

  expect(await getIsOnline('android', nativeState)).toBe(false);
});

test('no connection is offline', async () => {
  expect(await getIsOnline('ios', { isConnected: false })).toBe(false);
});

test('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({});

  await getIsOnline('ios', { isConnected: true });

  expect(fetchSpy).not.toHaveBeenCalled();
});
