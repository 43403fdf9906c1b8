// Packages published as ES modules or Flow, which Jest has to transform.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/domain'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupNativeModules.js',
      '<rootDir>/test/support/setupConsole.js',
    ],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also pays for transforming the modules that it loads.
  testTimeout: 120_000,
};
