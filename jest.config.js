// A zone west of UTC, so that a test fails when code confuses the local date with the UTC date.
process.env.TZ = 'America/New_York';

const ignoredPaths = ['/node_modules/', '<rootDir>/server/', '<rootDir>/e2e/'];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  modulePathIgnorePatterns: ['<rootDir>/server/'],
};

function buildPlatformProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/*.device.test.ts'],
    testPathIgnorePatterns: [...ignoredPaths, `\\.${otherPlatform}\\.test\\.tsx$`],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    // Metro follows this package's `react-native` field. Jest would load the compiled `main`,
    // in which Babel does not recognize the worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeModules.ts',
      '<rootDir>/test/setup/failOnConsole.ts',
    ],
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
    buildPlatformProject('ios', 'android'),
    buildPlatformProject('android', 'ios'),
    { ...nodeProject, displayName: 'contract', testMatch: ['**/*.server.test.ts'] },
  ],
};
