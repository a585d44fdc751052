// These packages ship ES modules, JSX or Flow.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
];

// Their `react-native` export is an ES module, and their Node export needs no transform.
const COMMONJS_MODULES = ['immer', 'react-redux'];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/frontend'],
  testMatch: ['**/*.test.js'],
  setupFilesAfterEnv: [
    '<rootDir>/test/frontend/support/setup.js',
    '<rootDir>/test/frontend/support/file-setup.js',
    '<rootDir>/test/frontend/support/teardown.js',
  ],
  clearMocks: true,
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-.+/commonjs/.+\\.js$',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/frontend/$1',
    // Jest has no XMLHttpRequest, so requests reach the real server through Node's HTTP client.
    '^axios$': require.resolve('axios'),
    ...Object.fromEntries(COMMONJS_MODULES.map((name) => [`^${name}$`, require.resolve(name)])),
  },
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  testTimeout: 120_000,
};
