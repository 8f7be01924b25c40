const shared = {
  testEnvironment: '<rootDir>/tests/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/native-modules.js'],
  testMatch: ['<rootDir>/tests/*.test.{ts,tsx}'],
  // These come only as ES modules, or as untransformed React Native code.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@formatjs|nanoid|uqr|standard-navigation|echarts|zrender|@wuba))',
  ],
};

module.exports = {
  testTimeout: 90_000,
  projects: ['ios', 'android'].map((platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
  })),
};
