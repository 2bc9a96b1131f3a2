// Checks what a phone build would hold, as far as that can be seen without compiling it.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { findBundleProblems } from './bundles';
import { findPermissionProblems } from './permissions';

const project = resolve(__dirname, '../..');

async function check(
  title: string,
  findProblems: (project: string, scratch: string) => string[] | Promise<string[]>
): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), 'modbus-inspector-'));
  try {
    const problems = await findProblems(project, scratch);
    console.log(`${problems.length === 0 ? 'ok   ' : 'FAILS'} ${title}`);
    for (const problem of problems) console.log(`      ${problem}`);
    if (problems.length > 0) process.exitCode = 1;
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

async function main(): Promise<void> {
  await check('the native projects ask for local network access only', findPermissionProblems);
  await check('the Android and iOS bundles hold phone code only', findBundleProblems);
}

void main();
