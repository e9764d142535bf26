const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/testing/phone-setup.ts'],
  testMatch: ['**/*.test.tsx'],
});

// *.test.ts runs in plain Node; *.test.tsx runs once as iOS and once as Android.
module.exports = {
  // The first screen test compiles React Native from cold.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      // @fastify/static requires this ES module, which Node can do and Jest can't.
      transformIgnorePatterns: ['/node_modules/(?!content-disposition/)'],
      transform: {
        '\\.ts$|content-disposition.*\\.js$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    phone('ios'),
    phone('android'),
  ],
};
