import { inverter, pass, range, siteWith, valuesOf, withFakeTimers } from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { readWith } from '@testing/points';
import { builtInDefinition } from './catalog';
import { ModelMoved } from './header';
import { modelSource } from './model-source';
import { RETEST_AFTER_MS } from '@/points/read-limit';

withFakeTimers();

const imageOf = (spec) => new SunSpecImage([spec, commonModel()]);
const DER = {
  id: 701,
  values: { W: 1234, W_SF: -1, TotWhInj: 2n ** 63n + 1n, TotWh_SF: 0, MnAlrmInfo: 'ok' },
};
const CURVES = {
  id: 705,
  values: { NPt: 10, NCrv: 6, V_SF: -1, 'Crv[0].Pt[0].V': 920, 'Crv[5].Pt[9].V': 1080 },
};
const PORTS = {
  id: 714,
  values: { NPrt: 7, DCWH_SF: 1, 'Prt[6].DCWhInj': 5, 'Prt[6].IDStr': 'g' },
};
const MPPT = { id: 160, length: 8 + 20 * 12, values: { DCW_SF: -2, 'module[11].DCW': 60000 } };
const UNKNOWN = { id: 64999, words: range(300, 1) };

const plainValues = (image) => siteWith(image).values(image.models[0]);
const unreadable = (values) =>
  Object.keys(values).filter((path) => values[path] === '(unreadable)');

/** The first read may search. The second gives the same, and is refused one retest at most. */
async function valuesUnder(image, ...oddities) {
  const site = siteWith(image, oddities);
  const poll = site.poller(image.models[0]);
  const values = valuesOf(await poll());
  site.tally.refusals = 0;
  expect(valuesOf(await poll())).toEqual(values);
  expect(site.tally.refusals).toBeLessThanOrEqual(1);
  return values;
}

describe('layout', () => {
  test.each([
    [
      { id: 103, values: { W: 1234, W_SF: -1 } },
      { W: '123.4', A: null },
    ],
    [DER, { W: '123.4', TotWhInj: '9223372036854775809', MnAlrmInfo: 'ok' }],
    [CURVES, { 'Crv[0].Pt[0].V': '92', 'Crv[5].Pt[9].V': '108' }],
    [MPPT, { 'module[11].DCW': '600', 'module[0].ID': null }],
    [{ id: 303, length: 2, values: { 'temp[1].TmpBOM': -55 } }, { 'temp[1].TmpBOM': '-5.5' }],
  ])('%#: points get their paths and scaled values', async (spec, expected) => {
    expect(await plainValues(imageOf(spec))).toMatchObject(expected);
  });

  test('a scale factor inside a group belongs to its own instance', async () => {
    const image = imageOf({ id: 63002, words: [1, 5, 5, 0xffff, 2, 5, 5, 0xfffe] });
    expect(await plainValues(image)).toMatchObject({
      'repeating[0].int16_1': '50',
      'repeating[0].int16_2': '0.5',
      'repeating[1].int16_1': '500',
      'repeating[1].int16_2': '0.05',
    });
  });

  test('repeats follow the length and not N, and a part of one stays raw', async () => {
    const values = await plainValues(
      imageOf({ id: 160, length: 8 + 20 * 2 + 3, values: { N: 8 } })
    );
    expect(Object.keys(values).filter((path) => /\.ID$|@/.test(path))).toEqual([
      'module[0].ID',
      'module[1].ID',
      '@40052',
      '@40053',
      '@40054',
    ]);
  });

  test('a changed count moves the points behind it', async () => {
    const curves = (NPt, NCrv) =>
      imageOf({ id: 705, length: 200, values: { NPt, NCrv, V_SF: 0, 'Crv[1].Pt[0].V': NPt } });
    const site = siteWith(curves(4, 3));
    const poll = site.poller(curves(4, 3).models[0]);
    expect(valuesOf(await poll())['Crv[1].Pt[0].V']).toBe('4');
    site.device.units[1] = curves(10, 2);
    expect(valuesOf(await poll())['Crv[1].Pt[0].V']).toBe('10');
  });

  test('wrong-model-length: a short model gives only what lies inside it', async () => {
    const image = imageOf({ id: 103, length: 13, values: { A: 5, A_SF: 0, W: 1234 } });
    const values = await plainValues(image);
    expect(values).toMatchObject({ A: '5', W: null });
    expect(Object.keys(values).at(-1)).toBe('W');
  });

  test('wrong-model-length: words beyond the definition are raw', async () => {
    const image = imageOf({ id: 103, length: 52 }).set('holding', 40054, [7, 0xffff]);
    expect(await plainValues(image)).toMatchObject({ '@40054': '7', '@40055': '65535' });
  });

  test.each([
    [2, 500],
    ['silence', 40],
  ])(
    'wrong-model-length: one far beyond the map (%s) costs a bounded search',
    async (refusal, most) => {
      const image = inverter().set('holding', 40071, [0xfff0]);
      const site = siteWith(image, refusal === 2 ? [] : [quirks.silentAddress()]);
      const values = await site.values({ id: 103, address: 40070, length: 0xfff0 });
      expect([values.W, values['@65535']]).toEqual(['123.4', '(unreadable)']);
      expect(site.tally.refusals).toBeLessThan(most);
    }
  );
});

