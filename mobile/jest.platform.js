/** Runs the *.test.tsx files, which are the screens and the real adapters, under one platform's preset. */
module.exports = function createPlatformConfig(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.[jt]sx?$': createTransform(platform),
      '\\.mjs$': createTransform(platform),
    },
    transformIgnorePatterns: [
      '/node_modules/(?!.*(react-native|expo|standard-navigation|gifted-charts|color|uuid))',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setUpNativeMocks.tsx'],
  };
};

function createTransform(platform) {
  return [
    'babel-jest',
    {
      configFile: false,
      presets: ['babel-preset-expo'],
      // The preset leaves import() to Metro.
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'metro', platform },
    },
  ];
}
