import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { placesOf, siteWith, valuesOf, withFakeTimers } from '@testing/protocol';
import { loadImageFiles, REFERENCE_DATA, registersOf } from '@tools/stand-in/image-files';
import * as quirks from '@tools/stand-in/quirks';
import { builtInDefinition } from './catalog';
import { layOut } from './layout';
import { parseModelFile } from './model-file';

withFakeTimers();

function describeWith<Item>(items: Item[], name: string, tests: () => void) {
  if (items.length > 0) return describe(name, tests);
  process.stderr.write(`Skipped: no ${name} in ${REFERENCE_DATA}.\n`);
  test.skip(name, () => {});
}

const images = loadImageFiles();

function insidesOf(image) {
  const registers = registersOf(image);
  const wordAt = (address) => registers.get('holding', address)?.[0];
  const insides = new Set<number>();
  for (const model of image.expected.models) {
    for (const { start, end } of layOut(builtInDefinition(model.id), model, wordAt).slots) {
      // No request can hold a longer point.
      if (end - start <= 50) for (let at = start + 1; at < end; at++) insides.add(at);
    }
  }
  return insides;
}

function startsOf({ expected: { base, models } }) {
  return [base + 2, ...models.map(({ address, length }) => address + length + 2)];
}

const ODDITIES = {
  'by the textbook': () => [],
  'in whole points': (image) => [quirks.wholePoints(insidesOf(image))],
  'in whole points of at most 50': (image) => [
    quirks.wholePoints(insidesOf(image)),
    quirks.shortReads(50),
  ],
  'with silence for bad reads and a slow slot': () => [
    quirks.silentAddress(),
    quirks.shortReads(60, 'silence'),
    quirks.slowSlot(),
  ],
  'one model at a time': (image) => [quirks.oneModelPerRead(startsOf(image))],
  'padded with 0': (image) => [quirks.padsBeyondModel(startsOf(image), 0)],
  'padded with FFFF': (image) => [quirks.padsBeyondModel(startsOf(image), 0xffff)],
  'over a rough link': () => [
    quirks.busyEvery(5),
    quirks.hangUpEvery(7),
    quirks.wrongLength(6),
    quirks.lateReply(),
    quirks.split(-1),
  ],
};

describeWith(images, 'register images', () => {
  describe.each(Object.entries(ODDITIES))('served %s', (_, odditiesOf) => {
    test.each(images)('$name gives its list and values', async (image) => {
      const { base, models } = image.expected;
      const site = siteWith(registersOf(image), odditiesOf(image));
      const found = await site.inspect();
      expect(found).toMatchObject({ kind: 'sunspec', base, partial: null });
      expect(placesOf(found.models)).toEqual(placesOf(models));
      for (const model of models) {
        const values = valuesOf(await site.poller(model)());
        const expected = Object.entries(model.points ?? {});
        expect(expected.filter(([path, value]) => values[path] !== value)).toEqual([]);
        expect(Object.values(values)).not.toContain('(unreadable)');
        expect(builtInDefinition(model.id) === null).toBe(model.points === null);
      }
      expect(site.device.writes).toEqual([]);
    });
  });

  test('Connect takes at least 2.5 times fewer requests than pysunspec2', async () => {
    let [ours, theirs] = [0, 0];
    for (const image of images) {
      const site = siteWith(registersOf(image));
      await site.inspect();
      ours += site.device.requests.length;
      theirs += image.pysunspec2Requests;
    }
    expect(theirs / ours).toBeGreaterThanOrEqual(2.5);
  });

  test.each(images)(
    '$name refreshes each model of up to 125 registers in one request',
    async (image) => {
      const site = siteWith(registersOf(image));
      const { models } = await site.inspect();
      const short = models.filter(({ length }) => length + 2 <= 125);
      site.device.requests.length = 0;
      for (const model of short) await site.poller(model)();
      expect(site.device.requests.map(({ address }) => address)).toEqual(
        short.map(({ address }) => address)
      );
    }
  );
});

const folder = join(REFERENCE_DATA, 'sunspec-models');
const files = existsSync(folder)
  ? readdirSync(folder).filter((name) => /^model_\d+\.json$/.test(name))
  : [];

describeWith(files, 'official model files', () => {
  test.each(files)('%s imports and equals the built-in definition', (name) => {
    const value = builtInDefinition(Number(name.replace(/\D/g, '')));
    expect(parseModelFile(readFileSync(join(folder, name)))).toEqual({ ok: true, value });
  });
});
