import { NativeModules } from 'react-native';

// Only the native module is replaced: the library's own JavaScript runs.
const nativeHaptics = { trigger: jest.fn() };
NativeModules.RNHapticFeedback = nativeHaptics;
const { phoneHaptics } = require('./phoneHaptics');

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('triggers %s as %s', (kind, expectedType) => {
  phoneHaptics.trigger(kind);

  expect(nativeHaptics.trigger.mock.lastCall[0]).toBe(expectedType);
});
