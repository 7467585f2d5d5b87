const { availableParallelism } = require('node:os');

// These ship untranspiled source or ES modules.
const TRANSPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
];

const moduleNameMapper = {
  // Jest 29 picks the wrong one of chrono-node's export patterns.
  '^chrono-node/en$': require.resolve('chrono-node/en'),
  // Metro takes this source. Jest would take the CommonJS build, whose worklets Babel cannot find.
  '^react-native-gesture-handler/ReanimatedSwipeable$':
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
};

function phoneProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    moduleNameMapper,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.ts'],
  };
}

module.exports = {
  // On two cores the default is a single worker.
  maxWorkers: Math.min(availableParallelism(), 6),
  // The first screen test waits for Babel to compile React Native.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      moduleNameMapper,
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
    },
    phoneProject('ios', [
      '<rootDir>/{src,test}/**/*.test.tsx',
      '<rootDir>/src/services/**/*.test.ts',
    ]),
    phoneProject('android', ['<rootDir>/test/*.test.tsx']),
  ],
};
