import { ReadLimit } from '@/points/read-limit';
import { inverter, placesOf, range, siteWith, withFakeTimers } from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { walkModels } from './walk';

withFakeTimers();

const hybrid = (options = {}) =>
  new SunSpecImage(
    [
      commonModel(),
      ...[103, 120, 121].map((id) => ({ id })),
      { id: 64999, words: [1, 2, 3] },
      { id: 701 },
      { id: 123 },
    ],
    options
  );
const startsOf = (image) => [...image.models.map(({ address }) => address), image.end];
const ACME = { manufacturer: 'Acme', modelName: 'S5', serial: 'A1001', firmware: '1.2' };

async function expectWholeList(image, ...oddities) {
  const site = siteWith(image, oddities);
  const found = await site.inspect();
  expect(found).toMatchObject({ kind: 'sunspec', partial: null, identity: ACME });
  expect(placesOf(found.models)).toEqual(placesOf(image.models));
  return site;
}

test.each([40000, 0, 50000])('lists the models at base %i', async (base) => {
  expect(await siteWith(inverter({}, { base })).inspect()).toMatchObject({
    base,
    models: [
      { id: 1, address: base + 2, length: 66 },
      { id: 103, address: base + 70, length: 50 },
    ],
  });
});

describe('reading ahead', () => {
  test('covers several headers with one request', async () => {
    const small = range(40).map(() => ({ id: 64999, words: [0] }));
    const image = new SunSpecImage([commonModel(), ...small, { id: 701 }]);
    const { device } = await expectWholeList(image);
    expect(device.requests.length).toBeLessThanOrEqual(5);
  });

  test.each([2, 3, 'silence'])('past the map, refused by %s, teaches no limit', async (refusal) => {
    const image = hybrid();
    const isPastEnd = ({ request }) => request.address + request.count > image.end + 2;
    const { tally, limit } = await expectWholeList(image, quirks.refuseWhen(isPastEnd, refusal));
    expect([tally.refusals, limit.maxCount]).toEqual([1, 125]);
  });

  test.each([2, 3, 'silence'])(
    'short-reads: %s across two models costs one request',
    async (refusal) => {
      const image = hybrid();
      const { tally } = await expectWholeList(
        image,
        quirks.oneModelPerRead(startsOf(image), refusal)
      );
      expect(tally.refusals).toBe(1);
    }
  );

  test('whole-points: a read-ahead that ends inside a point costs one request', async () => {
    const image = hybrid();
    expect((await expectWholeList(image, quirks.wholePoints(image.insides()))).tally.refusals).toBe(
      1
    );
  });

  test.each([0, 0xffff])('is not misled by a device that pads with %i', async (word) => {
    const image = hybrid();
    await expectWholeList(image, quirks.padsBeyondModel(startsOf(image), word));
  });

  test('survives a device that hangs up on it, or cuts it short', async () => {
    const isLong = ({ request }) => request.count > 100;
    await expectWholeList(hybrid(), quirks.hangUpWhen(isLong));
    await expectWholeList(hybrid(), {
      answer: (exchange, next) =>
        isLong(exchange) ? quirks.wrongCount(-25).answer(exchange, next) : next(),
    });
  });
});

describe.each([2, 3, 'silence'])('with refusal by %s', (refusal) => {
  test.each([50, 16, 10, 2])(
    'short-reads: list and identity come in reads of %i',
    async (count) => {
      await expectWholeList(hybrid(), quirks.shortReads(count, refusal));
    }
  );

  test.each([
    [1, 'Opt'],
    [1, 'DA'],
    [103, 'W'],
  ])('hole: one in model %i at %s leaves later models listed', async (id, path) => {
    const image = hybrid();
    await expectWholeList(image, quirks.hole(image.slot(id, path).start, refusal));
  });
});

