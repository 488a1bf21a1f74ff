const UNCOMPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'gifted-charts-core',
  'lucide-react-native',
  'nanoid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/*.test.ts?(x)'],
  resolver: './dev/testing/app/resolver.cjs',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './dev/testing/app/nativeModules.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  testTimeout: 120_000,
  // Each file starts a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: 2,
};
