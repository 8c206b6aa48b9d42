const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Directories of `__tests__` that need no React Native environment. */
const NODE_TEST_DIRECTORIES = ['engine', 'dev', 'i18n', 'utils', 'config'];

module.exports = {
  // With an empty cache, the first render also transforms much of React Native.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map(
        (directory) => `<rootDir>/__tests__/${directory}/**/*.test.ts`,
      ),
      moduleNameMapper: sourceAlias,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [...NODE_TEST_DIRECTORIES, 'recordings'].map(
        (directory) => `<rootDir>/__tests__/${directory}/`,
      ),
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
      moduleNameMapper: {
        ...sourceAlias,
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
    },
  ],
};
