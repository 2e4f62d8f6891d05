import { NativeModules } from 'react-native';

// Only the native module is replaced: the library's own JavaScript runs.
const nativeSplash = { hide: jest.fn().mockResolvedValue(true) };
NativeModules.RNBootSplash = nativeSplash;
const { phoneSplashScreen } = require('./phoneSplashScreen');

test('fades the splash screen out', async () => {
  await phoneSplashScreen.hide();

  expect(nativeSplash.hide).toHaveBeenCalledWith(true);
});
