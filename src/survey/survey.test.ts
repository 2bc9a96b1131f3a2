import { fleet } from '@testing/fleet';
import { eastron, goodwe, huawei, sungrowSh } from '@testing/maps';
import {
  clocked,
  inverter,
  pass,
  plainRegisters,
  range,
  TARGET,
  withFakeTimers,
} from '@testing/protocol';
import { at, NETWORK, surveyOf } from '@testing/surveys';
import { everywhere, on } from '@testing/sweeps';
import { mixedSite, powersOf, randomSite } from '@tools/stand-in/mixed-sites';
import * as quirks from '@tools/stand-in/quirks';
import { shuffled } from '@tools/stand-in/random';
import { identityBy } from '@/discovery/identify/fingerprint';

withFakeTimers();

/** The router and one host. */
function oneHost(units, oddities = [], { devicePort = 502, ...options } = {}) {
  const site = surveyOf([], { end: at(2), ...options });
  return { ...site, device: site.add(2, units, oddities, devicePort) };
}
const savedOn = (changes, landmark?) => ({
  target: { ...TARGET, host: at(2), ...changes },
  landmark,
});
const unitsAsked = ({ requests }) => [...new Set(requests.map(({ unitId }) => unitId))];
const makesOf = (devices) =>
  devices.map(({ finding }) => identityBy(finding.fingerprint)?.manufacturer);

describe('ten mixed hosts', () => {
  const planned = mixedSite(NETWORK);

  test('give all 25 devices with their power within a minute, and nothing else', async () => {
    const { run, network, served } = surveyOf(planned);
    const { end, powers, elapsedMs, addresses, listedAt, devices } = await run();
    expect([end, addresses.probed, devices.length]).toEqual(['done', 254, 25]);
    expect(powers).toEqual(powersOf(planned));
    expect(elapsedMs).toBeLessThan(60000);
    expect(listedAt[`${planned[1].host}:502/1`]).toBeLessThan(1000);
    expect(listedAt[`${planned[2].host}:1502/1`]).toBeLessThan(1000);
    expect(network.sockets.mostAtOnce).toBe(32);
    expect(served.map(({ counts }) => counts.mostAtOnce)).toEqual(planned.map(() => 1));
    expect(served[0].quirks[0].deepestQueue).toBe(1);

    const targetOn = (index) =>
      devices.find(({ target }) => target.host === planned[index].host).target;
    expect([5, 6, 7, 8].map(targetOn)).toMatchObject([
      { timeoutMs: 1000, pauseMs: 0, framing: 'tcp' },
      { timeoutMs: 1000, pauseMs: 2500 },
      { timeoutMs: 5000, pauseMs: 0 },
      { timeoutMs: 1000, framing: 'rtu' },
    ]);
    const park = devices.filter(({ target }) => target.host === planned[0].host).slice(0, 12);
    for (const { finding } of park) {
      expect([finding.models.map(({ id }) => id), finding.partial]).toEqual([
        [1, 103, 120, 121, 122, 123, 160],
        null,
      ]);
    }
  });

  test.each([
    ['over poor Wi-Fi', { wifiSeed: 3 }, undefined],
    ['after 6 s without a network, early on', {}, 3554],
    ['after 6 s without a network, during the checks', {}, 14000],
  ])('give the same %s', async (_, options, outageAtMs) => {
    const { run, network } = surveyOf(planned, options);
    if (outageAtMs) setTimeout(() => network.outage(6000), outageAtMs);
    const { end, powers } = await run();
    expect([end, powers]).toEqual(['done', powersOf(planned)]);
  });

  test.each([5000, 14000])(
    'are not done if the network goes for good after %i ms',
    async (atMs) => {
      const { run, network } = surveyOf(planned);
      setTimeout(() => network.outage(3600000), atMs);
      expect((await run()).end).toBe('no-route');
    }
  );

  test.each([300, 4000, 12000])(
    'Stop after %i ms ends all at once, and keeps the rows',
    async (atMs) => {
      const { run, survey } = surveyOf(planned);
      const controller = new AbortController();
      let before;
      setTimeout(() => {
        before = survey.report.devices.map(({ key }) => key);
        controller.abort();
      }, atMs);
      const { end, elapsedMs, devices, hosts } = await run(survey.run(controller.signal));
      // The simulated buses finish the request that they carry.
      await pass(100);
      expect([end, elapsedMs, jest.getTimerCount()]).toEqual(['cancelled', atMs, 0]);
      expect(before.length).toBeGreaterThan(0);
      expect(devices.map(({ key }) => key)).toEqual(before);
      const isBusy = ({ state }) => ['reading', 'looking', 'searching'].includes(state);
      expect([...devices, ...hosts].filter(isBusy)).toEqual([]);
    }
  );
});

