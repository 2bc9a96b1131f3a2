import * as fc from 'fast-check';
import { readWith } from '@testing/points';
import { pass, range, SEEDED, siteWith, valuesOf, withFakeTimers } from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';
import { plainPoint } from './point';
import { RETEST_AFTER_MS } from './read-limit';
import { slotAt } from './slot';
import { slotSource } from './slot-source';

withFakeTimers();

const word = (address, table = 'holding') => slotAt(table, address, plainPoint('', 'uint16', 1));

/** Each of the `served` holding registers holds its own address. */
function setUp(served: number[], slots, oddities = [], options = {}) {
  const registers = new RegisterMap().set('input', 5, [55]).set('coil', 6, [1]);
  for (const address of served) registers.set('holding', address, [address]);
  const site = siteWith(registers, oddities);
  const reader = slotSource('test', slots, options).open(site.limit);
  const poll = async () => valuesOf(await readWith(site, reader));
  const requestsOfPoll = async () => {
    site.device.requests.length = 0;
    await poll();
    return site.device.requests.map(({ address, count }) => [address, count]);
  };
  return { ...site, registers, poll, requestsOfPoll };
}

test('points of several tables come back in the order given, gaps bridged', async () => {
  const slots = [word(40), word(5, 'input'), word(10), word(6, 'coil')];
  const site = setUp(range(100), slots);
  const reader = slotSource('test', slots).open(site.limit);
  const readings = await readWith(site, reader);
  expect(readings.map(({ value }) => value.exact)).toEqual(['40', '55', '10', '1']);
  expect(site.device.requests).toHaveLength(3);
});

test('requests keep to the stated size and blocks', async () => {
  const options = { maxCount: 20, blocks: [{ table: 'holding', address: 0, count: 12 }] };
  const slots = [0, 10, 12, 20, 40].map((at) => word(at));
  expect(await setUp(range(100), slots, [], options).requestsOfPoll()).toEqual([
    [0, 11],
    [12, 9],
    [40, 1],
  ]);
});

describe.each([
  ['an exception', () => []],
  ['silence', () => [quirks.silentAddress()]],
])('with refusal by %s', (_, oddities) => {
  const slots = [0, 10, 30, 40].map((at) => word(at));

  test('only the refused gap is avoided, and it is no size limit', async () => {
    const site = setUp([...range(11), ...range(11, 30)], slots, oddities());
    expect(await site.poll()).toEqual({ 0: '0', 10: '10', 30: '30', 40: '40' });
    await pass(RETEST_AFTER_MS);
    expect(await site.requestsOfPoll()).toEqual([
      [0, 11],
      [30, 11],
    ]);
    expect(site.limit.maxCount).toBe(125);
  });

  test('a refused block spoils only its own points, until it is served', async () => {
    const site = setUp(range(11, 30), slots, oddities());
    const unreadable = '(unreadable)';
    expect(await site.poll()).toEqual({ 0: unreadable, 10: unreadable, 30: '30', 40: '40' });
    site.registers.set('holding', 0, range(30));
    await pass(RETEST_AFTER_MS);
    expect(await site.poll()).toMatchObject({ 0: '0', 10: '10' });
  });
});

test('a block that stays busy spoils only its own points', async () => {
  const busy = quirks.refuseWhen(({ request }) => request.address >= 500, 6);
  const site = setUp(range(600), [word(500), word(0)], [busy]);
  expect(await site.poll()).toEqual({ 0: '0', 500: '(unreadable)' });
});

test.each([
  ['timeout', quirks.mute()],
  ['exception', quirks.refuseWhen(() => true, 6)],
  ['exception', quirks.refuseWhen(() => true, 4)],
  ['exception', quirks.refuseWhen(() => true, 0x0b)],
])('a device that only gives a %s fails the read, and teaches nothing', async (kind, quirk) => {
  const site = setUp(range(50), [word(0), word(20), word(40)], [quirk]);
  await expect(site.poll()).rejects.toMatchObject({ fault: { kind } });
  site.setQuirks();
  // Just after a timeout the client adds a request to rule out a late reply, so the next poll counts.
  await site.poll();
  expect(await site.requestsOfPoll()).toEqual([[0, 41]]);
});

test('a dead device is noticed also when all its points are unreadable', async () => {
  const site = setUp([], [word(0)]);
  expect(await site.poll()).toEqual({ 0: '(unreadable)' });
  site.setQuirks(quirks.mute());
  await expect(site.poll()).rejects.toMatchObject({ fault: { kind: 'timeout' } });
});

test('hundreds of refused gaps lose no point', async () => {
  const addresses = range(400).map((index) => index * 2);
  const site = setUp(
    addresses,
    addresses.map((at) => word(at))
  );
  expect(Object.values(await site.poll())).toEqual(addresses.map(String));
});

test('whatever is served is read, and the second poll meets no refusal', async () => {
  const addresses = fc.uniqueArray(fc.nat(200), { maxLength: 25 });
  const property = fc.asyncProperty(
    addresses,
    addresses,
    fc.integer({ min: 1, max: 125 }),
    async (wanted, missing, maxCount) => {
      const served = range(201).filter((at) => !missing.includes(at));
      const slots = wanted.map((at) => word(at));
      const site = setUp(served, slots, [quirks.shortReads(maxCount)]);
      const expected = wanted.map((at) => [at, missing.includes(at) ? '(unreadable)' : String(at)]);
      expect(await site.poll()).toEqual(Object.fromEntries(expected));
      site.tally.refusals = 0;
      await site.poll();
      if (wanted.some((at) => !missing.includes(at))) expect(site.tally.refusals).toBe(0);
    }
  );
  await fc.assert(property, { ...SEEDED, numRuns: 60 });
});
