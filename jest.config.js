// A fixed zone that is neither UTC nor the test office's, so that code which confuses them fails.
process.env.TZ = 'Asia/Makassar';

const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

// A global lookup is slow in Jest's sandbox, and rendering reads these for every element.
const sandboxInjectedGlobals = ['__DEV__', 'Array', 'Math', 'Object', 'String'];

module.exports = {
  // The default reserves a core, which leaves a single worker on two cores.
  maxWorkers: '100%',
  // With an empty cache, the first test of a file also transforms the modules that it loads.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    globals: { __DEV__: true },
    sandboxInjectedGlobals,
    setupFilesAfterEnv: ['<rootDir>/testkit/setup.js'],
    testMatch: ['<rootDir>/src/**/*.test.{js,jsx}'],
    transformIgnorePatterns: [
      `node_modules/(?!${transformedPackages.join('|')})`,
    ],
  })),
};
