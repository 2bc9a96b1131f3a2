import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { referenceLists } from '@testing/lists';
import { StandInDevice } from '../stand-in/device';
import { RegisterMap } from '../stand-in/registers';
import { inspectOver, jsonOver } from './test-host';

const HOST = '127.0.8.10';
const folder = mkdtempSync(join(tmpdir(), 'inspect-lists-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(content) {
  const path = join(folder, 'meter.csv');
  writeFileSync(path, content);
  return path;
}

async function connect(registers, unit, ...options) {
  const hosts = { [`${HOST}:502`]: new StandInDevice({ [unit]: registers }) };
  const [line] = await jsonOver(hosts, 'connect', HOST, '--unit', String(unit), ...options);
  return line;
}

test('a question is invalid input that names its option, and the option answers it', async () => {
  const file = fileWith('Name,Register,Type,Gain\nMains,0,U16,10');
  const { status, stderr } = await inspectOver({}, 'map', file, '--answer', 'table=input');
  expect(status).toBe(2);
  expect(stderr.join('\n')).toMatch(/^What does the column “Gain”[^]*--answer column-4=divide/);

  const answers = ['--answer', 'table=input', '--answer', 'column-4=divide'];
  const registers = new RegisterMap().set('input', 0, [2310]);
  const { map } = await connect(registers, 1, '--values', '--map', file, ...answers);
  expect(map.points).toEqual({ Mains: '231' });
  const stray = await inspectOver({}, 'map', file, ...answers, '--answer', 'addresses=1');
  expect(stray.stderr).toEqual(['The file leaves no question “addresses” open']);
});

test('a type’s usual marker leads no overview, though the row names none', async () => {
  const file = fileWith(`name,table,address,type,unit,role
Output,input,0,U16,W,power
Heat,input,1,S16,°C,temperature
Phase,input,2,U16,W,l1-watts`);
  const registers = new RegisterMap().set('input', 0, [0xffff, 0x8000, 12]);
  const { overview } = await connect(registers, 1, '--overview', '--map', file);
  expect(overview[0].values).toEqual({ 'l1-watts': '12' });
});

const lists = referenceLists();
if (lists.length === 0) test.skip('register lists (no reference data)', () => {});
else {
  test.each(lists)(
    '$name gives its values, unasked',
    async ({ path, registers, unit, values, skipped }) => {
      const { map } = await connect(registers, unit, '--values', '--map', path);
      const exact = Object.entries(values).map(([name, value]) => [
        name,
        value?.toString() ?? null,
      ]);
      expect(map.points).toEqual(Object.fromEntries(exact));
      const [parsed] = await jsonOver({}, 'map', path);
      expect(parsed.skipped).toEqual(skipped.map((name) => ({ name, reason: expect.any(String) })));
    }
  );
}
