const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/checkWorklets.js', '<rootDir>/test/support/setUpJest.js'],
    // uuid and three ship only as ES modules.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(uuid|three|')),
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/test/{unit,acceptance}/**/*.test.js']),
    createProject('android', ['**/test/acceptance/**/*.test.js']),
  ],
};
