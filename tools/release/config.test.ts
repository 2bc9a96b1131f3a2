import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const PROJECT = join(__dirname, '../..');

function configAt(version: string) {
  jest.resetModules();
  jest.doMock('../../package.json', () => ({ version }));
  return jest.requireActual('../../app.config').default;
}

test('each release has a higher build number, the same on both platforms', () => {
  const configs = ['0.1.1', '0.2.0', '0.2.10', '0.10.0', '1.0.0'].map(configAt);
  const numbers = [1001, 2000, 2010, 10000, 1000000];
  expect(configs.map(({ android }) => android.versionCode)).toEqual(numbers);
  expect(configs.map(({ ios }) => ios.buildNumber)).toEqual(numbers.map(String));
});

test.each(['0.2.0-beta.1', '0.1000.0'])('%s, which would share a number, is refused', (version) => {
  expect(() => configAt(version)).toThrow(version);
});

test('the app targets an Android below API 37, which would need ACCESS_LOCAL_NETWORK', () => {
  const versions = join(PROJECT, 'node_modules/react-native/gradle/libs.versions.toml');
  const [, target] = /^targetSdk = "(\d+)"/m.exec(readFileSync(versions, 'utf8'));
  expect(Number(target)).toBeLessThan(37);
  expect(JSON.stringify(configAt('1.0.0'))).not.toMatch(/targetSdk|ACCESS_LOCAL_NETWORK/);
});

test('Metro’s cache is not reused once the app’s config has changed', () => {
  const { stdout } = spawnSync(process.execPath, ['-p', 'require("./metro.config").cacheVersion'], {
    cwd: PROJECT,
    env: { ...process.env, FEEDBACK_EMAIL: 'feedback@example.com' },
    encoding: 'utf8',
  });
  expect(JSON.parse(stdout)).toMatchObject({
    version: jest.requireActual('../../package.json').version,
    extra: { feedbackRecipient: 'feedback@example.com' },
  });
});
