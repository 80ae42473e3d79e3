module.exports = {
  displayName: 'server',
  testEnvironment: 'node',
  rootDir: '..',
  testMatch: ['<rootDir>/server/**/*.test.ts'],
  transform: { '\\.[jt]s$': '<rootDir>/server/testing/transform.js' },
  transformIgnorePatterns: ['/node_modules/(?!(content-disposition|nanoid)/)'],
  setupFilesAfterEnv: ['<rootDir>/server/testing/setUp.ts'],
};
