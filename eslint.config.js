const { builtinModules } = require('node:module');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');
const portable = require('./portable-layers');

const tests = ['**/*.test.{ts,tsx}', 'testing/**', 'system/**', 'e2e/**'];

// Each layer may import only from those after it.
const layers = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores', 'services'],
  ['platform'],
  ['report'],
  ...portable.map((folder) => [folder]),
];

const importRules = layers.flatMap((folders, depth) =>
  folders.map((folder) => {
    const above = layers.slice(0, depth).flat();
    // From a service, ../app is a sibling folder and not the routes.
    const byPath = above.filter((name) => folder !== 'services' || name !== 'app');
    const patterns = [
      { regex: '^(node:|@tools/|@testing/)', message: 'The app ships no Node or tool code.' },
      { regex: `^@/(${above.join('|')})/`, message: 'Imports point down the layers.' },
      { regex: `^(\\.\\./)+(${byPath.join('|')})/`, message: 'Imports point down the layers.' },
    ];
    if (portable.includes(folder)) {
      patterns.push({
        regex: '^(react|expo|@expo/|@react-native|zustand|@/(i18n|theme))',
        message: 'Protocol code runs on the phone, in the browser and on Node.',
      });
    }
    return {
      files: [`src/${folder}/**`],
      ignores: tests,
      rules: { 'no-restricted-imports': ['error', { patterns, paths: builtinModules }] },
    };
  })
);

// Node and the browser have these, so no test would notice that the phone's Hermes does not.
const NOT_IN_HERMES = [
  'MemberExpression[property.name=/^(toSorted|fromAsync|getOrInsert|getOrInsertComputed)$/]',
  'MemberExpression[property.name=/^(to|from|setFrom)(Base64|Hex)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'Identifier[name=/^(Atomics|SharedArrayBuffer|Temporal|WebAssembly)$/]',
].map((selector) => ({ selector, message: 'Hermes lacks this.' }));

module.exports = defineConfig([
  { ignores: ['.expo', '.preview', 'dist', 'android', 'ios', 'coverage', '**/*.generated.ts'] },
  expo,
  prettier,
  // big.js declares a named export that its module does not have.
  { rules: { 'import/no-named-as-default': 'off' } },
  { files: ['*.js', 'tools/**', ...tests], languageOptions: { globals: globals.node } },
  { files: tests, languageOptions: { globals: globals.jest } },
  {
    files: ['{src,tools}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: tests,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...NOT_IN_HERMES],
      'no-restricted-globals': ['error', 'Buffer', 'process', 'fetch', 'XMLHttpRequest'],
    },
  },
  {
    files: ['src/**', 'tools/inspect/**'],
    ignores: [...tests, 'src/services/write/carry-out.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['writeCoil', 'writeRegister', 'writeRegisters'].map((property) => ({
          property,
          allowObjects: ['FUNCTION'],
          message: 'Every write goes through runPlan, which confirms and logs it.',
        })),
      ],
    },
  },
  ...importRules,
]);
