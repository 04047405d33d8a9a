/** Packages that publish ES modules, JSX or Flow, which Jest cannot load untransformed. */
const TRANSFORMED_PACKAGES = [
  '@noble',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@scure',
  '@sentry',
  'immer',
  'nativewind',
  'react-error-boundary',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // With an empty cache, the first render of a file also transforms React Native's components.
  testTimeout: 180_000,
};
