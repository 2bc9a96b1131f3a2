const portable = require('./portable-layers');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@tools/(.*)$': '<rootDir>/tools/$1',
  '^@testing/(.*)$': '<rootDir>/testing/$1',
};
const portableFolders = portable.map((folder) => `<rootDir>/src/${folder}/`);

const onNode = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  moduleNameMapper,
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  transformIgnorePatterns: ['/node_modules/(?!expo/)'],
});

module.exports = {
  testTimeout: 60000,
  // A worker that has run the whole app needs more than the usual half second on a busy machine.
  workerGracefulExitTimeout: 5000,
  projects: [
    onNode(
      'protocol',
      [...portableFolders, '<rootDir>/tools/'].map((folder) => `${folder}**/*.test.ts`)
    ),
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: portableFolders,
      moduleNameMapper,
      // The app ships compiled by the React Compiler, so it is tested that way.
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            caller: {
              name: 'metro',
              bundler: 'jest',
              platform: 'ios',
              supportsReactCompiler: true,
            },
          },
        ],
      },
      resolver: 'react-native-reanimated/jest/resolver',
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify/flash-list|standard-navigation))',
      ],
    },
    // These two need Debian packages; see docs/DEVELOPMENT.md.
    onNode('system', ['<rootDir>/system/**/*.test.ts']),
    onNode('browser', ['<rootDir>/e2e/**/*.test.ts']),
  ],
};
