// The screen tests again, with Android's modules and `Platform` in place of iOS's.
const { projects, ...shared } = require('./jest.config');

const app = projects.find(({ displayName }) => displayName === 'app');
const [[pattern, [transformer]]] = Object.entries(app.transform);

module.exports = {
  ...shared,
  ...app,
  displayName: 'android',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/src/screen-tests/*.test.ts'],
  transform: { [pattern]: [transformer, { platform: 'android' }] },
};
