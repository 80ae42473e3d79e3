module.exports = {
  displayName: 'server',
  testEnvironment: 'node',
  rootDir: '..',
  testMatch: ['<rootDir>/server/**/*.test.ts'],
};
