import { eastron, goodwe, huawei } from '@testing/maps';
import {
  clocked,
  finish,
  HOST,
  inverter,
  pass,
  plainRegisters,
  siteWith,
  TARGET,
  withFakeTimers,
} from '@testing/protocol';
import { StandInDevice } from '@tools/stand-in/device';
import * as quirks from '@tools/stand-in/quirks';
import { identityBy } from '../identify/fingerprint';
import { causeOf } from './causes';
import { followUp } from './follow-up';

withFakeTimers();

const USUAL_UNITS = [1, 126, 71, 3, 2, 247, 100, 200, 240, 254, 255, 0];
const unitsAsked = ({ requests }) => [...new Set(requests.map(({ unitId }) => unitId))];
const stepsOf = ({ checks }) =>
  checks.map(({ target }) =>
    `${target.port}/${target.unitId} ${target.framing}`.replace(' tcp', '')
  );

/** Connects, then runs the checks, and holds them to the rules that always apply. */
async function check(site, changes = {}, limitMs = 25000) {
  const target = { ...TARGET, ...changes };
  const inspection = await site.inspect(target);
  site.device.requests.length = 0;
  const [startedAt, offeredAt] = [Date.now(), []];
  const onReport = ({ offers }) => offers.forEach((_, index) => (offeredAt[index] ??= Date.now()));
  const report = await finish(followUp(site.pool, target, inspection, { onReport }));
  expect((offeredAt.at(-1) ?? Date.now()) - startedAt).toBeLessThanOrEqual(limitMs);
  expect(site.network.sockets.mostAtOnce).toBe(1);
  expect(site.network.attempts.filter(({ host }) => host !== HOST)).toEqual([]);
  // Only a unit that has answered is asked for more than its marker and its name.
  const isStray = ({ functionCode, address, unitId }) =>
    (functionCode !== 3 || address < 40000 || address > 40200) &&
    !report.offers.some(({ target }) => target.unitId === unitId);
  expect([site.device.requests.filter(isStray), site.device.writes]).toEqual([[], []]);
  return { ...report, cause: inspection.fault && causeOf(inspection.fault, report.hostIsThere) };
}

const sunSpecOn = (unitId) => ({ [unitId]: inverter() });
const SMA = { 1: plainRegisters(), 3: plainRegisters(), ...sunSpecOn(126) };
const PAUSE = { pauseMs: 2500 };
const LONGER = { timeoutMs: 5000 };
const RTU = { framing: 'rtu' };

