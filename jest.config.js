const { paths } = require('./tsconfig.json').compilerOptions;

const moduleNameMapper = Object.fromEntries(
  Object.entries(paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

/** Packages that publish only ES modules, Flow or JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
];

const commonOptions = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/(artifacts|dist)/'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeLibraryMocks.ts'],
    testMatch,
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.tsx';

module.exports = {
  // The first screen test of a worker transforms all of React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{src/controller,src/services,src/state,dev,modules,scripts}/**/*.test.ts',
      ],
    },
    createPlatformProject('android', [
      '<rootDir>/src/{features,native,shared,shell}/**/*.test.{ts,tsx}',
      ACCEPTANCE_TESTS,
    ]),
    createPlatformProject('ios', [ACCEPTANCE_TESTS]),
  ],
};
