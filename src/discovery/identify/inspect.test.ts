import { inverter, plainRegisters, siteWith, TARGET, withFakeTimers } from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { causeOf, kindOf } from '../checks/causes';
import { inspect } from './inspect';

withFakeTimers();

const generic = (fingerprint) => ({ kind: 'modbus', fingerprint });
const firstRequests = (count, refusal) =>
  quirks.refuseWhen(({ device }) => device.requests.length <= count, refusal);

test('a generic device is asked for two holding registers at each base, and again at the first', async () => {
  const site = siteWith(plainRegisters());
  expect(await site.inspect()).toMatchObject(generic({ sunspec: 'absent' }));
  expect(
    site.device.requests.map(({ functionCode, address, count }) => [functionCode, address, count])
  ).toEqual([
    [3, 40000, 2],
    [3, 0, 2],
    [3, 50000, 2],
    [3, 40000, 2],
  ]);
});

test('the stages come in order', async () => {
  const stages = [];
  await inspect(siteWith(inverter()).pool, TARGET, { onStage: (stage) => stages.push(stage) });
  expect(stages).toEqual(['connecting', 'identifying', 'listing']);
});

test('a slow device answers only within a long enough timeout', async () => {
  const site = siteWith(inverter(), [quirks.slow(1500)]);
  expect(await site.inspect()).toEqual({ kind: 'failed', fault: { kind: 'timeout' } });
  expect(await site.inspect({ timeoutMs: 2000 })).toMatchObject({ kind: 'sunspec', partial: null });
});

test('a lost connect is repeated, and an absent host is given up after three', async () => {
  const site = siteWith(inverter(), [quirks.lostFirstPacket()]);
  expect(await site.inspect()).toMatchObject({ kind: 'sunspec', partial: null });
  expect(await site.inspect({ host: '10.0.0.6' })).toEqual({
    kind: 'failed',
    fault: { kind: 'connect', reason: 'timeout' },
  });
  expect(site.network.attempts).toHaveLength(2 + 3);
});

describe.each([
  ['alone', []],
  ['with a slow slot that refuses', [quirks.slowSlot()]],
  ['with a slow slot that ignores', [quirks.slowSlot('ignore')]],
  ['with a slow slot that drops', [quirks.slowSlot('accept-and-drop')]],
])('silent-address %s', (_, more) => {
  test.each([0, 50000])('moves on to base %i', async (base) => {
    const site = siteWith(inverter({}, { base }), [quirks.silentAddress(), ...more]);
    expect(await site.inspect()).toMatchObject({ kind: 'sunspec', base, partial: null });
  });

  test('leaves a generic device generic', async () => {
    const site = siteWith(plainRegisters(), [quirks.silentAddress(), ...more]);
    expect(await site.inspect()).toMatchObject(generic({ sunspec: 'silent', gaveData: true }));
  });
});

describe('a device that hangs up on an address outside its map', () => {
  const knowsOnly = (base) =>
    quirks.hangUpWhen(({ request }) => request.address < base || request.address > base + 1000);

  test.each([0, 50000])('is found at base %i', async (base) => {
    const site = siteWith(inverter({}, { base }), [knowsOnly(base)]);
    expect(await site.inspect()).toMatchObject({ kind: 'sunspec', base, partial: null });
  });

  test('is Modbus without SunSpec, though not for certain', async () => {
    const site = siteWith(plainRegisters(), [knowsOnly(0)]);
    expect(await site.inspect()).toMatchObject(generic({ sunspec: 'silent' }));
  });
});

test.each([
  ['a run of hang-ups', quirks.hangUpWhen(({ device }) => device.requests.length <= 4)],
  ['one lost reply', firstRequests(1, 'silence')],
  ['a busy spell', firstRequests(4, 6)],
  ['a gateway that misses one answer', firstRequests(1, 0x0b)],
])('%s does not hide SunSpec', async (_, quirk) => {
  expect(await siteWith(inverter(), [quirk]).inspect()).toMatchObject({
    kind: 'sunspec',
    base: 40000,
  });
});

