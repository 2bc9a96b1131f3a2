import {
  answer,
  choose,
  controls,
  enter,
  goBack,
  holding,
  launch,
  pass,
  pathname,
  phone,
  quit,
  relaunch,
  shown,
  tap,
  waitToSee,
} from '@testing/app';
import { t } from '@/i18n';
import {
  confirmWrite,
  connect,
  HOST,
  install,
  launchConnected,
  openModel,
  openSaved,
  proposeWrite,
  typedIn,
  unlockPlus,
  writeLog,
} from '@testing/journeys';
import {
  FALLS_BACK_TO_ZERO,
  fronius,
  model123,
  model704,
  sun2000,
  sungrow,
  sunnyBoy,
  writeOnly123,
} from '@testing/limited-inverters';
import * as quirks from '@tools/stand-in/quirks';

const words = t.limit;
const FELL = 'In force: the power fell to it';

async function open(inverter) {
  const device = install(inverter.image, inverter.quirks);
  await launch();
  await unlockPlus();
  await connect(HOST);
  await waitToSee(words.title);
  return device;
}

async function propose(text: string | number, unit = '%') {
  await tap(words.title);
  await enter(words.fields[unit], text);
  await waitToSee('unit 1?');
}

async function limitTo(percent: number) {
  await propose(percent);
  await tap(`Limit to ${percent}%`);
  await waitToSee(`Limit set to ${percent}%`);
}

async function remove(button = words.remove) {
  await tap(button);
  await waitToSee(words.removeLimit);
  await answer(words.removeLimit);
  await waitToSee('limit removed');
}

/** The clock jumps, as it does for a phone in a pocket. */
const skip = (seconds: number) => jest.setSystemTime(Date.now() + seconds * 1000);

test.each([
  ['model 123', model123, [7000, 0, 1], [6, 6, 6, 6]],
  ['model 704', model704, [1, 700, 0, 0, 0], [6, 6, 6, 6]],
  ['a Fronius, which waits for its switch', fronius, [7000, 0, 1], [6, 6, 6, 6]],
  ['a Sunny Boy, which reads 0% and enabled', sunnyBoy, [7000, 0xffff, 1], [16, 16]],
  ['write-only points', writeOnly123, [7000, 0, 1], [6, 6, 6, 6]],
  ['a Huawei SUN2000', sun2000, [700], [6, 6]],
  ['a Sungrow SG', sungrow, [0xaa, 700], [6, 6, 6, 6]],
])('a limit is set, proved and removed: %s', async (_, make, limited, functions) => {
  const inverter = make();
  const found = inverter.held();
  const device = await open(inverter);
  await limitTo(70);
  await waitToSee(FELL);
  expect([inverter.held(), inverter.watts]).toEqual([limited, 7000]);

  await remove();
  expect([inverter.held(), inverter.watts]).toEqual([found, 8000]);
  expect(shown()).not.toContain('70%');
  expect(device.writes.map(({ functionCode }) => functionCode)).toEqual(functions);
  expect(writeLog().map(({ result }) => result)).toEqual(functions.map(() => 'ok'));
  expect(new Set(writeLog().map(({ planId }) => planId)).size).toBe(2);
});

test('the form needs Plus, shows kW for % and % for kW, lists each write, and sends none unasked', async () => {
  const inverter = model123({ WMaxLimPct_RvrtTms: 60 });
  const device = await launchConnected(inverter.image, inverter.quirks);
  await tap(words.title);
  expect(pathname()).toBe('/upgrade');
  await tap(t.upgrade.buy);
  await enter(words.fields['%'], '70%');
  expect(typedIn(words.fields.kW)).toEqual(['7']);
  await enter(words.fields.kW, '11');
  expect(shown()).toContain('A limit is 0 to 100%, which is 10.00\u00a0kW');
  await enter(words.fields.kW, '4,25');
  expect(typedIn(words.fields['%'])).toEqual(['42.5']);
  expect(shown()).toMatch(
    holding(
      'Acme S5',
      'A1001',
      words.now.none,
      words.ending.stays,
      'Write 3 registers to 10.0.0.5 unit 1?',
      'Power limit: 100% → 42.5%',
      '60 s → 0 s',
      'Disabled → Enabled'
    )
  );
  await tap(t.common.cancel);
  expect([device.writes, phone.database.rows('powerLimits')]).toEqual([[], []]);
});

