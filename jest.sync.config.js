const { projects } = require('./jest.config');

const nodeProject = projects.find((project) => project.displayName === 'node');

module.exports = {
  ...nodeProject,
  displayName: 'sync',
  testTimeout: 180_000,
  testMatch: ['<rootDir>/__tests__/sync-integration/*.integration.ts'],
  globalSetup: '<rootDir>/__tests__/sync-integration/support/start-stack.ts',
  globalTeardown: '<rootDir>/__tests__/sync-integration/support/stop-stack.ts',
};
