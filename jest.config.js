const expoPreset = require('jest-expo/jest-preset');

// Packages that publish ES modules only, which Jest has to transform.
const ESM_PACKAGES = [
  '@formatjs',
  '@sindresorhus',
  '@kayahr',
  'd3-',
  'internmap',
  'ensure-string',
  'uuid',
];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(server|bench|dist|dev/dist)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

function createPhoneProject(platform, testMatch) {
  const platformPreset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/tests/setup/phoneEnvironment.js',
    setupFiles: ['<rootDir>/tests/setup/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup/configureTestingLibrary.ts'],
    transform: {
      '\\.mjs$': platformPreset.transform['\\.[jt]sx?$'],
      '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ESM_PACKAGES].join('|')})`,
      ...expoPreset.transformIgnorePatterns.slice(1),
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 240_000,
  maxWorkers: '75%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
            caller: { name: 'metro', bundler: 'jest', platform: 'web', isServer: true },
          },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    },
    createPhoneProject('ios', ['**/*.test.tsx']),
    createPhoneProject('android', ['<rootDir>/tests/acceptance/**/*.test.tsx']),
  ],
};
