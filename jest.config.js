const moduleNameMapper = { '^@lib/(.*)$': '<rootDir>/lib/$1', '^@/(.*)$': '<rootDir>/$1' };
const roots = ['app', 'config-plugins', 'desktop', 'dev', 'e2e', 'lib'].map((directory) => `<rootDir>/${directory}`);

// Packages that ship only ES modules or untranspiled source.
const esModulePackages = ['@noble', '@scure', 'nanoevents'];
const reactNativePackages = ['(jest-)?react-native', '@react-native', '@react-navigation', '@?expo', '@legendapp'];

// Looking up a global in Jest's sandbox is slow, and audio and cryptography do it for every sample or word.
const sandboxInjectedGlobals = [
  'Math',
  'Number',
  'BigInt',
  'ArrayBuffer',
  'DataView',
  'Float32Array',
  'Uint8Array',
  'Uint32Array',
];

const nodeProject = {
  testEnvironment: 'node',
  roots,
  moduleNameMapper,
  sandboxInjectedGlobals,
  transformIgnorePatterns: [`/node_modules/(?!${esModulePackages.join('|')})`],
};

module.exports = {
  // With an empty cache, the first test of a file also waits for Babel to compile React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/e2e/', '<rootDir>/lib/platform/phone/'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots,
      moduleNameMapper,
      sandboxInjectedGlobals,
      testMatch: ['**/*.test.tsx', '<rootDir>/lib/platform/phone/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpAppTests.ts'],
      transformIgnorePatterns: [`/node_modules/(?!${[...esModulePackages, ...reactNativePackages].join('|')})`],
    },
    { ...nodeProject, displayName: 'integration', testMatch: ['<rootDir>/e2e/integration/**/*.test.ts'] },
    { ...nodeProject, displayName: 'network', testMatch: ['<rootDir>/e2e/network/**/*.test.ts'] },
    { ...nodeProject, displayName: 'plugins', testMatch: ['<rootDir>/e2e/plugins/**/*.test.ts'] },
    { ...nodeProject, displayName: 'daw', testMatch: ['<rootDir>/e2e/daw/**/*.test.ts'] },
  ],
};