test('power that was lower proves nothing until the device says so, and a restart forgets nothing', async () => {
  const inverter = Object.assign(model123(), { sun: 3000 });
  const device = await open(inverter);
  await limitTo(70);
  await waitToSee('Not yet provable: the power was lower already');
  inverter.image.write(122, { StActCtl: 1 });
  await waitToSee('In force: the device said so');

  device.quirks = [quirks.switchedOff()];
  await relaunch();
  expect(shown()).toContain('Limit 70%');
  await openSaved('Acme S5');
  await waitToSee('Limit set to 70%');
  device.quirks = inverter.quirks;
  await remove();
  await goBack();
  expect([inverter.held(), shown().includes('70%')]).toEqual([[10000, 0, 0], false]);
});

test('the report has the recorded power against the limit, and Delete warns of the limit', async () => {
  await open(model123());
  await pass(10000);
  await limitTo(70);
  await pass(20000);
  await tap(t.device.deleteDevice);
  expect(shown()).toContain(words.outlives(['Acme S5']));
  await answer(t.common.cancel);

  await tap(t.share.device);
  await tap(t.share.save);
  await waitToSee(`\n${t.share.saved}\n`);
  const { text } = phone.savedFiles.at(-1);
  expect(text).toMatch(/Limit of 70% \(7.00\skW\), set from this phone on .* at \d\d:\d\d:\d\d/);
  expect(text).toMatch(holding(t.report.limits, 'not removed', FELL, '8.00'));
});

test('a timer that would fall back to 0% ends the limit and no more', async () => {
  const inverter = model704(FALLS_BACK_TO_ZERO);
  await open(inverter);
  await propose(70);
  await choose('15 min');
  expect(shown()).toMatch(
    holding('After 15 minutes the device lifts it.', 'Write 6 registers', '0% → 100%')
  );
  await tap('Limit to 70%');
  await waitToSee(FELL);
  skip(900);
  await waitToSee('limit of 70% was ended by the device’s timer');
  expect([inverter.watts, controls(words.remove)]).toEqual([8000, []]);
});

describe('another controller’s limit', () => {
  test('is shown, named before it is raised, asked about again if it changes, and restored', async () => {
    const inverter = model123({ WMaxLimPct: 6000, WMaxLim_Ena: 1 });
    const device = await open(inverter);
    await waitToSee('Limited to 60%');
    await propose(70);
    expect(shown()).toContain(words.warnings.raises('60%'));
    inverter.image.write(123, { WMaxLimPct: 3000 });
    // The second half of a double tap must not answer the second question.
    await tap('Limit to 70%');
    await tap('Limit to 70%');
    expect(shown()).toMatch(holding('was 60', 'is 30', words.warnings.raises('30%'), '30% → 70%'));
    expect(device.writes).toEqual([]);

    await answer('Limit to 70%');
    await waitToSee('Limit set to 70%');
    await remove();
    expect(inverter.held()).toEqual([3000, 0, 1]);
    expect(shown()).toContain('Limited to 30%');
  });

  test('that takes the place of ours is not overwritten by Remove', async () => {
    const inverter = model123();
    const device = await open(inverter);
    await limitTo(70);
    await tap(words.remove);
    await pass(1000);
    inverter.image.write(123, { WMaxLimPct: 4000 });
    await tap(words.removeLimit);
    await waitToSee(words.isGone);
    expect(shown()).toMatch(holding('Limited to 40%', '70% was replaced by another controller'));
    expect([inverter.held(), device.writes.length]).toEqual([[4000, 0, 1], 2]);
  });
});

