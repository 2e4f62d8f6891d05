const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Firestore's React Native build uses WebChannel, on which the emulator delays
// some replies by up to 15 s. The Admin SDK and its dependencies are Node libraries.
const NODE_BUILDS =
  /^(@firebase\/firestore|firebase-admin|@grpc\/|jose$|uuid$)/;

module.exports = (request, options) =>
  resolveForWorklets(request, {
    ...options,
    conditions: NODE_BUILDS.test(request)
      ? ['node', 'require', 'default']
      : options.conditions,
    defaultResolver: (path, resolverOptions) =>
      resolveForReactNative(path, {
        ...resolverOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
