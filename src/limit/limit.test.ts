import * as fc from 'fast-check';
import { ReadLimit } from '@/points/read-limit';
import { NO_IDENTITY } from '@/sunspec/identity';
import { readFullWatts } from '@/sunspec/setpoints';
import { FALLS_BACK_TO_ZERO, model123, model704 } from '@testing/limited-inverters';
import { loadImageFiles, registersOf } from '@tools/stand-in/image-files';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { limitControlsOf } from './controls';
import { limitAs, parseLimit } from './input';
import { canTime, limitTarget, removalOf, stepsTo } from './plans';
import { proofAfter } from './proof';
import { beginRemoving, beginSetting, finish, follow, openLimitIn } from './record';
import { limitIn, readLimitState } from './state';

const MOMENT = { fullWatts: 10000, wattsBefore: 8000, setAt: 0 };

/** Runs the rules straight on a device's registers. */
function bench(registers, { models = registers.models, manufacturer = 'Acme' } = {}) {
  const controls = limitControlsOf({
    identity: { ...NO_IDENTITY, manufacturer },
    listing: { models },
  });
  const read = (source) =>
    source
      .open(new ReadLimit())
      .read(async (address, count) => registers.get('holding', address, count));
  const state = () => readLimitState(controls, read);
  const device = { limits: [], passed: [], state, read };

  /** Gives each write as its point's name and words. It stops after `count` of them. */
  async function write(target, count: number) {
    const steps = stepsTo(await state(), target, 6).value;
    for (const { wanted } of steps.slice(0, count)) {
      registers.set('holding', wanted.slot.start, wanted.words);
      device.passed.push((await state()).values);
    }
    if (count > steps.length) device.limits = finish(device.limits, (await state()).values, 0);
    return steps.map(({ wanted }) => `${wanted.slot.path} ${wanted.words}`);
  }
  return Object.assign(device, {
    async set(percent: number, seconds = 0, count = Infinity) {
      const target = limitTarget(
        await state(),
        { percent, seconds },
        openLimitIn(device.limits)?.found
      );
      device.limits = beginSetting(device.limits, await state(), target, MOMENT);
      return write(target, count);
    },
    async remove(count = Infinity) {
      const { target, departures } = removalOf(await state(), openLimitIn(device.limits));
      device.limits = beginRemoving(device.limits, await state(), target);
      return [...(await write(target, count)), ...departures];
    },
    async look(at = 1000) {
      device.limits = follow(device.limits, await state(), at);
      return device.limits.map(({ percent, stage, end }) => `${percent} ${end?.kind ?? stage}`);
    },
  });
}

describe('model 123', () => {
  test('gets the percentage, the timer and then the switch, even if that is on', async () => {
    const device = bench(model123({ WMaxLimPct: 6000, WMaxLim_Ena: 1 }).image);
    expect(await device.set(50, 900)).toEqual([
      'WMaxLimPct 5000',
      'WMaxLimPct_RvrtTms 900',
      'WMaxLim_Ena 1',
    ]);
    expect(await device.remove()).toEqual([
      'WMaxLimPct 6000',
      'WMaxLimPct_RvrtTms 0',
      'WMaxLim_Ena 1',
    ]);
  });

  test('is switched off before a stored 0% comes back', async () => {
    const device = bench(model123({ WMaxLimPct: 0 }).image);
    await device.set(70);
    expect(await device.remove()).toEqual(['WMaxLim_Ena 0', 'WMaxLimPct 0']);
  });

  test.each([
    ['Acme', 0],
    ['Fronius', 500],
  ])('of %s does not get back an enabled %i, which would stop it', async (manufacturer, raw) => {
    const device = bench(model123({ WMaxLimPct: raw, WMaxLim_Ena: 1 }).image, { manufacturer });
    await device.set(70);
    expect(await device.remove()).toEqual(['WMaxLimPct 10000', 'WMaxLim_Ena 0', 'would-stop']);
  });

  test('returns to what was found before the first of several limits', async () => {
    const device = bench(model123({ WMaxLimPct: 9000, WMaxLimPct_RvrtTms: 60 }).image);
    await device.set(70);
    await device.set(30, 900);
    expect(await device.remove()).toEqual([
      'WMaxLimPct 9000',
      'WMaxLimPct_RvrtTms 60',
      'WMaxLim_Ena 0',
    ]);
    expect(await device.look()).toEqual(['70 changed', '30 removed']);
  });
});

