process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@gorhom',
  '@reduxjs',
  '@sbaiahmed1',
  '@sentry',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const nodeProject = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  restoreMocks: true,
};

const phoneProject = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [
        '<rootDir>/test/integration/',
        '<rootDir>/test/native/',
        '<rootDir>/test/services/native/',
      ],
    },
    {
      ...phoneProject,
      displayName: 'app',
      testMatch: ['**/*.test.tsx', '**/services/native/**/*.test.ts'],
    },
    {
      ...phoneProject,
      displayName: 'android',
      testMatch: ['**/test/entry/*.test.tsx'],
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
    },
    {
      ...nodeProject,
      displayName: 'native',
      testMatch: ['<rootDir>/test/native/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'integration',
      testMatch: ['**/integration/**/*.test.ts'],
    },
  ],
};
