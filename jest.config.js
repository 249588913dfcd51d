const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/phone/support/native-mocks.ts',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    // These packages ship untranspiled modules for React Native.
    transformIgnorePatterns: [
      '/node_modules/(?!.*(react-native|expo|react-navigation|redux|immer|gifted-charts|react-error-boundary))',
    ],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.ts'],
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
