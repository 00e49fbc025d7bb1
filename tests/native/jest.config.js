const { join } = require('node:path');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: join(__dirname, '../..'),
  roots: ['<rootDir>/tests/native'],
  cacheDirectory: '<rootDir>/.cache/jest',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/native/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@domain/(.*)$': '<rootDir>/domain/$1' },
  transform: {
    '\\.(mjs|[jt]sx?)$': [
      'babel-jest',
      { presets: ['expo/internal/babel-preset'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  // Many of the app's libraries ship only ES modules. Babel's own parts and a few large ones are left alone.
  transformIgnorePatterns: ['/node_modules/.*babel', '/node_modules/(lodash|react-test-renderer|react|zod)/'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
