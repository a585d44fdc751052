// These packages ship only ES modules or untranspiled source for React Native.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/frontend/**/*.test.js'],
  setupFilesAfterEnv: [
    '<rootDir>/test/frontend/support/setup.js',
    '<rootDir>/test/frontend/support/file-setup.js',
  ],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/frontend/$1',
    // Jest has no XMLHttpRequest, so requests reach the real server through Node's HTTP client.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  // RTK Query's 60-second cache expiry timers would keep the process alive.
  forceExit: true,
  testTimeout: 120_000,
};
