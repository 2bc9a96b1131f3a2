import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { siteWith, valuesOf, withFakeTimers } from '@testing/protocol';
import { REFERENCE_DATA, registersOf } from '@tools/stand-in/image-files';
import { SunSpecImage } from '@tools/stand-in/sunspec-image';
import { builtInDefinition } from './catalog';
import { fitOf, forcedCopyOf } from './fit';

withFakeTimers();

test.each([
  [1, 66, 'exact'],
  [1, 65, 'exact'],
  [1, 64, 'shorter'],
  [103, 50, 'exact'],
  [103, 52, 'longer'],
  [204, 81, 'shorter'],
  [160, 8 + 20 * 3, 'exact'],
  [160, 8 + 20 * 3 + 1, 'longer'],
  [64111, 26, 'longer'],
  [64111, 27, 'other-layout'],
  [64112, 64, 'exact'],
  [64112, 88, 'other-layout'],
  [801, 22, 'other-layout'],
  [802, 20, 'other-layout'],
  [802, 62, 'exact'],
  [803, 32, 'other-layout'],
  [803, 26 + 32 * 2, 'exact'],
])('model %i at length %i is %s', (id, length, fit) => {
  expect(fitOf(builtInDefinition(id), { id, length })).toBe(fit);
});

test('a length is held against the counts once they are known', () => {
  const fitWith = (ports) =>
    fitOf(builtInDefinition(714), { id: 714, length: 18 + 25 * 2 }, () => ports);
  expect([1, 2, 3].map(fitWith)).toEqual(['longer', 'exact', 'shorter']);
});

test('an imported definition is applied whatever the length', () => {
  expect(fitOf({ ...builtInDefinition(64112) }, { id: 64112, length: 88 })).toBe('longer');
});

test('other-layout: the words stay raw, unless a read-only copy is forced on them', async () => {
  const image = new SunSpecImage([{ id: 64112, length: 88, values: { Port: 3 } }]);
  const [model] = image.models;
  const site = siteWith(image);
  expect(Object.keys(await site.values(model)).filter((path) => path[0] !== '@')).toEqual([]);
  const forced = await site.poller(model, forcedCopyOf(builtInDefinition(64112)))();
  expect(valuesOf(forced).Port).toBe('3');
  expect(forced.filter(({ slot }) => slot.isWritable)).toEqual([]);
});

const folder = join(REFERENCE_DATA, 'misfits');
if (!existsSync(folder)) process.stderr.write(`Skipped: no misfits in ${REFERENCE_DATA}.\n`);

(existsSync(folder) ? test : test.skip).each([
  ['outback-64112-longer', [64112], { 64111: { BattV: '50.7' } }],
  ['storage-models-of-2015', [801, 802, 803], { 103: { W: '2150' }, 203: { W: '-800' } }],
])('other-layout: in %s only %j are raw', async (name, rawIds, expected) => {
  const site = siteWith(
    registersOf(JSON.parse(readFileSync(join(folder, `${name}.json`), 'utf8')))
  );
  const values = {};
  for (const model of (await site.inspect()).models) values[model.id] = await site.values(model);
  const isRaw = (id) => Object.keys(values[id]).every((path) => path[0] === '@');
  expect(Object.keys(values).map(Number).filter(builtInDefinition).filter(isRaw)).toEqual(rawIds);
  expect(values).toMatchObject(expected);
});
