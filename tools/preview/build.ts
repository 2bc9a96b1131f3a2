import { join } from 'node:path';
import { runExpo } from '../release/expo';

export const PROJECT = join(__dirname, '../..');
export const BUILD_FOLDER = join(PROJECT, '.preview');

/** An export, since `expo start` downloads tools and announces itself on the LAN. */
export function buildPreview(folder: string): void {
  runExpo(PROJECT, ['export', '--platform', 'web', '--output-dir', folder]);
}