describe('requests', () => {
  test.each([
    { id: 103 },
    { id: 705, values: { NPt: 4, NCrv: 3 } },
    { id: 64999, words: range(123) },
  ])('model $id fits one, header included', async (spec) => {
    const image = imageOf(spec);
    const { device, poller } = siteWith(image);
    const poll = poller(image.models[0]);
    await poll();
    await poll();
    const whole = [40002, image.models[0].length + 2];
    expect(device.requests.map(({ address, count }) => [address, count])).toEqual([whole, whole]);
  });

  test.each([DER, CURVES, PORTS, MPPT])(
    'whole-points: model $id is never refused',
    async (spec) => {
      const image = imageOf(spec);
      const site = siteWith(image, [quirks.wholePoints(image.insides())]);
      expect(await site.values(image.models[0])).toEqual(await plainValues(image));
      expect(site.tally.refusals).toBe(0);
    }
  );

  test.each([
    [DER, ['W', 'Hz', 'TotWhInj', 'Alrm', 'VL3'], { W: '123.4' }],
    [{ id: 714, values: { NPrt: 2, DCA_SF: 0, 'Prt[1].DCA': 7 } }, ['DCA'], { 'Prt[1].DCA': '7' }],
    [CURVES, ['Crv[0].Pt[0].V'], { 'Crv[0].Pt[0].V': '92' }],
  ])('%#: a few points take one for each poll', async (spec, only, expected) => {
    const image = imageOf(spec);
    const site = siteWith(image);
    const reader = modelSource(image.models[0], builtInDefinition(spec.id), only).open(site.limit);
    expect(valuesOf(await readWith(site, reader))).toMatchObject(expected);
    site.device.requests.length = 0;
    const readings = await readWith(site, reader);
    expect(valuesOf(readings)).toMatchObject(expected);
    expect(readings.filter(({ slot }) => slot.point.type === 'sunssf')).toEqual([]);
    expect(site.device.requests).toHaveLength(1);
  });

  test('whole-points: a limit learnt on one model does not cut the strings of another', async () => {
    const image = imageOf({ id: 103 });
    const site = siteWith(image, [quirks.wholePoints(image.insides()), quirks.shortReads(20)]);
    await site.values(image.model(103));
    expect(site.limit.maxCount).toBeLessThan(16);
    expect(await site.values(image.model(1))).toMatchObject({ Mn: 'Acme', SN: 'A1001' });
  });
});