test.each([
  ['other-unit: SMA', SMA, [], 502, { unitId: 126 }],
  [
    'other-unit: 71',
    { 1: plainRegisters(), ...sunSpecOn(71) },
    [quirks.silentUnit()],
    502,
    { unitId: 71 },
  ],
  ...USUAL_UNITS.slice(1).map((unitId) => [
    `silent-unit: ${unitId}`,
    sunSpecOn(unitId),
    [quirks.silentUnit()],
    502,
    { unitId },
  ]),
  [
    'silent-unit with a slow slot',
    sunSpecOn(3),
    [quirks.silentUnit(), quirks.slowSlot()],
    502,
    { unitId: 3 },
  ],
  ['gateway: 0A', sunSpecOn(100), [quirks.gateway(0x0a)], 502, { unitId: 100 }],
  ['gateway: 0B', sunSpecOn(240), [quirks.gateway(0x0b)], 502, { unitId: 240 }],
  ['a slow gateway', sunSpecOn(2), [quirks.slow(1500)], 502, { unitId: 2, ...LONGER }],
  [
    'a gateway that is deaf at first',
    sunSpecOn(2),
    [quirks.deafAtFirst()],
    502,
    { unitId: 2, ...PAUSE },
  ],
  ['other-port: SolarEdge', sunSpecOn(1), [quirks.oneClient('refuse')], 1502, {}],
  ['other-port: Kostal', sunSpecOn(71), [quirks.silentUnit()], 1502, { unitId: 71 }],
  [
    'other-port: Huawei',
    { 0: plainRegisters() },
    [quirks.silentUnit(), quirks.deafAtFirst()],
    6607,
    { unitId: 0, ...PAUSE },
  ],
  ['other-port: Huawei on unit 1', sunSpecOn(1), [quirks.deafAtFirst()], 6607, PAUSE],
  ['other-port: an unusual unit', sunSpecOn(247), [quirks.silentUnit()], 1502, { unitId: 247 }],
  ['other-port and other-unit', SMA, [], 1502, { unitId: 126 }],
  ['deaf-at-first', { 1: plainRegisters() }, [quirks.deafAtFirst(2000)], 502, PAUSE],
  ['a slow device', sunSpecOn(1), [quirks.slow(1500)], 502, LONGER],
  [
    'a slow device on unit 126',
    sunSpecOn(126),
    [quirks.silentUnit(), quirks.slow(1500)],
    502,
    { unitId: 126, ...LONGER },
  ],
  [
    'a slow gateway on unit 126',
    sunSpecOn(126),
    [quirks.slow(1500)],
    502,
    { unitId: 126, ...LONGER },
  ],
  [
    'a device that hangs up on a wrong unit',
    sunSpecOn(3),
    [quirks.hangUpWhen(quirks.isAbsentUnit)],
    502,
    { unitId: 3 },
  ],
  [
    'simple-bridge',
    sunSpecOn(2),
    [quirks.simpleBridge({ replyMs: 1500 })],
    502,
    { unitId: 2, ...LONGER },
  ],
  ['not-modbus: a transparent bridge', sunSpecOn(1), [quirks.rtuBridge()], 502, RTU],
  ['a transparent bridge on another port', sunSpecOn(1), [quirks.rtuBridge()], 1502, RTU],
  [
    'a transparent bridge with another unit',
    sunSpecOn(2),
    [quirks.rtuBridge()],
    502,
    { unitId: 2, ...RTU },
  ],
  ...[3, 126, 247].map((unitId) => [
    `a transparent bridge with unit ${unitId}`,
    sunSpecOn(unitId),
    [quirks.rtuBridge()],
    502,
    { unitId, ...RTU },
  ]),
  [
    'a slow device behind a transparent bridge',
    sunSpecOn(1),
    [quirks.rtuBridge({ replyMs: 1500 })],
    502,
    { ...LONGER, ...RTU },
  ],
  ['a slow SMA', SMA, [quirks.slow(1500)], 502, { unitId: 126, ...LONGER }],
])('%s gets an offer that connects when it is taken', async (_, units, oddities, port, cure) => {
  const site = siteWith(units, oddities, port);
  const { offers, state } = await check(site);
  expect([offers[0]?.target, state]).toEqual([{ ...TARGET, port, ...cure }, 'done']);
  for (const { target, finding } of offers) {
    expect((await site.inspect(target)).kind).toBe(finding.kind);
    await pass(60000);
    expect((await site.inspect(target)).kind).toBe(finding.kind);
  }
});

describe.each([0x0b, 'silence'])('slow-gateway, with %s for an absent unit', (refusal) => {
  test.each([
    [2000, [2, 3]],
    [3000, [2, 3]],
    [3000, [3]],
    [3000, [126]],
  ])('after %i ms: one of units %j is offered, once the bus has drained', async (absentMs, ids) => {
    const units = Object.assign({}, ...ids.map(sunSpecOn));
    const site = siteWith(units, [quirks.slowGateway({ absentMs, refusal })]);
    const { offers } = await check(site, {}, 30000);
    expect(offers).toMatchObject([{ target: { timeoutMs: 1000, pauseMs: 0, framing: 'tcp' } }]);
    expect(ids).toContain(offers[0].target.unitId);
    expect((await site.inspect(offers[0].target)).kind).toBe('sunspec');
  });
});

/** Data takes 1.5 s, and a refusal no time. */
const slowData = {
  deliver: ({ link }, reply, next) => link.after(reply[7] & 0x80 ? 0 : 1500, () => next(reply)),
};

