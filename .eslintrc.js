const DEV_AND_TEST_CODE = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Shipped code imports nothing from dev/ or test/.',
};
const FIREBASE_SDK = {
  group: ['firebase/*'],
  message: 'Only src/services/ uses the Firebase SDK.',
};
const NATIVE_LIBRARIES = {
  group: [
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-vector-icons/*',
    '@sentry/*',
    'expo',
    'expo-*',
    'react-native-background-fetch',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-geolocation-service',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-map*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
    'react-native-zip-archive',
  ],
  message: 'Native libraries are used through the interfaces in src/device/.',
};
const TEST_FILES = ['**/*.test.*', 'test/**', 'bench/**/*.tsx'];
const HERMES_MESSAGE =
  'Hermes lacks this API, though Jest and the preview have it.';
const APIS_MISSING_IN_HERMES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'subtle' },
  { property: 'formatRange' },
  { property: 'toSorted' },
].map(api => ({ ...api, message: HERMES_MESSAGE }));

function forbidLayers(...layers) {
  return {
    group: layers.map(layer => `**/${layer}/**`),
    message:
      'Imports point one way: screens, components and store, services, domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_AND_TEST_CODE, ...patterns] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'functions/lib/', 'android/', 'ios/'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    {
      files: ['src/**', 'packages/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
        'no-restricted-globals': [
          'error',
          ...[
            'Buffer',
            'document',
            'localStorage',
            'ReadableStream',
            'window',
          ].map(name => ({ name, message: HERMES_MESSAGE })),
        ],
      },
    },
    {
      files: ['src/**', 'packages/**', 'functions/src/**'],
      rules: { 'no-console': 'error' },
    },
    {
      files: ['src/**/*.tsx'],
      excludedFiles: TEST_FILES,
      plugins: ['i18next'],
      rules: {
        'i18next/no-literal-string': 'error',
        'react-native/no-color-literals': 'error',
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      },
    },
    { files: TEST_FILES, env: { jest: true, node: true } },
    restrictImports(['index.js', 'functions/src/**', 'scripts/**'], []),
    restrictImports(['src/**'], [FIREBASE_SDK, NATIVE_LIBRARIES]),
    restrictImports(
      ['src/components/**', 'src/libs/**'],
      [FIREBASE_SDK, NATIVE_LIBRARIES, forbidLayers('screens')],
    ),
    restrictImports(
      ['src/store/**'],
      [FIREBASE_SDK, NATIVE_LIBRARIES, forbidLayers('screens', 'components')],
    ),
    restrictImports(
      ['src/services/**'],
      [NATIVE_LIBRARIES, forbidLayers('screens', 'components', 'store')],
    ),
    restrictImports(
      ['src/device/**'],
      [
        FIREBASE_SDK,
        forbidLayers('screens', 'components', 'store', 'services'),
      ],
    ),
    restrictImports(
      ['packages/domain/**'],
      [
        {
          group: ['react*', 'firebase*', 'node:*'],
          message: 'The domain package is pure and platform-independent.',
        },
      ],
    ),
  ],
};
