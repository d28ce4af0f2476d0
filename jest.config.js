// A zone west of UTC, so that a test fails when code confuses the local date with the UTC date.
process.env.TZ = 'America/New_York';

const ignoredPaths = ['/node_modules/', '<rootDir>/server/', '<rootDir>/e2e/'];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  modulePathIgnorePatterns: ['<rootDir>/server/'],
};

function buildPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/*.device.test.ts'],
    testPathIgnorePatterns: ignoredPaths,
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [...ignoredPaths, '\\.(device|server)\\.test\\.ts$'],
    },
    buildPlatformProject('ios'),
    buildPlatformProject('android'),
    { ...nodeProject, displayName: 'contract', testMatch: ['**/*.server.test.ts'] },
  ],
};
