// Packages that ship only as ES modules or as uncompiled React Native source.
const compiled = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@scure',
  '@exodus',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  transformIgnorePatterns: [`node_modules/(?!(${compiled.join('|')})/)`],
  testTimeout: 120_000,
};
