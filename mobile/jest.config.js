function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|marked|react-error-boundary)',
    ],
  };
}

module.exports = {
  testTimeout: 90_000,
  // Each test file loads the whole app, and a worker keeps that memory until it is restarted.
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map(createProject),
};
