import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_MODEL_FILE_BYTES } from '@/sunspec/model-file';
import { inspectOver, jsonOver } from './test-host';

const folder = mkdtempSync(join(tmpdir(), 'inspect-model-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(content) {
  const path = join(folder, 'model.json');
  writeFileSync(path, content);
  return path;
}

const modelWith = (points, groups = []) =>
  JSON.stringify({ id: 64900, group: { name: 'heater', points, groups } }, null, 2);
const HEATER = modelWith(
  [
    { name: 'Tmp', type: 'int16', sf: 'Tmp_SF', units: '°C', access: 'RW' },
    { name: 'Tmp_SF', type: 'sunssf' },
  ],
  [{ name: 'zone', count: 2, points: [{ name: 'Tag', type: 'string', size: 8 }] }]
);

it.each([
  ['a plain file', HEATER],
  ['a file saved on Windows', `\ufeff${HEATER.replaceAll('\n', '\r\n')}`],
])('prints the definition of %s as parsed', async (_, content) => {
  expect(await jsonOver({}, 'model', fileWith(content))).toMatchObject([
    {
      id: 64900,
      name: 'heater',
      points: [
        { name: 'Tmp', type: 'int16', size: 1, sf: 'Tmp_SF', units: '°C', access: 'RW' },
        { name: 'Tmp_SF', type: 'sunssf', size: 1, access: 'R' },
      ],
      groups: [{ name: 'zone', count: 2, points: [{ name: 'Tag', size: 8 }] }],
    },
  ]);
});

it('prints for people without --json', async () => {
  expect((await inspectOver({}, 'model', fileWith(HEATER))).stdout).toEqual([
    '64900  heater',
    '  Tmp  int16[1]  RW  sf Tmp_SF  °C',
    '  Tmp_SF  sunssf[1]  R',
    '  zone × 2',
    '    Tag  string[8]  R',
  ]);
});

it.each([
  ['no id', '{"group": {}}', /^Missing model id$/],
  ['broken JSON', '{\n"id":\nNaN\n}', /not valid JSON/],
  ['an unknown type', modelWith([{ name: 'W', type: 'int17' }]), /"int17".*points\[0\] \(W\)/],
  ['a stray scale factor', modelWith([{ name: 'W', type: 'int16', sf: 'W_SF' }]), /"W_SF"/],
  ['too many bytes', ' '.repeat(MAX_MODEL_FILE_BYTES + 1), /too large/],
])('rejects a file with %s in one line', async (_, content, message) => {
  expect(await inspectOver({}, 'model', fileWith(content), '--json')).toEqual({
    status: 2,
    stdout: [],
    stderr: [expect.stringMatching(message)],
  });
});

it.each([
  ['a missing file', join(folder, 'absent.json')],
  ['a folder', folder],
])('rejects %s', async (_, path) => {
  expect(await inspectOver({}, 'model', path)).toEqual({
    status: 2,
    stdout: [],
    stderr: [expect.stringContaining('could not be read')],
  });
});