test.each([
  ['GoodWe', { 247: goodwe() }, [quirks.silentUnit()], 502, { unitId: 247 }],
  ['GoodWe', { 247: goodwe() }, [slowData], 502, { unitId: 247, ...LONGER }],
  ['Huawei', { 0: huawei() }, [quirks.silentUnit()], 502, { unitId: 0 }],
  ['Huawei', { 1: huawei() }, [quirks.deafAtFirst()], 502, PAUSE],
  ['Eastron', { 1: eastron() }, [quirks.rtuBridge()], 8899, RTU],
  ['Eastron', { 2: eastron() }, [quirks.rtuBridge()], 8899, { unitId: 2, ...RTU }],
  ['Eastron', { 1: eastron() }, [], 8899, {}],
  ['Acme', sunSpecOn(1), [slowData], 502, LONGER],
])(
  'an offer names the %s that is there, which then opens (case %#)',
  async (make, units, oddities, port, cure) => {
    const site = siteWith(units, oddities, port);
    const [{ target, finding }] = (await check(site, {}, 30000)).offers;
    expect([target, identityBy(finding.fingerprint).manufacturer]).toEqual([
      { ...TARGET, port, ...cure },
      make,
    ]);
    await pass(60000);
    expect((await site.inspect(target)).kind).toBe(finding.kind);
  }
);

test('a slow gateway that keeps answering is given the time to reach its last usual unit', async () => {
  const site = siteWith(sunSpecOn(254), [quirks.slowGateway({ absentMs: 3000 })]);
  expect((await check(site, {}, 45000)).offers).toMatchObject([{ target: { unitId: 254 } }]);
});

test('a device that is slow and on one of the last usual units is offered both', async () => {
  const site = siteWith(sunSpecOn(254), [quirks.silentUnit(), quirks.slow(1500)]);
  const { offers } = await check(site, {}, 30000);
  expect(offers).toMatchObject([{ target: { unitId: 254, ...LONGER } }]);
});

test.each([2500, 3000, 4000])(
  'simple-bridge: a device that takes %i ms is offered',
  async (replyMs) => {
    const site = siteWith(sunSpecOn(1), [quirks.simpleBridge({ replyMs })]);
    const { offers } = await check(site, {}, 70000);
    expect(offers).toMatchObject([{ target: { ...TARGET, ...LONGER } }]);
  }
);

test('a server that hangs up on RTU is offered Modbus TCP', async () => {
  const { pool } = siteWith(inverter());
  const dropped = { kind: 'failed', fault: { kind: 'dropped' } };
  const { offers, checks } = await finish(followUp(pool, { ...TARGET, ...RTU }, dropped));
  expect([offers[0].target, checks[0].target]).toEqual([TARGET, TARGET]);
});

test('a transparent bridge is offered by the first check, and a gateway is offered back', async () => {
  const steps = stepsOf(await check(siteWith(inverter(), [quirks.rtuBridge()])));
  expect([...new Set(steps)]).toEqual(['502/1 rtu']);
  expect((await check(siteWith(inverter()), RTU)).offers).toMatchObject([{ target: TARGET }]);
});

test.each([
  ['connect', { kind: 'connect', reason: 'timeout' }],
  ['reply', { kind: 'timeout' }],
])('a lost %s leaves the settings as they were', async (_, fault) => {
  const { pool } = siteWith(inverter());
  const { offers } = await finish(followUp(pool, TARGET, { kind: 'failed', fault }));
  expect(offers).toMatchObject([{ target: TARGET }]);
});

test('the checks end at the first cure, which names the maker', async () => {
  const report = await check(siteWith(sunSpecOn(71), [], 1502));
  expect(stepsOf(report)).toEqual(['1502/1', '1502/71']);
  expect(report.offers).toMatchObject([{ finding: { identity: { manufacturer: 'Acme' } } }]);
});

test('a device on 502 is found from a mistyped port', async () => {
  expect((await check(siteWith(inverter()), { port: 503 })).offers).toMatchObject([
    { target: TARGET },
  ]);
});