describe('model 704', () => {
  test('loses a fallback to 0%, and does not get it back', async () => {
    const device = bench(model704(FALLS_BACK_TO_ZERO).image);
    expect(await device.set(70)).toEqual([
      'WMaxLimPctRvrt 1000',
      'WMaxLimPctEnaRvrt 0',
      'WMaxLimPctRvrtTms 0,0',
      'WMaxLimPct 700',
      'WMaxLimPctEna 1',
    ]);
    expect(await device.remove()).toEqual([
      'WMaxLimPctRvrtTms 0,120',
      'WMaxLimPct 1000',
      'WMaxLimPctEna 0',
      'fallback-would-stop',
    ]);
  });

  test('offers no timer where its fallback is not known', async () => {
    const offers = async (values) => canTime(await bench(model704(values).image).state());
    expect([await offers({}), await offers({ WMaxLimPctEnaRvrt: 0xffff })]).toEqual([true, false]);
  });

  test('falls back to the lasting limit that it had, and needs no new switch', async () => {
    const device = bench(model704({ WMaxLimPct: 600, WMaxLimPctEna: 1 }).image);
    expect(await device.set(30, 900)).toEqual([
      'WMaxLimPctRvrt 600',
      'WMaxLimPctEnaRvrt 1',
      'WMaxLimPctRvrtTms 0,900',
      'WMaxLimPct 300',
    ]);
  });

  test.each([
    [0, '123', 5000],
    [1, '704', 7000],
  ])(
    'beside model 123 and enabled %i, %s is written, with 100%% at %i W',
    async (isOn, key, watts) => {
      const device = bench(
        new SunSpecImage([
          commonModel(),
          { id: 103 },
          { id: 121, values: { WMax: 5000, WMax_SF: 0 } },
          { id: 123, values: { WMaxLimPct: 100, WMaxLimPct_SF: 0, WMaxLim_Ena: 0 } },
          { id: 702, values: { WMaxRtg: 7000, W_SF: 0 } },
          { id: 704, values: { WMaxLimPct: 100, WMaxLimPct_SF: 0, WMaxLimPctEna: isOn } },
        ])
      );
      const { control } = await device.state();
      expect([control.key, await readFullWatts(control.ratings, device.read)]).toEqual([
        key,
        watts,
      ]);
    }
  );
});

test('no limit is offered without a scale factor, without an inverter, or for an unsure map', async () => {
  expect(
    await bench(new SunSpecImage([commonModel(), { id: 103 }, { id: 123 }])).state()
  ).toBeNull();
  const controls = (listing) =>
    limitControlsOf({ identity: NO_IDENTITY, listing: { models: [], ...listing } });
  expect(controls(new SunSpecImage([commonModel(), { id: 203 }, { id: 123 }]))).toEqual([]);
  expect(['sungrow-sh', 'goodwe-et'].flatMap((map) => controls({ map }))).toEqual([]);
});

test('wherever a plan stops, the way back restores what was found and never passes through a stop', async () => {
  const percent = fc.constantFrom(0, 300, 1000);
  const onOff = fc.constantFrom(0, 1);
  const registers = fc.record({
    WMaxLimPct: percent,
    WMaxLimPctEna: onOff,
    WMaxLimPctRvrt: percent,
    WMaxLimPctEnaRvrt: onOff,
    WMaxLimPctRvrtTms: fc.constantFrom(0, 120),
  });
  const wish = fc.tuple(
    fc.constantFrom(30, 70),
    fc.constantFrom(0, 900),
    fc.integer({ min: 0, max: 6 })
  );
  const stops = ({ percent, switch: isOn }) => percent === 0 && isOn === 1;
  const willStop = ({ fallbackPercent, fallbackSwitch }) =>
    fallbackPercent === 0 && fallbackSwitch === 1;
  await fc.assert(
    fc.asyncProperty(
      registers,
      fc.array(wish, { minLength: 1, maxLength: 3 }),
      async (values, wishes) => {
        const device = bench(model704(values).image);
        const found = (await device.state()).values;
        for (const each of wishes) {
          await device.set(...each);
          await device.look();
        }
        if (openLimitIn(device.limits)) await device.remove();
        const states = [found, ...device.passed];
        for (const isBad of [stops, willStop]) {
          expect(
            states.filter((now, index) => index > 0 && isBad(now) && !isBad(states[index - 1]))
          ).toEqual([]);
        }
        if (!stops(found) && !willStop(found)) expect(states.at(-1)).toEqual(found);
      }
    ),
    { seed: 24, numRuns: 150 }
  );
});

