const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'prebuild',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/prebuild/*.test.ts'],
  testTimeout,
};