test('a mute port gets the other framing, the known combinations, then the units', async () => {
  const report = await check(siteWith(inverter(), [quirks.mute()]));
  expect(stepsOf(report)).toEqual([
    ...[1, 2, 3, 126, 247].map((unitId) => `502/${unitId} rtu`),
    ...['1502/1', '6607/0', '8899/1 rtu'],
    ...[1, 126, 2, 3, 71, 1, ...USUAL_UNITS.slice(5)].map((unitId) => `502/${unitId}`),
  ]);
  expect(report).toMatchObject({ offers: [], state: 'done', cause: 'no-reply' });
});

test('the checks run out of time after 25 s', async () => {
  const site = siteWith(inverter(), [quirks.mute()]);
  site.network.add(HOST, 1502, new StandInDevice({}, [quirks.mute()]));
  expect((await check(site)).state).toBe('out-of-time');
  expect(site.network.sockets.open).toBe(0);
});

test('gateway: the usual units are asked, but never 0', async () => {
  const site = siteWith(sunSpecOn(0));
  expect(await check(site)).toMatchObject({ offers: [], cause: 'no-unit' });
  expect(unitsAsked(site.device)).toEqual([126, 2, 3, 71, ...USUAL_UNITS.slice(5, -1)]);
});

test('a generic device is asked on units 126 and 71 only', async () => {
  const site = siteWith({ 1: plainRegisters(), 126: plainRegisters() });
  expect((await check(site)).offers).toEqual([]);
  expect(unitsAsked(site.device)).toEqual([126, 71]);
});

test('not-modbus: no unit ID is tried on another protocol', async () => {
  const site = siteWith(inverter(), [quirks.echo()]);
  expect((await check(site)).cause).toBe('not-modbus');
  expect(site.device.requests).toEqual([]);
});

test.each([
  ['unreachable', [502, 1502, 6607, 8899, 80, 443], []],
  ['filtered', [502, 1502, 6607, 8899, 80], []],
  ['filtered', [502, 1502, 6607, 8899], [80]],
])('%s: silence on %j, with %j open', async (cause, silentPorts, openPorts) => {
  const site = siteWith({}, [], 80);
  for (const port of silentPorts)
    site.network.add(HOST, port, new StandInDevice({}, [quirks.switchedOff('ignore')]));
  expect((await check(site)).cause).toBe(cause);
  expect([site.device.counts.connections, site.device.requests.length]).toEqual([
    openPorts.length,
    0,
  ]);
});

test('nothing is checked after a denial', async () => {
  const site = siteWith(inverter());
  site.network.isDenied = true;
  expect((await check(site)).checks).toEqual([]);
});

describe('stopping', () => {
  const TIMED_OUT = { kind: 'failed', fault: { kind: 'timeout' } };

  test('Cancel ends the running check at once, and each check was reported as it ran', async () => {
    const { pool, network } = siteWith(inverter(), [quirks.mute()]);
    const controller = new AbortController();
    const lastOutcomes = [];
    const onReport = ({ checks }) => lastOutcomes.push(checks.at(-1).result?.kind ?? 'running');
    setTimeout(() => controller.abort(), 500);
    const work = followUp(pool, TARGET, TIMED_OUT, { signal: controller.signal, onReport });
    expect(await clocked(work)).toMatchObject([{ state: 'stopped' }, 500]);
    expect(lastOutcomes).toEqual(['running', 'stopped']);
    expect([network.sockets.open, jest.getTimerCount()]).toEqual([0, 0]);
  });

  test('a cancel that came first gives a report too', async () => {
    const { pool, network } = siteWith(inverter());
    const report = await followUp(pool, TARGET, TIMED_OUT, { signal: AbortSignal.abort() });
    expect([report.state, report.checks, network.attempts]).toEqual(['stopped', [], []]);
  });

  test("the user's own read goes first, and the checks carry on", async () => {
    const { pool, device } = siteWith(plainRegisters(), [quirks.silentUnit(), quirks.slowSlot()]);
    const checks = followUp(pool, TARGET, { kind: 'modbus', fingerprint: { sunspec: 'absent' } });
    await pass(500);
    expect(await finish(pool.run(TARGET, {}, (client) => client.readHolding(1, 0, 1)))).toEqual([
      1000,
    ]);
    expect([(await finish(checks)).state, unitsAsked(device)]).toEqual(['done', [126, 1, 71]]);
  });
});