describe.each([2, 3, 'silence'])('with refusal by %s', (refusal) => {
  test.each([DER, CURVES, PORTS, MPPT, UNKNOWN])(
    'short-reads: model $id, also in whole points',
    async (spec) => {
      const image = imageOf(spec);
      const expected = await plainValues(image);
      const whole = quirks.wholePoints(image.insides());
      expect(await valuesUnder(image, quirks.shortReads(10, refusal))).toEqual(expected);
      expect(await valuesUnder(image, quirks.shortReads(50, refusal), whole)).toEqual(expected);
    }
  );

  test.each([
    ['W', DER],
    ['TotWhInj', DER],
    ['MnAlrmInfo', DER],
    ['Crv[3].RspTms', CURVES],
    ['@40150', UNKNOWN],
  ])('hole: only %s is lost, also with whole points and short reads', async (path, spec) => {
    const image = imageOf(spec);
    const hole = quirks.hole(image.slot(spec.id, path).end - 1, refusal);
    const expected = { ...(await plainValues(image)), [path]: '(unreadable)' };
    expect(await valuesUnder(image, hole)).toEqual(expected);
    const more = [quirks.wholePoints(image.insides()), quirks.shortReads(50), quirks.slowSlot()];
    expect(await valuesUnder(image, hole, ...more)).toEqual(expected);
  });

  test('hole: at a scale factor, its values are unreadable and not "not implemented"', async () => {
    const image = imageOf({ id: 103, values: { W: 1234, W_SF: -1 } });
    const values = await valuesUnder(image, quirks.hole(image.slot(103, 'W_SF').start, refusal));
    expect(unreadable(values)).toEqual(['W', 'W_SF']);
  });

  test('hole: at a count, the groups stay raw', async () => {
    const image = imageOf(CURVES);
    const values = await valuesUnder(image, quirks.hole(image.slot(705, 'NPt').start, refusal));
    expect(unreadable(values)).toEqual(['NPt']);
    expect(values['Crv[0].Pt[0].V']).toBeUndefined();
  });
});

describe('what was learnt', () => {
  const polled = () => {
    const image = inverter();
    const site = siteWith(image);
    return { ...site, poll: site.poller(image.model(103)), at: image.slot(103, 'W').start };
  };

  test.each([
    ['a hole', (at) => quirks.hole(at)],
    ['a silent hole', (at) => quirks.hole(at, 'silence')],
    ['a size limit', () => quirks.shortReads(10)],
    [
      'a failing body',
      () => quirks.refuseWhen(({ request }) => request.address + request.count > 40072, 4),
    ],
  ])('about %s is forgotten once it has gone', async (_, quirk) => {
    const { poll, at, setQuirks, device } = polled();
    setQuirks(quirk(at));
    await poll();
    setQuirks();
    await pass(RETEST_AFTER_MS);
    await poll();
    device.requests.length = 0;
    expect(valuesOf(await poll()).W).toBe('123.4');
    expect(device.requests).toHaveLength(1);
  });

  test('is retested at the cost of one refused request', async () => {
    const { poll, at, setQuirks, tally } = polled();
    setQuirks(quirks.hole(at), quirks.shortReads(10));
    await poll();
    await pass(RETEST_AFTER_MS);
    tally.refusals = 0;
    for (let round = 0; round < 5; round++) await poll();
    expect(tally.refusals).toBe(1);
  });

  test('by one reader spares the others, and a write-only point keeps its scale factor', async () => {
    const image = inverter();
    const site = siteWith(image, [quirks.hole(image.slot(103, 'W').start, 'silence')]);
    await site.values(image.model(103));
    site.tally.refusals = 0;
    const reader = modelSource(image.model(103), builtInDefinition(103), ['W']).open(site.limit);
    expect(await readWith(site, reader)).toMatchObject([{ value: { kind: 'unreadable' }, sf: -1 }]);
    expect(unreadable(await site.values(image.model(103)))).toEqual(['W']);
    expect(site.tally.refusals).toBe(0);
  });

  test('is retested at once when the user asks', async () => {
    const { poll, at, setQuirks, limit } = polled();
    setQuirks(quirks.hole(at));
    await poll();
    setQuirks();
    limit.retestSoon();
    expect(valuesOf(await poll()).W).toBe('123.4');
  });

  test('about holes that have gone is forgotten beside one that lasts', async () => {
    const { poll, at, setQuirks } = polled();
    setQuirks(...[at - 8, at, at + 2, at + 3].map((address) => quirks.hole(address)));
    await poll();
    setQuirks(quirks.hole(at));
    for (let round = 0; round < 3; round++) await pass(RETEST_AFTER_MS).then(poll);
    expect(unreadable(valuesOf(await poll()))).toEqual(['W']);
  });

  test('is not changed by a single refusal', async () => {
    const { poll, setQuirks, limit } = polled();
    setQuirks(quirks.refuseWhen(({ device }) => device.requests.length === 1, 4));
    expect([unreadable(valuesOf(await poll())), limit.maxCount]).toEqual([[], 125]);
  });

  test('a hole that falls silent later is found before three reads have failed', async () => {
    const { poll, at, setQuirks } = polled();
    await poll();
    setQuirks(quirks.hole(at, 'silence'));
    await expect(poll()).rejects.toMatchObject({ fault: { kind: 'timeout' } });
    await expect(poll()).rejects.toMatchObject({ fault: { kind: 'timeout' } });
    expect(unreadable(valuesOf(await poll()))).toEqual(['W']);
  });

  test.each([
    ['timeout', quirks.mute()],
    ['dropped', quirks.hangUpEvery(1)],
    ['exception', quirks.refuseWhen(() => true, 4)],
    ['exception', quirks.refuseWhen(() => true, 0x0b)],
  ])('a device that only gives a %s fails each read, and teaches nothing', async (kind, quirk) => {
    const { poll, setQuirks, device } = polled();
    await poll();
    setQuirks(quirk);
    for (let round = 0; round < 4; round++)
      await expect(poll()).rejects.toMatchObject({ fault: { kind } });
    setQuirks();
    // Just after a timeout the client adds a request to rule out a late reply, so the next poll counts.
    await poll();
    device.requests.length = 0;
    expect([valuesOf(await poll()).W, device.requests.length]).toEqual(['123.4', 1]);
  });
});

