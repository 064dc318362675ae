const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/**
 * The directories of lib/, from the top layer down. A directory imports only from its own layer and those below it.
 * Code that `runsInNode` also imports neither React nor a native module.
 */
const LAYERS = [
  { directories: ['components', 'sheets', 'flows', 'hooks', 'providers', 'navigation'] },
  { directories: ['stores', 'feedback'] },
  { directories: ['theme', 'types'] },
  { directories: ['player', 'host', 'picker'], runsInNode: true },
  { directories: ['network', 'audio', 'midi', 'synth'], runsInNode: true },
  { directories: ['parameters', 'storage', 'text'], runsInNode: true },
  { directories: ['platform', 'api', 'constants', 'util'], runsInNode: true },
];

const layeredDirectories = LAYERS.flatMap(({ directories }) => directories);
for (const entry of readdirSync(join(__dirname, 'lib'), { withFileTypes: true })) {
  if (entry.isDirectory() && !layeredDirectories.includes(entry.name)) {
    throw new Error(`lib/${entry.name} has no layer: add it to LAYERS in eslint.config.js`);
  }
}

const devTools = { regex: '(^@/|\\./)(dev|e2e)(/|$)', message: 'Product code must build without dev/ and e2e/.' };
const desktop = { regex: '(^@/|\\./)desktop(/|$)', message: 'The phone app must build without desktop/.' };
const screens = { regex: '(^@/|\\./)app(/|$)', message: 'lib/ must not import screens.' };
const phoneAdapters = {
  regex: '(platform|^\\.)/phone(/|$)',
  message: 'Only index.ts imports a phone adapter. Use its interface in lib/platform/.',
};
const devicePackages = {
  group: [
    ...['node:*', 'expo', 'expo-*', '@react-native-*/*'],
    ...['audio-api', 'ble-plx', 'quick-*', 'tcp-socket', 'zeroconf'].map((name) => `react-native-${name}`),
    ...['font', 'image', 'linear-gradient', 'splash-screen', 'status-bar', 'system-ui'].map((name) => `!expo-${name}`),
  ],
  message: 'Only an adapter imports a device capability. Use its interface in lib/platform/.',
};
const dynamicImports = { selector: 'ImportExpression', message: 'A dynamic import bypasses the import rules.' };
const unportablePackages = {
  regex: '^(?!\\.|@lib/|@noble/|@scure/|date-fns/|(axios|nanoevents|zod|zustand/vanilla)$)',
  message: 'Code below the stores runs on a phone and in Node, so it imports only the packages that work in both.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }], 'no-restricted-syntax': ['error', dynamicImports] },
  };
}

/** Among the layers that run in Node, a type may come from a higher one, as StereoSamples does in AudioOutput. */
function listHigherLayerPatterns(directory) {
  const layerIndex = LAYERS.findIndex(({ directories }) => directories.includes(directory));
  return LAYERS.slice(0, layerIndex).map(({ directories, runsInNode = false }) => ({
    regex: `(^@/?lib/|\\.\\./(lib/)?)(${directories.join('|')})(/|$)`,
    message: 'Imports point from a higher layer to a lower one. See LAYERS in eslint.config.js.',
    allowTypeImports: runsInNode,
  }));
}

function restrictLayerImports(layer) {
  const patterns = [devTools, desktop, screens, phoneAdapters, ...listHigherLayerPatterns(layer.directories[0])];
  return restrictImports(
    layer.directories.map((directory) => `lib/${directory}/**`),
    [...patterns, layer.runsInNode ? unportablePackages : devicePackages],
  );
}

module.exports = defineConfig([
  { ignores: ['lib/api/', 'desktop/api/', 'build/', 'dist/', 'android/', 'ios/', 'server/', '**/.expo/'] },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc reports the same errors without parsing every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts'], [devTools, desktop]),
  restrictImports(['app/**'], [devTools, desktop, phoneAdapters, devicePackages]),
  restrictImports(['desktop/**'], [devTools, phoneAdapters]),
  ...LAYERS.map(restrictLayerImports),
  // An adapter uses native modules, and shares the code of audio/ and midi/ with the other platforms' adapters.
  restrictImports(['lib/platform/phone/**'], [devTools, desktop, screens, ...listHigherLayerPatterns('audio')]),
]);
