// Jest loads the app anew for each test file, which took as long as the file's tests. So `npm test`
// runs the screen tests in a few batches, each on one load.
import '../app';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const SCREEN_TESTS = join(__dirname, '../../src/screen-tests');

const testsIn = (folder: string) => readdirSync(folder).filter((name) => name.endsWith('.test.ts'));

export function describeBatch(number: number): void {
  const batchCount = testsIn(__dirname).length;
  for (const [index, name] of testsIn(SCREEN_TESTS).sort().entries()) {
    if (index % batchCount === number - 1)
      describe(name, () => void jest.requireActual(join(SCREEN_TESTS, name)));
  }
}