describe('changing devices', () => {
  test.each([
    ['another ID', (image) => image.set('holding', 40070, [113])],
    ['another length', (image) => image.set('holding', 40071, [60])],
    ['nothing', (image) => image.clear()],
  ])('repeats: %s at the stored address voids the list', async (_, change) => {
    const image = inverter();
    const poll = siteWith(image).poller(image.model(103));
    await poll();
    change(image);
    await expect(poll()).rejects.toThrow(ModelMoved);
  });

  test('odd-marker: each read is judged afresh', async () => {
    const image = inverter();
    const poll = siteWith(image).poller(image.model(103));
    const watts = async (W) => {
      image.write(103, { W });
      return (await poll()).find(({ slot }) => slot.path === 'W');
    };
    expect(await watts(-0x8000)).toMatchObject({
      value: { kind: 'not-implemented' },
      words: [0x8000],
    });
    expect(await watts(50)).toMatchObject({ value: { exact: '5' }, words: [50], sf: -1 });
  });

  /** The same 600 W, under another scale factor from the `nth` request on. */
  const rescaled = (image, nth, values) => ({
    answer: ({ device }, next) => {
      if (device.requests.length === nth) image.write(image.models[0], values);
      return next();
    },
  });

  test.each(range(5, 1))('moving-sf: a far factor that changes at request %i', async (nth) => {
    const image = imageOf(MPPT);
    const site = siteWith(image, [rescaled(image, nth, { DCW_SF: -1, 'module[11].DCW': 6000 })]);
    expect((await site.values(image.models[0]))['module[11].DCW']).toBe('600');
  });

  test.each(range(12, 1))(
    'moving-sf: a factor behind its value that changes at request %i',
    async (nth) => {
      const image = imageOf({ id: 701, values: { W: 6000, W_SF: -1 } });
      const site = siteWith(image, [rescaled(image, nth, { W: 600, W_SF: 0 })]);
      site.limit.maxCount = 40;
      expect((await site.values(image.models[0])).W).toBe('600');
    }
  );

  test('moving-sf: a factor that never rests spoils only the values too far from it', async () => {
    const image = imageOf(MPPT);
    let turn = 0;
    const move = () => {
      const digits = turn++ % 5;
      const raw = 6 * 10 ** digits;
      image.write(160, { DCW_SF: 2 - digits, 'module[0].DCW': raw, 'module[11].DCW': raw });
    };
    const site = siteWith(image, [quirks.beforeEachRequest(move)]);
    expect(await site.values(image.models[0])).toMatchObject({
      'module[0].DCW': '600',
      'module[11].DCW': '(unsteady)',
    });
  });
});
