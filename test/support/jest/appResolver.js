const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// The Admin SDK and its dependencies are Node libraries.
const NODE_BUILDS = /^(firebase-admin|@grpc\/|jose$|uuid$)/;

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
