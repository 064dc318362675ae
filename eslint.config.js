const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const otherEntryPoints = {
  regex: '(^@/|\\.\\./)(dev|desktop|e2e)/',
  message: 'The phone app must build without dev/, desktop/ and e2e/.',
};
const screens = { regex: '(^@/|\\.\\./)app/', message: 'lib/ must not import screens.' };
const userInterface = {
  regex:
    '^(react|expo|@react-n|@expo|zustand$)|(^@lib/|\\.\\./)(stores|components|hooks|providers|sheets|platform/phone)',
  message: 'Code below the stores also runs in Node, so it imports neither React nor a native module.',
};
const sessionRoles = {
  regex: '(^@lib/|\\.\\./)(player|host)/',
  message: 'player/ and host/ import this layer, not the reverse.',
};

function restrictImports(files, patterns) {
  return { files, ignores: testFiles, rules: { 'no-restricted-imports': ['error', { patterns }] } };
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
  restrictImports(['index.ts', 'app/**'], [otherEntryPoints]),
  restrictImports(['lib/**'], [otherEntryPoints, screens]),
  restrictImports(['lib/{player,host}/**'], [otherEntryPoints, screens, userInterface]),
  restrictImports(
    ['lib/{network,audio,midi,synth,parameters,storage,util}/**', 'lib/platform/*.ts'],
    [otherEntryPoints, screens, userInterface, sessionRoles],
  ),
]);