test.each([1, 2])('random site %i is listed as it is', async (seed) => {
  const planned = randomSite(NETWORK, seed);
  expect((await surveyOf(planned).run()).powers).toEqual(powersOf(planned));
});

test('over poor Wi-Fi, 40 of 40 inverters are read, and half are listed within 4 s', async () => {
  const planned = shuffled(range(253, 2), 1)
    .slice(-40)
    .map((last) => ({
      host: at(last),
      port: 502,
      units: [{ unitId: 1, make: 'inverter', power: last }],
    }));
  const { run, survey } = surveyOf(planned, { wifiSeed: 1 });
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 30000);
  const { powers, listedAt } = await run(survey.run(controller.signal));
  expect(powers).toEqual(powersOf(planned));
  expect(Object.values(listedAt)[19]).toBeLessThanOrEqual(4000);
});

const { silentUnit, rtuBridge } = quirks;
const slowData = {
  deliver: ({ link }, reply, next) => link.after(reply[7] & 0x80 ? 0 : 1500, () => next(reply)),
};

test.each([
  ['a GoodWe on 247', { 247: goodwe() }, [silentUnit()], 502, { 247: '831' }],
  ['a Huawei on 0', { 0: huawei() }, [silentUnit()], 502, { 0: '7580' }],
  ['a deaf Huawei on any unit', everywhere(huawei()), [quirks.deafAtFirst()], 502, { 1: '7580' }],
  [
    'a deaf Huawei whose host answers 02 for other units',
    { 1: huawei() },
    [quirks.deafAtFirst(), quirks.refuseWhen(({ request }) => request.unitId !== 1, 2)],
    502,
    { 1: '7580' },
  ],
  [
    'a Huawei on its own Wi-Fi',
    { 0: huawei() },
    [quirks.deafAtFirst(), silentUnit()],
    6607,
    { 0: '7580' },
  ],
  ['a bridge on port 8899', { 2: eastron() }, [rtuBridge()], 8899, { 2: '-1820.5' }],
  ['a bridge with unit 100 alone', { 100: eastron() }, [rtuBridge()], 502, { 100: '-1820.5' }],
  [
    'a meter on 1 and an inverter on 126',
    { 1: eastron(), 126: inverter() },
    [],
    502,
    { 1: '-1820.5', 126: '123.4' },
  ],
  ['an inverter with slow data and quick refusals', on([1]), [slowData], 502, { 1: '123.4' }],
  [
    'a gateway that answers 02 for an absent unit',
    on([45]),
    [quirks.slowGateway({ refusal: 2 })],
    502,
    { 45: '123.4' },
  ],
  [
    'a meter behind such a gateway',
    on([3, 4], eastron),
    [quirks.slowGateway({ refusal: 2 })],
    502,
    { 3: '-1820.5', 4: '-1820.5' },
  ],
  ['a meter on any unit', everywhere(eastron()), [], 502, { 1: '-1820.5' }],
  [
    'an inverter on any unit but its meter’s',
    { ...everywhere(inverter()), 240: eastron() },
    [quirks.slow(300)],
    502,
    { 1: '123.4', 240: '-1820.5' },
  ],
  [
    'a unit that is silent outside its map, after an inverter',
    { 1: inverter(), 2: sungrowSh() },
    [quirks.slowGateway({ absentMs: 200, silentAddress: true })],
    502,
    { 1: '123.4', 2: '5082' },
  ],
  [
    'a unit at base 0 that is silent at 40000',
    { ...on([1]), 80: inverter({}, { base: 0 }) },
    [quirks.slowGateway({ silentAddress: true })],
    502,
    { 1: '123.4', 80: '123.4' },
  ],
])('%s is listed with its power', async (_, units, oddities, devicePort, expected) => {
  const { powers, units: ids } = await oneHost(units, oddities, { devicePort }).run();
  expect(
    Object.fromEntries(Object.values(powers).map((power, index) => [ids[index], power]))
  ).toEqual(expected);
});

test.each([
  ['a GoodWe on 247', { 247: goodwe() }, [], ['831']],
  ['a deaf Huawei', { 1: huawei() }, [quirks.deafAtFirst()], ['7580']],
  ['a Sungrow', { 1: sungrowSh() }, [], ['5082']],
  ['a bridge’s two Eastrons', on([1, 2], eastron), [rtuBridge()], ['-1820.5', '-1820.5']],
])('silence outside the maker’s map does not hide %s', async (_, units, oddities, expected) => {
  const { run } = oneHost(units, [...oddities, quirks.silentAddress(), silentUnit()]);
  const { powers, elapsedMs } = await run();
  expect([Object.values(powers), elapsedMs < 60000]).toEqual([expected, true]);
});

