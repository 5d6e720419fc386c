const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'integration',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
  testTimeout: 180_000,
  slowTestThreshold: 120,
  verbose: true,
};
