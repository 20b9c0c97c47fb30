const { availableParallelism } = require('node:os');

// Expo otherwise replaces Node's fetch with its native one, which cannot reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ESM_ONLY_PACKAGES = '@noble|@scure|make-plural|react-native-sse';

const sharedOptions = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/functions/src'],
  // The SDK's CommonJS builds. Auth is the React Native build, which can persist a session.
  moduleNameMapper: {
    '^firebase/(app|functions)$': '<rootDir>/node_modules/@firebase/$1/dist/index.cjs.js',
    '^firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
    '^firebase/firestore/lite$':
      '<rootDir>/node_modules/@firebase/firestore/dist/lite/index.node.cjs.js',
    '^@firebase/util$': '<rootDir>/node_modules/@firebase/util/dist/index.node.cjs.js',
  },
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/setup/disableKeepAlive.ts',
    '<rootDir>/__tests__/support/setup/setUpTests.ts',
  ],
};

module.exports = {
  testTimeout: 180_000,
  // The workers share one backend and often wait for it: one leaves a core idle, many overload it.
  maxWorkers: availableParallelism() > 2 ? 3 : 2,
  // Jest allows a worker 500 ms to exit, and releasing a larger heap can take longer.
  workerIdleMemoryLimit: '500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES}|expo/virtual)/)`],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        ...sharedOptions.setupFilesAfterEnv,
        '<rootDir>/__tests__/support/setup/setUpNativeTests.ts',
      ],
      transformIgnorePatterns: [
        `/node_modules/(?!(${ESM_ONLY_PACKAGES}|@?react-native|@?expo|@react-navigation|standard-navigation))`,
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