describe('the record', () => {
  test.each([
    [0, []],
    [1, ['70 setting']],
    [2, ['70 set']],
  ])('after %i of two writes and no word of them is %j', async (count, record) => {
    const device = bench(model123().image);
    await device.set(70, 0, count);
    expect(await device.look()).toEqual(record);
  });

  test('stays unfinished where a switch that was on may not have been written again', async () => {
    const device = bench(model123({ WMaxLim_Ena: 1 }).image);
    await device.set(70, 0, 1);
    expect(await device.look()).toEqual(['70 setting']);
  });

  test('returns to the earlier limit if nothing of a change arrived', async () => {
    const device = bench(model123().image);
    await device.set(70);
    await device.set(30, 0, 0);
    expect(await device.look()).toEqual(['70 set']);
  });

  test.each([
    [{ WMaxLimPct: 4000 }, 1000, 'replaced'],
    [{ WMaxLim_Ena: 0 }, 1000, 'lifted'],
    [{ WMaxLim_Ena: 0 }, 901000, 'expired'],
    [{}, 901000, 'set'],
  ])('with %j after %i ms is %s', async (change, at, end) => {
    const { image } = model123();
    const device = bench(image);
    await device.set(70, 900);
    image.write(123, change);
    expect(await device.look(at)).toEqual([`70 ${end}`]);
  });
});

describe('a limit of 7 kW', () => {
  const proofOf = (claim, sighting) =>
    proofAfter(
      { ...MOMENT, percent: 70, proof: { kind: 'stored', at: 0 }, ...claim },
      { at: 5000, isThrottled: false, namesLimit: false, ...sighting },
      0
    ).kind;
  const PROVEN = { proof: { kind: 'power-fell', at: 1 } };

  test.each([
    ['power-fell', {}, { watts: 7050 }],
    ['stored', {}, { watts: 7000, at: 3600000 }],
    ['stored', { wattsBefore: 7100 }, { watts: 7000 }],
    ['stored', { fullWatts: null }, { watts: 7000 }],
    ['power-below', {}, { watts: 3000 }],
    ['power-above', {}, { watts: 8000, namesLimit: true }],
    ['was-lower', { wattsBefore: 3000 }, { watts: 3000, isThrottled: true }],
    ['device-says', { wattsBefore: 3000 }, { watts: 3000, namesLimit: true }],
    ['device-says', { wattsBefore: 3000 }, { watts: 7000, isThrottled: true }],
    ['power-fell', PROVEN, { watts: 0 }],
    ['power-above', PROVEN, { watts: 8000 }],
  ])('is %s with %j and %j', (kind, claim, sighting) => {
    expect(proofOf(claim, sighting)).toBe(kind);
  });
});

describe('a typed limit', () => {
  const state = bench(model704().image).state();

  test.each([
    ['70', '%', 70],
    [' 62,5 % ', '%', 62.5],
    ['33.33', '%', 33.3],
    ['2,5', 'kW', 67.9],
    ['2.5 kW', '%', 67.9],
    ['2500W', 'kW', 67.9],
    ['-0', '%', 0],
    ['101', '%', 'out-of-range'],
    ['2500', 'kW', 'out-of-range'],
    ['-5', '%', 'out-of-range'],
    ['half', '%', 'not-a-number'],
  ])('"%s" in %s of 3.68 kW is %s', async (text, unit, expected) => {
    const { value, problem } = parseLimit(text, unit, await state, 3680);
    expect(value ?? problem).toBe(expected);
  });

  test('is shown in kW', () => expect(limitAs('kW', 70, 3680)).toBe('2.58'));

  test('can be written whenever it is taken, and is never above what was typed', async () => {
    const now = await state;
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 3680 }), (watts) => {
        const percent = parseLimit(`${watts} W`, '%', now, 3680).value;
        expect(watts - percent * 36.8).toBeGreaterThan(-1e-9);
        expect(watts - percent * 36.8).toBeLessThan(3.68);
        expect(stepsTo(now, { percent }, 6).ok).toBe(true);
      }),
      { seed: 24 }
    );
  });
});

const images = loadImageFiles();
(images.length > 0 ? describe : describe.skip)('real devices (needs the reference data)', () => {
  test.each([
    [/sma.*day/i, null, 3680, ['WMaxLimPct 5000'], ['WMaxLimPct 10000', 'was-unknown']],
    [
      /fimer/i,
      100,
      185000,
      ['WMaxLimPct 500', 'WMaxLimPct_RvrtTms 0', 'WMaxLim_Ena 1'],
      ['WMaxLimPct 1000', 'WMaxLimPct_RvrtTms 60', 'WMaxLim_Ena 0'],
    ],
    [
      /dersec/i,
      100,
      10000,
      ['WMaxLimPct 500', 'WMaxLimPctEna 1'],
      ['WMaxLimPct 1000', 'WMaxLimPctEna 0'],
    ],
  ])('%s', async (name, limit, watts, setting, removal) => {
    const file = images.find((each) => name.test(each.name));
    const { models } = file.expected;
    const device = bench(registersOf(file), { models, manufacturer: models[0].points.Mn });
    const state = await device.state();
    expect([limitIn(state), await readFullWatts(state.control.ratings, device.read)]).toEqual([
      limit,
      watts,
    ]);
    expect([await device.set(50), await device.remove()]).toEqual([setting, removal]);
  });
});
