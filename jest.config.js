const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'lucide-react-native',
  '@sentry',
  'standard-navigation',
];

function project(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>'],
    modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android|\\.toolchain|\\.data)/'],
    testMatch: ['src', 'test'].map(folder => `<rootDir>/${folder}/**/${testMatch}`),
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {'^#contract/(.*)$': '<rootDir>/contract/$1.ts'},
    transform: {
      '^.+\\.(m?js|jsx|ts|tsx)$': [
        'babel-jest',
        {caller: {name: 'metro', bundler: 'metro', platform}},
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/hermes.ts',
      '<rootDir>/test/support/nativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/quiet.ts', '<rootDir>/test/support/eachTest.ts'],
  };
}

export default {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // Every test runs as iOS; those named `*.platforms.test` also run as Android.
  projects: [project('ios', '*.test.ts?(x)'), project('android', '*.platforms.test.ts?(x)')],
};
