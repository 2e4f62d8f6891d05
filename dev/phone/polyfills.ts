// Evaluating `expo` replaces the function that loads a dynamic import from
// Metro with one that works only under Expo CLI, so it is restored. A release
// bundle contains every module and never calls that function.
const LOADER_NAME = '__loadBundleAsync';
const reactNativeLoader: unknown = Reflect.get(globalThis, LOADER_NAME);

require('../../src/device/polyfills');

Reflect.set(globalThis, LOADER_NAME, reactNativeLoader);

export {};
