// A zone far from UTC, so that confusing UTC with local time fails a test on every machine.
process.env.TZ = 'America/Los_Angeles';

// Name prefixes of the packages that publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = ['react-native', '@react-native', '@react-navigation', 'uuid'];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '\\.svg$': '<rootDir>/test/SvgMock.tsx' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // The first test of a file includes the transformation of React Native's lazily loaded modules.
  testTimeout: 60_000,
};
