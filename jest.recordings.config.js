const { projects, testTimeout } = require('./jest.config');

module.exports = {
  testTimeout,
  testMatch: ['<rootDir>/__tests__/recordings/*.test.ts'],
  moduleNameMapper: projects[0].moduleNameMapper,
};
