const esModules =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|immer|@reduxjs|react-redux|nanoid|toastify-react-native';
const transformIgnorePatterns = [`/node_modules/(?!(${esModules}))`];

module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      transformIgnorePatterns,
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      transformIgnorePatterns,
    })),
    '<rootDir>/server',
  ],
};
