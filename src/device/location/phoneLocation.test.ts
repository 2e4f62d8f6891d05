import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only the native module is replaced: the library's own JavaScript runs.
const nativeLocation = {
  getCurrentPosition: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNFusedLocation = nativeLocation;
const { phoneLocation } = require('./phoneLocation');

const FIX = { coords: { latitude: 52.23, longitude: 21.01, accuracy: 12 } };
const POSITION = { lat: 52.23, lng: 21.01, accuracyMeters: 12 };

test('resolves to the position and its accuracy', async () => {
  nativeLocation.getCurrentPosition.mockImplementation((_options, onFix) =>
    onFix(FIX),
  );

  expect(await phoneLocation.getCurrentPosition()).toEqual(POSITION);
});

test('rejects with an Error when the request times out', async () => {
  nativeLocation.getCurrentPosition.mockImplementation(
    (_options, _onFix, onError) => onError({ code: 3, message: 'Timed out' }),
  );

  await expect(phoneLocation.getCurrentPosition()).rejects.toThrow('code 3');
});

test('reports positions until the watch is stopped', () => {
  const onPosition = jest.fn();

  const stopWatching = phoneLocation.watchPosition(onPosition);
  DeviceEventEmitter.emit('geolocationDidChange', FIX);
  stopWatching();
  DeviceEventEmitter.emit('geolocationDidChange', FIX);

  expect(onPosition.mock.calls).toEqual([[POSITION]]);
});
