const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

const NODE_DIRECTORIES = ['api', 'db', 'domain', 'services', 'templates'];
const ACCEPTANCE_TESTS = '<rootDir>/__tests__/acceptance/**/*.test.{ts,tsx}';

const sharedConfig = {
  roots: ['<rootDir>/__tests__'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // qr ships only as an ES module, so Babel must transform it like the React Native packages.
  transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(qr/|'),
  ),
};

function createAppProject(displayName, preset, testMatch) {
  const { watchPlugins, ...projectPreset } = preset;
  return {
    ...projectPreset,
    ...sharedConfig,
    displayName,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    // StatusBar keeps an immediate across tests, and clearing a fake one stalls Node's real queue.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/__tests__/support/empty-module.ts',
      ...preset.moduleNameMapper,
      ...sharedConfig.moduleNameMapper,
    },
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/setup-console.ts',
      '<rootDir>/__tests__/support/setup-stores.ts',
      '<rootDir>/__tests__/support/setup-app.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      // Without NativeWind's preset, which makes every `createElement` call load React Native.
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['babel-preset-expo'],
            plugins: [['inline-import', { extensions: ['.sql'] }]],
          },
        ],
      },
      testMatch: [`<rootDir>/__tests__/{${NODE_DIRECTORIES.join()}}/**/*.test.ts`],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup-console.ts'],
    },
    createAppProject('ios', iosPreset, [
      '<rootDir>/__tests__/**/*.test.{ts,tsx}',
      `!**/__tests__/{${NODE_DIRECTORIES.join()}}/**/*.test.ts`,
    ]),
    createAppProject('android', androidPreset, [ACCEPTANCE_TESTS]),
  ],
};
