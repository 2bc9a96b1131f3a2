import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

/** Runs the project's Expo CLI offline, with the released app's identity. */
export function runExpo(project: string, args: string[]): void {
  const cli = createRequire(join(project, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [cli, ...args], {
    cwd: project,
    env: { ...process.env, APP_VARIANT: '', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
