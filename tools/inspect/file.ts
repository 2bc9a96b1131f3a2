import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { t } from '@/i18n';
import type { Result } from '@/utils/result';
import { InvalidInput } from './output';

/** A file that is too large is refused without being read. */
export function parseFile<Value, Problem>(
  file: string,
  checkSize: (size: number) => Result<null, Problem>,
  parse: (bytes: Uint8Array) => Result<Value, Problem>
): Result<Value, Problem> {
  // npm runs scripts in the project's root, wherever the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  try {
    const size = checkSize(statSync(path).size);
    return size.ok ? parse(readFileSync(path)) : size;
  } catch (error) {
    throw new InvalidInput(t.models.unreadable((error as Error).message));
  }
}
