// The acceptance checks, and the screen tests that meet a difference between platforms, as Android.
const { projects, ...shared } = require('./jest.config');

const app = projects.find(({ displayName }) => displayName === 'screen');
const [[pattern, [transformer]]] = Object.entries(app.transform);

module.exports = {
  ...shared,
  ...app,
  displayName: 'android',
  preset: 'jest-expo/android',
  testMatch: [
    '<rootDir>/src/screen-tests/{acceptance,phone-state,power-limit,settings,share,system,writes}.test.ts',
  ],
  transform: { [pattern]: [transformer, { platform: 'android' }] },
};
