import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './expo';

const PLATFORMS = ['android', 'ios'] as const;
const PHONE_SOCKET = '/src/platform/socket.ts';
const NOT_FOR_PHONES = [/^\/(tools|testing)\//, /^\/src\/.*\.web\.tsx?$/, /\/node_modules\/ws\//];

/** Exports both phone bundles into `output`, and lists what they should not hold. */
export function findBundleProblems(project: string, output: string): string[] {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(project, ['export', ...platformFlags, '--source-maps', '--output-dir', output]);

  const metadata: { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> } =
    JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));

  return PLATFORMS.flatMap((platform) => {
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(join(output, `${metadata.fileMetadata[platform].bundle}.map`), 'utf8')
    );
    // Also proves that the map spells paths the way the patterns expect.
    if (!sources.includes(PHONE_SOCKET)) return [`The ${platform} bundle lacks ${PHONE_SOCKET}`];
    return sources
      .filter((source) => NOT_FOR_PHONES.some((pattern) => pattern.test(source)))
      .map((source) => `The ${platform} bundle holds ${source}`);
  });
}
