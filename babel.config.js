const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  plugins: [
    // zod uses `export * as name`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      presets: [
        [
          PRESET,
          {
            // Hermes V1 runs classes natively, so they are not compiled away.
            unstable_transformProfile: 'hermes-stable',
            // The version in package.json, so that newer helpers are imported and not copied into each module.
            enableBabelRuntime: '^7.25.0',
          },
        ],
      ],
    },
  },
};