describe('with the link cut', () => {
  /** Everything is lost from the nth write on: that write too, or only its reply. */
  const cutAt = (nth: number, isStored: boolean) => {
    let writes = 0;
    return {
      answer: ({ request }, next) => {
        if (request.values && ++writes === nth && isStored) next();
        return writes < nth ? next() : null;
      },
    };
  };
  const STEPS = [1, 2, 3].flatMap((nth) => [
    [nth, false],
    [nth, true],
  ]);

  /** Cuts the link in the change that `start` confirms, and holds the screen and the log to the device. */
  async function cutShort(inverter, device, [nth, isStored], start) {
    const [sentBefore, loggedBefore] = [device.writes.length, writeLog().length];
    device.quirks = [cutAt(nth, isStored), ...inverter.quirks];
    await start();
    await waitToSee(`Stopped at write ${nth} of 3`);
    const [percent, timer, isOn] = inverter.held();
    const held = [`${percent / 100}%`, `${timer} s`, isOn ? 'Enabled' : 'Disabled'];
    const said = () =>
      /The device holds:\n(.*)\n(.*)\n(.*)/
        .exec(shown())
        ?.slice(1)
        .map((line) => line.split(': ').at(-1).split(' or '));
    expect(said()).toEqual(
      held.map((value, index) => (index === nth - 1 ? expect.arrayContaining([value]) : [value]))
    );
    const log = writeLog().slice(loggedBefore);
    expect(log.map(({ outcome }) => outcome)).toEqual([
      ...Array(nth - 1).fill('stored'),
      'unknown',
    ]);
    expect(log.slice(0, -1).map((row) => Number(row.words))).toEqual(
      inverter.held().slice(0, nth - 1)
    );

    device.quirks = inverter.quirks;
    await pass(5000);
    expect(device.writes).toHaveLength(sentBefore + nth);
    return { held, said: said()?.flat() };
  }

  test('at each write of a limit, the screen and the log are true, and Undo restores', async () => {
    const inverter = model123({ WMaxLimPct_RvrtTms: 600 });
    const device = await open(inverter);
    for (const cut of STEPS) {
      await propose(70);
      const { held, said } = await cutShort(inverter, device, cut, () => tap('Limit to 70%'));
      const arrived = cut[0] - 1 + Number(cut[1]);
      expect(said).toEqual(arrived % 3 === 0 ? undefined : held);
      expect(shown().includes('Limit set to 70%')).toBe(arrived === 3);
      expect(shown().includes('Stopped at')).toBe(arrived < 3);
      if (arrived > 0) await remove(arrived === 3 ? words.remove : words.undo);
      await waitToSee(words.title);
      expect(inverter.held()).toEqual([10000, 600, 0]);
    }
  });

  test('at each write of a removal, the limit stays visible until it is gone', async () => {
    const inverter = model123({ WMaxLimPct_RvrtTms: 600 });
    const device = await open(inverter);
    for (const cut of STEPS) {
      await limitTo(70);
      await tap(words.remove);
      const { held, said } = await cutShort(inverter, device, cut, () => answer(words.removeLimit));
      const isGone = cut === STEPS.at(-1);
      expect(said).toEqual(isGone ? undefined : held);
      if (!isGone) await remove();
      await waitToSee(words.title);
      expect(inverter.held()).toEqual([10000, 600, 0]);
    }
  });
});

test('an app that ends in mid-write still knows of the limit, and of the way back', async () => {
  const inverter = sun2000();
  const device = await open(inverter);
  await propose(70);
  await tap('Limit to 70%');
  while (device.writes.length === 0) await pass(50);
  phone.database.beforeStatement = () => Promise.reject(new Error('the app has ended'));
  await quit();
  phone.database.beforeStatement = () => {};
  await launch();
  await openSaved('SUN2000');
  await waitToSee('Limit set to 70%');
  await remove();
  expect(inverter.held()).toEqual([1000]);
});

test('a refused limit leaves no record, and function 16 is offered', async () => {
  const inverter = model123();
  inverter.quirks.unshift(quirks.onlyFunction16(1));
  await open(inverter);
  await propose(70);
  await tap('Limit to 70%');
  await waitToSee(t.write.outcomes.refused);
  expect(controls(words.undo)).toEqual([]);
  await tap(t.write.otherFunction.action(16));
  await answer('Limit to 70%');
  await waitToSee(FELL);
});

test('a limit that is written in Model View is kept in view too', async () => {
  const inverter = model704({ WMaxLimPctEna: 1 });
  await open(inverter);
  await openModel(704);
  await proposeWrite('WMaxLimPct', 50);
  await confirmWrite();
  await tap(t.write.done);
  await goBack();
  expect(shown()).toContain('Limit set to 50%');
  await remove();
  expect(inverter.held()).toEqual([1, 1000, 0, 0, 0]);
});
