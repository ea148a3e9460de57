const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
  transformIgnorePatterns: ['/node_modules/(?!@?react-native|@?expo|@react-navigation|@shopify/flash-list)'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
