// Packages that ship untranspiled code or ES modules.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

export default {
  testTimeout: 120_000,
  // Bounded by PostgreSQL's default of 100 connections: a worker opens up to 20.
  maxWorkers: 4,
  projects: [
    {
      displayName: 'server',
      testEnvironment: 'node',
      roots: ['domain', 'brand', 'server', 'dev', 'test'].map((name) => `<rootDir>/${name}`),
      testMatch: ['**/*.test.ts'],
      extensionsToTreatAsEsm: ['.ts'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'] }] },

      setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/test/support/mockNativeModules.ts',
        '<rootDir>/test/support/seedPropertyTests.ts',
      ],
    },
  ],
};
