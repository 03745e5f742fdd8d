const shared = {
  roots: ['<rootDir>/tests', '<rootDir>/src'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|@?expo|@react-navigation|standard-navigation))',
  ],
};

/** Every test runs under both phone presets, unless its name ends in another platform. */
const phone = (platform, other) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: [`\\.(${other}|node)\\.test\\.`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts', '<rootDir>/tests/support/phone.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    phone('ios', 'android'),
    phone('android', 'ios'),
    {
      ...shared,
      displayName: 'node',
      testMatch: ['**/*.node.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    },
  ],
};