describe.each([
  ['an exception', []],
  ['silence', [quirks.silentAddress()]],
  ['silence and a slow slot', [quirks.silentAddress(), quirks.slowSlot()]],
])('odd-end, with %s beyond the map', (_, oddities) => {
  test.each([[[0]], [[0xffff]], [[0, 0]], [[0xffff, 0xffff]]])(
    '%j ends the list',
    async (endMarker) => {
      await expectWholeList(hybrid({ endMarker }), ...oddities);
    }
  );

  test('no marker leaves every model listed, flagged as partial', async () => {
    const image = hybrid({ endMarker: [] });
    const found = await siteWith(image, oddities).inspect();
    expect(found).toMatchObject({ partial: { kind: 'read-failed' }, identity: ACME });
    expect(placesOf(found.models)).toEqual(placesOf(image.models));
  });
});

test.each([2, 3, 4])('busy: at one request in %i, the list is still whole', async (nth) => {
  await expectWholeList(hybrid(), quirks.busyEvery(nth));
});

test('busy: a device that stays busy gives a partial list, not a short one', async () => {
  const busy = quirks.refuseWhen(({ device }) => device.requests.length > 2, 6);
  expect(await siteWith(hybrid(), [busy]).inspect()).toMatchObject({
    partial: { kind: 'read-failed', fault: { kind: 'exception', code: 6 } },
  });
});

test('a device that falls silent is not searched for holes, nor given a blank identity', async () => {
  const image = new SunSpecImage([{ id: 64999, words: range(100) }, commonModel()]);
  const silent = quirks.refuseWhen(({ device }) => device.requests.length > 2, 'silence');
  const site = siteWith(image, [silent]);
  expect(await site.inspect()).toMatchObject({
    partial: { fault: { kind: 'timeout' } },
    identity: null,
  });
  expect(site.tally.refusals).toBeLessThanOrEqual(3);
});

test('common-65: the stated length is trusted, whatever the pad holds', async () => {
  await expectWholeList(new SunSpecImage([{ ...commonModel(), length: 65 }, { id: 103 }]));
  for (const pad of [0, 0x8000, 0xffff])
    await expectWholeList(inverter().set('holding', 40069, [pad]));
});

test('wrong-model-length: a length that leads past 65535 never wraps', async () => {
  const image = inverter().set('holding', 40071, [0xfff0]);
  const site = siteWith(image);
  expect(await site.inspect()).toMatchObject({
    models: [{ id: 1 }, { id: 103, length: 0xfff0 }],
    partial: { kind: 'past-end' },
  });
  expect(site.device.requests.filter(({ address }) => address < 40000)).toEqual([]);
});

test('repeats: each Common model has its own title, and the first names the device', async () => {
  const meter = (Md) => [commonModel({ Mn: 'Watt', Md, SN: Md }), { id: 203 }];
  const image = new SunSpecImage([commonModel(), { id: 103 }, ...meter('M1'), ...meter('M2')]);
  const { models } = await (await expectWholeList(image)).inspect();
  expect(models.flatMap(({ title }) => title ?? [])).toEqual(['Acme S5', 'Watt M1', 'Watt M2']);
});

test.each([
  [200, null],
  [201, { kind: 'too-many' }],
])('of %i models, 200 are listed', async (count, partial) => {
  const image = new SunSpecImage(range(count).map(() => ({ id: 64999, words: [] })));
  const found = await siteWith(image).inspect();
  expect([found.models.length, found.partial]).toEqual([200, partial]);
});

test('waking-up: a header of zeros ends the list only while the marker stands', async () => {
  const image = inverter();
  const walk = (zeroReplies: number) => {
    const read = async (address, count) =>
      zeroReplies-- > 0 ? Array(count).fill(0) : range(count, address).map(wordAt);
    return walkModels(read, 40000, { limit: new ReadLimit() });
  };
  const wordAt = (address) => image.get('holding', address)?.[0] ?? 0;
  const whole = await walk(1);
  expect([whole.models.length, whole.identity.serial, whole.endsInZeros]).toEqual([
    2,
    'A1001',
    undefined,
  ]);
  expect(await walk(2)).toMatchObject({ identity: null, partial: { kind: 'unsettled' } });
});
