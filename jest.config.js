// Packages that publish only ES modules or untranspiled source.
const NODE_ES_MODULES = [
  'flatqueue',
  'geokdbush',
  'kdbush',
  'point-in-polygon-hao',
  'robust-predicates',
  'supercluster',
  'tinyqueue',
  'uuid',
];
const APP_ES_MODULES = [
  ...NODE_ES_MODULES,
  '@firebase',
  '@gorhom',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'firebase',
  'immer',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
];

function ignoreAllPackagesExcept(packagePatterns) {
  return [`/node_modules/(?!(${packagePatterns.join('|')})/)`];
}

const commonConfig = {
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/lib/'],
};

const nodeConfig = {
  ...commonConfig,
  testEnvironment: 'node',
  transform: {
    '\\.(ts|js|mjs)$': '<rootDir>/test/support/jest/esbuildTransformer.js',
  },
  transformIgnorePatterns: ignoreAllPackagesExcept(NODE_ES_MODULES),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: [
        '<rootDir>/{packages,functions,scripts,dev,bench}/**/*.test.ts',
        '<rootDir>/test/!(acceptance|browser|fakes)/**/*.test.ts',
      ],
    },
    {
      ...commonConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,test/acceptance}/**/*.test.{ts,tsx}'],
      testEnvironment: '<rootDir>/test/support/jest/AppEnvironment.js',
      resolver: '<rootDir>/test/support/jest/appResolver.js',
      transform: {
        '\\.(js|mjs|ts|tsx)$': 'babel-jest',
      },
      transformIgnorePatterns: ignoreAllPackagesExcept(APP_ES_MODULES),
      moduleNameMapper: {
        '\\.svg$': '<rootDir>/test/support/jest/SvgFile.tsx',
      },
      setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpApp.ts'],
    },
    {
      ...nodeConfig,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
    },
  ],
};
