import { NativeModules } from 'react-native';

// Only the native module is replaced: the library's own JavaScript runs.
const nativeClipboard = {
  setString: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCClipboard = nativeClipboard;
const { phoneClipboard } = require('./phoneClipboard');

test('copies the text to the system clipboard', () => {
  phoneClipboard.copyText('Złota 44');

  expect(nativeClipboard.setString).toHaveBeenCalledWith('Złota 44');
});
