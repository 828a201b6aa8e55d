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

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/testkit/setup.js'],
    testMatch: ['<rootDir>/src/**/*.test.{js,jsx}'],
    transformIgnorePatterns: [
      `node_modules/(?!${transformedPackages.join('|')})`,
    ],
  })),
};