test('a device on another port is found though the network went during its first questions', async () => {
  const { run, network } = oneHost(on([71]), [silentUnit()], { devicePort: 1502, wifiSeed: 1 });
  const wait = setInterval(() => {
    if (network.attempts.filter(({ host, port }) => host === at(2) && port === 1502).length < 2)
      return;
    clearInterval(wait);
    network.outage(6000);
  }, 1);
  expect((await run()).units).toEqual([71]);
});

test('a deaf unit is kept though the reply that should confirm its pause is lost', async () => {
  let heard = 0;
  const losesSecond = quirks.refuseWhen(
    ({ request }) => request.unitId === 126 && ++heard === 2,
    'silence'
  );
  const { run } = oneHost(on([126]), [quirks.deafAtFirst(), losesSecond, silentUnit()]);
  expect((await run()).devices).toMatchObject([
    { target: { unitId: 126, pauseMs: 2500, timeoutMs: 5000 } },
  ]);
});

test('a unit that only refuses is in doubt until it has been told from the absent ones', async () => {
  const { run, survey } = oneHost({ 1: plainRegisters() }, [silentUnit()]);
  const running = survey.run();
  await pass(100);
  expect(survey.report.devices).toMatchObject([{ mayBeEcho: true }]);
  await pass(5000);
  expect(survey.report.devices).toMatchObject([{ mayBeEcho: false }]);
  await run(running);
});

test.each([150, 900, 3200])(
  'a gateway that goes mute after %i ms is cut short within a minute',
  async (atMs) => {
    const { run, served } = surveyOf([{ ...mixedSite(NETWORK)[0], host: at(2) }], { end: at(2) });
    setTimeout(() => served[0].quirks.unshift(quirks.mute()), atMs);
    const { hostAt, elapsedMs } = await run();
    expect([hostAt(2).wasCutShort, elapsedMs < 60000]).toEqual([true, true]);
  }
);

test('a meter that takes 1.5 s, also for each refusal, is read within a minute', async () => {
  const { powers, elapsedMs } = await oneHost({ 1: eastron() }, [quirks.slow(1500)]).run();
  expect([Object.values(powers), elapsedMs < 60000]).toEqual([['-1820.5'], true]);
});

test('a single-client device is found though a blackout left its slot taken', async () => {
  const { run, network } = oneHost(on([3]), [
    quirks.oneClient('refuse'),
    quirks.slowSlot(),
    silentUnit(),
  ]);
  setTimeout(() => network.outage(6000), 7100);
  expect((await run()).units).toEqual([3]);
});

test('nameless units that are silent at 40000 are all listed', async () => {
  const gateway = quirks.slowGateway({ silentAddress: true });
  const { units, hostAt } = await oneHost(on([1, 2, 40], plainRegisters), [gateway]).run();
  expect([units, hostAt(2).state]).toEqual([[1, 2, 40], 'done']);
});

test('each port of a host is searched, and a device that two of them serve is one', async () => {
  const { run, add, network } = oneHost({ 1: huawei() }, [], { start: at(2) });
  add(2, { 1: huawei() }, [], 6607);
  add(2, { 1: eastron() }, [], 1502);
  const { devices } = await run();
  expect([devices.map(({ target }) => target.port), makesOf(devices)]).toEqual([
    [502, 1502],
    ['Huawei', 'Eastron'],
  ]);
  expect(network.sockets.mostAtOnce).toBe(1);
});

test('hosts without Modbus keep their cause, and another protocol is left alone', async () => {
  const { run, add } = surveyOf([], { end: at(4) });
  add(2, {}, [quirks.mute()], 1502);
  const foreign = add(3, {}, [quirks.echo()]);
  const { end, devices, hosts } = await run();
  expect([end, devices, foreign.requests.length]).toEqual(['done', [], 1]);
  expect(hosts).toMatchObject([
    { state: 'done', failure: { target: { port: 502 }, fault: { reason: 'refused' } } },
    { state: 'done', failure: { target: { port: 1502 }, fault: { kind: 'timeout' } } },
    { state: 'done', speaksModbus: false, failure: { fault: { reason: 'echo' } } },
  ]);
});

