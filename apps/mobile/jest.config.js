const ESM_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // Gives Reanimated and Worklets their JavaScript implementations.
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/src/**/__tests__/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/../../test/app/jest-setup.js'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  maxWorkers: '100%',
  testTimeout: 120_000,
};
