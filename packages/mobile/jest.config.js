// Two projects, because loading React Native costs seconds for each test file:
// *.test.ts runs plain logic, and *.test.tsx gets the React Native preset.

const { availableParallelism } = require('node:os');

const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native[^/]*|@react-navigation|@gorhom|@shopify|@reduxjs|@notifee|@sayem314|react-redux|react-freeze|immer|nanoevents|lucide-react-native)/)',
];

module.exports = {
  testTimeout: 60000,
  // The default leaves a core unused, which halves the speed on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: ['node_modules/(?!nanoevents/)'],
    },
    {
      displayName: 'react-native',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: '<rootDir>/test/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns,
    },
  ],
};