test('busy: a device that stays busy is not written off as generic', async () => {
  expect(await siteWith(inverter(), [quirks.busyEvery(1)]).inspect()).toMatchObject(
    generic({ sunspec: 'silent', gaveData: false })
  );
});

test.each([
  ['a closed port', quirks.switchedOff(), 'none', 'refused'],
  ['a silent host', quirks.switchedOff('ignore'), 'none', 'unreachable'],
  ['a host that hangs up', quirks.switchedOff('accept-and-drop'), 'error', 'dropped'],
  ['not-modbus: a bridge that ignores the request', quirks.mute(), 'error', 'no-reply'],
  ['not-modbus: an echo', quirks.echo(), 'error', 'not-modbus'],
  [
    'not-modbus: a web server',
    quirks.otherProtocol('HTTP/1.1 400 Bad Request\r\n\r\n'),
    'error',
    'not-modbus',
  ],
  ['not-modbus: a short prompt', quirks.otherProtocol('> '), 'error', 'not-modbus'],
  ['wrong-echo: transaction 0', quirks.zeroTransaction(), 'error', 'not-modbus'],
  ['wrong-count', quirks.wrongCount(1), 'error', 'not-modbus'],
  ['gateway: 0A', quirks.refuseWhen(() => true, 0x0a), 'modbus', 'no-unit'],
  ['gateway: 0B', quirks.refuseWhen(() => true, 0x0b), 'modbus', 'no-unit'],
])('%s has its kind and cause', async (_, quirk, kind, cause) => {
  const { fault } = await siteWith(inverter(), [quirk]).inspect();
  expect([kindOf(fault), causeOf(fault)]).toEqual([kind, cause]);
});

test('a denied permission is not blamed on the device', async () => {
  const site = siteWith(inverter());
  site.network.isDenied = true;
  expect(causeOf((await site.inspect()).fault, true)).toBe('denied');
});

const imageOf = (SN: string, ids: number[]) =>
  new SunSpecImage([commonModel({ SN }), ...ids.map((id) => ({ id, values: {} }))]);
const summaryOf = ({ identity, models, partial }) =>
  `${identity?.serial}: ${models.map(({ id }) => id)}${partial ? ' (partial)' : ''}`;

test.each(['a reconnect', 'a gateway’s 0B'])(
  'a swap with %s at any request of the walk gives one device’s name and models',
  async (how) => {
    const seen = new Set();
    for (let at = 1; at <= 8; at++) {
      const isSwap = ({ device }) => {
        if (device.requests.length !== at) return false;
        device.units[1] = imageOf('B', [103, 120, 203, 124]);
        return true;
      };
      const swap =
        how === 'a reconnect' ? quirks.hangUpWhen(isSwap) : quirks.refuseWhen(isSwap, 0x0b);
      seen.add(summaryOf(await siteWith(imageOf('A', [103, 120, 121, 122]), [swap]).inspect()));
    }
    expect([...seen]).toEqual(['B: 1,103,120,203,124', 'A: 1,103,120,121,122']);
  }
);

describe('waking-up, from any request of Connect on', () => {
  const image = imageOf('A', [103, 120, 121, 122]);
  const serial = image.slot(1, 'SN');
  test.each([
    ['one reply of zeros', 1, quirks.wakingUp('zeros')],
    ['two replies of zeros', 2, quirks.wakingUp('zeros')],
    ['one exception 02', 1, quirks.wakingUp(2)],
    ['zeros for the serial number', 1, quirks.wakingUp('zeros', serial.start, serial.end)],
  ])('after %s the device is listed whole', async (_, count, quirk) => {
    for (let from = 1; from <= 6; from++) {
      const waking = {
        answer: (exchange, next) => {
          const since = exchange.device.requests.length - from;
          return since >= 0 && since < count ? quirk.answer(exchange, next) : next();
        },
      };
      expect(summaryOf(await siteWith(image, [waking]).inspect())).toBe('A: 1,103,120,121,122');
    }
  });
});