test('unit 0 is never asked behind a gateway', async () => {
  const { run, device } = oneHost({ 0: inverter() });
  const { devices, hostAt } = await run();
  expect([devices, unitsAsked(device).includes(0), unitsAsked(device).length]).toEqual([
    [],
    false,
    248,
  ]);
  expect(hostAt(2)).toMatchObject({
    state: 'done',
    speaksModbus: true,
    failure: { fault: { code: 0x0b } },
  });
});

test('a silent gateway on which any unit has answered is not asked for unit 0', async () => {
  const { run, device } = oneHost(on([254]), [silentUnit()]);
  await run();
  expect([254, 0].map((unitId) => unitsAsked(device).includes(unitId))).toEqual([true, false]);
});

describe('saved units', () => {
  test('go first, with their settings, though the first of them is dead', async () => {
    const saved = [17, 90, 180].map((unitId) => savedOn({ unitId, framing: 'rtu', port: 4196 }));
    const { run, device } = oneHost(on([90, 180]), [rtuBridge()], { saved, devicePort: 4196 });
    const { units, readAt } = await run();
    expect([units, unitsAsked(device).slice(0, 2)]).toEqual([
      [90, 180],
      [17, 90],
    ]);
    expect(Math.max(...Object.values(readAt))).toBeLessThan(8000);
  });

  test('are asked for their own registers', async () => {
    const saved = [savedOn({}, { table: 'input', address: 4999, count: 1 })];
    const { powers } = await oneHost({ 1: sungrowSh() }, [quirks.silentAddress()], { saved }).run();
    expect(Object.values(powers)).toEqual(['5082']);
  });

  test('are found on their port where a firewall drops the typed one', async () => {
    const saved = [savedOn({ port: 1502 }), savedOn({ host: at(3), port: 1502 })];
    const { run, add } = oneHost(on([1]), [], { saved, devicePort: 1502, end: at(3) });
    add(2, {}, [quirks.switchedOff('ignore')]);
    const { units, hosts } = await run();
    expect([units, hosts.map(({ host }) => host)]).toEqual([[1], [at(1), at(2)]]);
  });
});

test('a slow host gets 45 s, and Keep searching asks the units that are left', async () => {
  const { run, survey, device } = oneHost(on([1, 120]), [quirks.slowGateway({ absentMs: 1000 })]);
  const first = await run();
  expect([first.units, Math.round(first.elapsedMs / 1000)]).toEqual([[1], 45]);
  expect(first.hostAt(2)).toMatchObject({ state: 'unfinished', wasCutShort: false, failure: null });
  expect(new Set([...unitsAsked(device), ...first.hostAt(2).unitsLeft]).size).toBe(248);

  const second = await run(survey.keepSearching(at(2)));
  expect([second.end, second.units]).toEqual(['done', [1, 120]]);
  expect(second.hostAt(2)).toMatchObject({ state: 'done', unitsLeft: [] });
});

test.each([200, 5000, 40000])(
  'a gateway whose bus fails after %i ms is cut short, and misses none later',
  async (atMs) => {
    const { run, survey, device } = oneHost(on([1, 210]), [quirks.slowGateway({ absentMs: 200 })]);
    setTimeout(() => device.quirks.unshift(quirks.refuseWhen(() => true, 0x0b)), atMs);
    expect((await run()).hostAt(2)).toMatchObject({
      state: 'unfinished',
      wasCutShort: true,
      failure: { fault: { code: 0x0b } },
    });
    device.quirks.shift();
    expect((await run(survey.keepSearching(at(2)))).units).toEqual([1, 210]);
  }
);

test('the user’s own read waits for one of the survey’s jobs at most', async () => {
  const { run, survey, pool } = oneHost({ ...fleet(6), 7: plainRegisters() }, [
    quirks.slowGateway({ replyMs: 100, absentMs: 100 }),
  ]);
  const running = survey.run();
  for (let poll = 0; poll < 12; poll++) {
    await pass(530);
    const read = pool.run({ ...TARGET, host: at(2) }, {}, (client) => client.readHolding(7, 0, 1));
    const [words, waitedMs] = await clocked(read);
    expect([words, waitedMs <= 300]).toEqual([[1000], true]);
  }
  expect((await run(running)).units).toEqual(range(7, 1));
});

test('with a concurrency of 1, one socket does it all', async () => {
  const { run, add, network } = oneHost(on([1, 200]), [], { concurrency: 1, end: at(5) });
  add(4, on([71]), [silentUnit()], 1502);
  expect([(await run()).units, network.sockets.mostAtOnce]).toEqual([[1, 200, 71], 1]);
});
