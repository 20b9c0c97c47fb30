module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!(@noble|@scure)/)'],
    },
  ],
};
