const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
  '@shopify/flash-list',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch,
    // jest-expo's own transform, with the React Compiler on as it is in the app.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/.cache/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first route test transforms the whole app, which takes about a minute on a cold cache.
  testTimeout: 180_000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.ts?(x)']),
    // Only screens and adapters depend on the platform.
    createProject('android', ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/services/**/*.test.ts']),
  ],
};
