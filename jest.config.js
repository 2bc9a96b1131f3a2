const portable = require('./portable-layers');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@tools/(.*)$': '<rootDir>/tools/$1',
  '^@testing/(.*)$': '<rootDir>/testing/$1',
};
const transform = { '\\.[jt]sx?$': ['<rootDir>/testing/transformer.js', { platform: 'ios' }] };
// Each look-up of a global leaves Jest's sandbox, which is slow. Fake timers replace none of these.
const sandboxInjectedGlobals =
  'Array BigInt Boolean Error JSON Map Math Number Object Set String Symbol Uint8Array'.split(' ');
const ES_MODULES_ONLY = 'ensure-string|@exodus/bytes';
const portableFolders = portable.map((folder) => `<rootDir>/src/${folder}/`);
const screenTests = '<rootDir>/src/screen-tests/';

const onNode = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  moduleNameMapper,
  transform,
  sandboxInjectedGlobals,
  transformIgnorePatterns: [`/node_modules/(?!expo/|${ES_MODULES_ONLY})`],
});

const onPhone = (displayName, testMatch, testPathIgnorePatterns = []) => ({
  displayName,
  preset: 'jest-expo',
  testMatch,
  testPathIgnorePatterns,
  moduleNameMapper,
  transform,
  sandboxInjectedGlobals,
  transformIgnorePatterns: [
    `/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify/flash-list|standard-navigation|${ES_MODULES_ONLY}))`,
  ],
});

module.exports = {
  testTimeout: 60000,
  // Jest would leave a core to its own process, which only waits.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/testing/sequencer.js',
  // A worker that has run the whole app needs more than the usual half second on a busy machine.
  workerGracefulExitTimeout: 5000,
  projects: [
    onNode(
      'protocol',
      [...portableFolders, '<rootDir>/tools/'].map((folder) => `${folder}**/*.test.ts`)
    ),
    onPhone(
      'app',
      ['<rootDir>/{src,testing}/**/*.test.{ts,tsx}'],
      [...portableFolders, screenTests]
    ),
    // For one file at a time. `app` has the same tests, through testing/batches.
    onPhone('screen', [`${screenTests}*.test.ts`]),
    // These two need Debian packages; see docs/DEVELOPMENT.md.
    onNode('system', ['<rootDir>/system/**/*.test.ts']),
    onNode('browser', ['<rootDir>/e2e/**/*.test.ts']),
  ],
};
