import {
  clocked,
  faultFrom,
  finish,
  HOST,
  pass,
  plainRegisters,
  range,
  siteWith,
  TARGET,
  withFakeTimers,
} from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { Cancelled } from '@/utils/async';
import { ModbusClient } from './client';
import { faultOf } from './errors';

withFakeTimers();

async function connected(...oddities) {
  const site = siteWith(plainRegisters(), oddities);
  return { ...site, client: await site.client() };
}

async function expectReadsToWork(client: ModbusClient, times = 4) {
  for (const address of range(times)) {
    expect(await finish(client.readHolding(1, address, 2))).toEqual(range(2, 1000 + address));
  }
}

test('each call uses its own function and table', async () => {
  const registers = plainRegisters().set('input', 5, [7, 8]).set('discrete', 3, [1, 0, 1]);
  const site = siteWith({ 9: registers });
  const client = await site.client();
  await client.writeCoil(9, 1, true);
  await client.writeRegister(9, 0, 0xffff);
  await client.writeRegisters(9, 1, [1, 2]);
  expect(await client.readCoils(9, 0, 2)).toEqual([false, true]);
  expect(await client.readDiscrete(9, 3, 3)).toEqual([true, false, true]);
  expect(await client.readHolding(9, 0, 4)).toEqual([0xffff, 1, 2, 1003]);
  expect(await client.readInput(9, 5, 2)).toEqual([7, 8]);
  expect(site.device.requests.map((each) => each.functionCode)).toEqual([5, 6, 16, 1, 2, 3, 4]);
});

test('an exception is a typed fault, and the connection is kept', async () => {
  const { client, device } = await connected();
  expect(await faultFrom(client.readHolding(1, 999, 1))).toEqual({ kind: 'exception', code: 2 });
  await expectReadsToWork(client);
  expect(device.counts.connections).toBe(1);
});

test('a timeout comes at the deadline and closes the socket', async () => {
  const { client, network } = await connected(quirks.slow(1500));
  expect(await clocked(client.readHolding(1, 0, 1).catch(faultOf))).toEqual([
    { kind: 'timeout' },
    1000,
  ]);
  expect(network.sockets.open).toBe(0);
});

test.each([
  ['refused', HOST, 503],
  ['timeout', '10.0.0.6', 502],
])('a connect can end as %s', async (reason, host, port) => {
  const { network } = siteWith(plainRegisters());
  const client = new ModbusClient(network.openSocket);
  expect(await faultFrom(client.connect(host, port, 300))).toEqual({ kind: 'connect', reason });
  expect([network.attempts.length, network.sockets.open]).toEqual([1, 0]);
});

test('an invalid request is never sent', async () => {
  const { client, device } = await connected();
  await expect(client.writeRegister(1, 0, -1)).rejects.toThrow(RangeError);
  expect(device.requests).toEqual([]);
});

test('transaction IDs wrap without becoming 0', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.99996);
  const { client, device } = await connected();
  random.mockRestore();
  await expectReadsToWork(client);
  expect(device.requests.map((each) => each.transactionId)).toEqual([65533, 65534, 65535, 1]);
});

describe('connections', () => {
  test.each([
    ['refuse', { kind: 'connect', reason: 'refused' }],
    ['ignore', { kind: 'connect', reason: 'timeout' }],
    ['accept-and-drop', { kind: 'dropped' }],
  ])('one-client: behind another client, "%s" is a fault until it leaves', async (how, fault) => {
    const { client: other, pool } = await connected(quirks.oneClient(how));
    const read = () => pool.run(TARGET, {}, (client) => client.readHolding(1, 0, 1));
    expect(await faultFrom(read())).toEqual(fault);
    await other.close();
    expect(await finish(read())).toEqual([1000]);
  });

  test('one-client: a client that was pushed out comes back for its next read', async () => {
    const site = siteWith(plainRegisters(), [quirks.oneClient('drop-first')]);
    const client = await site.client();
    await site.client();
    await expectReadsToWork(client);
    expect(site.device.counts.connections).toBe(3);
  });

  test('few-slots: timeouts and cancels close in good order, so no slot is lost', async () => {
    const { client, device, setQuirks } = await connected(quirks.fewSlots(), quirks.mute());
    for (let round = 0; round < 6; round++) {
      await client.connect(HOST, 502, 1000);
      expect(await faultFrom(client.readHolding(1, 0, 1))).toEqual({ kind: 'timeout' });
      const controller = new AbortController();
      await client.connect(HOST, 502, 1000, { signal: controller.signal });
      setTimeout(() => controller.abort(), 10);
      await expect(finish(client.readHolding(1, 0, 1))).rejects.toThrow(Cancelled);
      expect(device.links.size).toBe(0);
    }
    setQuirks(quirks.fewSlots());
    await client.connect(HOST, 502, 1000);
    await expectReadsToWork(client);
  });

  describe.each(['refuse', 'ignore', 'accept-and-drop'])('slow-slot (%s)', (how) => {
    test('a read just after a close waits for the slot', async () => {
      const { client, network } = await connected(quirks.slowSlot(how));
      await expectReadsToWork(client);
      await client.close();
      await expectReadsToWork(client);
      expect(network.attempts).toHaveLength(3);
    });

    test('so does a read just after a timeout', async () => {
      const { client } = await connected(quirks.slowSlot(how), quirks.silentAddress());
      expect(await faultFrom(client.readHolding(1, 999, 1))).toEqual({ kind: 'timeout' });
      await expectReadsToWork(client);
    });
  });

  test('slow-slot: there is one retry, and no more', async () => {
    const { client, network } = await connected(quirks.slowSlot('refuse', 60000));
    await client.close();
    expect(await faultFrom(client.readHolding(1, 0, 1))).toMatchObject({ reason: 'refused' });
    expect(network.attempts).toHaveLength(3);
  });

  test('slow-slot: a cancelled wait leaves the retry to the next call', async () => {
    const { client } = await connected(quirks.slowSlot());
    await client.close();
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 100);
    const { signal } = controller;
    await expect(finish(client.connect(HOST, 502, 1000, { signal }))).rejects.toThrow(Cancelled);
    await finish(client.connect(HOST, 502, 1000));
    await expectReadsToWork(client);
  });

  test('deaf-at-first: only a pause helps, and it follows every reconnect', async () => {
    const { client, device } = await connected(quirks.deafAtFirst(2000));
    expect(await faultFrom(client.readHolding(1, 0, 1))).toEqual({ kind: 'timeout' });
    await finish(client.connect(HOST, 502, 1000, { pauseMs: 2500 }));
    await expectReadsToWork(client);
    device.hangUpAll();
    await expectReadsToWork(client);
  });

  test('idle-close: a write opens no connection, and goes out only after reopen()', async () => {
    const { client, device } = await connected(quirks.idleClose(500));
    await expectReadsToWork(client);
    await pass(600);
    expect(await faultFrom(client.writeRegister(1, 100, 7))).toEqual({
      kind: 'connect',
      reason: 'closed',
    });
    expect([device.counts.connections, device.writes.length]).toEqual([1, 0]);
    await finish(client.reopen());
    await finish(client.writeRegister(1, 100, 7));
    expect([device.counts.connections, device.writes.length]).toEqual([2, 1]);
  });

  test.each([
    ['at once', []],
    ['with a slow slot', [quirks.slowSlot()]],
  ])('idle-close: a read that is hung up on is repeated %s', async (_, more) => {
    const { client, device } = await connected(quirks.hangUpEvery(3), ...more);
    await expectReadsToWork(client, 6);
    expect(device.counts.connections).toBe(3);
  });

  test.each([
    ['before the next', quirks.lateReply],
    ['twice at once', quirks.doubleReply],
  ])('late-reply: a reply that comes %s is skipped', async (_, quirk) => {
    const { client, device } = await connected(quirk());
    await expectReadsToWork(client, 20);
    expect(device.counts.connections).toBe(1);
  });

  test('late-reply: old replies do not extend the deadline', async () => {
    let first;
    const { client } = await connected({
      deliver: ({ link }, reply, next) => {
        if (!first) return next((first = reply));
        [400, 800, 1200].forEach((ms) => link.after(ms, () => next(first)));
      },
    });
    await client.readHolding(1, 0, 1);
    expect(await clocked(client.readHolding(1, 1, 1).catch(faultOf))).toEqual([
      { kind: 'timeout' },
      1000,
    ]);
  });

  test.each([
    ['a shorter read and one repeat', [], [2, 1, 2]],
    [
      'a repeat for each where a shorter read is refused',
      [quirks.wholePoints(new Set([1]))],
      [2, 1, 2, 2, 2],
    ],
  ])('late-reply: after three timeouts, ruling theirs out costs %s', async (_, more, counts) => {
    const { client, device, setQuirks } = await connected(quirks.mute());
    for (const address of [10, 20, 30]) await faultFrom(client.readHolding(1, address, 2));
    setQuirks(quirks.slow(100), ...more);
    device.requests.length = 0;
    expect(await finish(client.readHolding(1, 0, 2))).toEqual([1000, 1001]);
    expect(device.requests.map(({ count }) => count)).toEqual(counts);
  });

  test('busy: a read is repeated', async () => {
    const { client, tally } = await connected(quirks.busyEvery(2));
    await expectReadsToWork(client);
    expect(tally.refusals).toBe(3);
  });

  test.each([
    [{ kind: 'exception', code: 6 }, quirks.busyEvery(1)],
    [{ kind: 'dropped' }, quirks.hangUpEvery(1)],
  ])('lasting %j is one failure, within one small budget', async (fault, quirk) => {
    const { client, device } = await connected(quirk);
    const [seen, elapsedMs] = await clocked(client.readHolding(1, 0, 1).catch(faultOf));
    expect([seen, device.requests.length]).toEqual([fault, 4]);
    expect(elapsedMs).toBeLessThan(1000);
  });
});

describe('device identification', () => {
  const texts = { vendor: 'Acme', product: 'M-100', revision: 'V2.11' };

  test.each([3, 2, 1])('is collected at %i objects to a reply', async (perReply) => {
    const { client, device } = await connected(quirks.identifies(texts, perReply));
    expect(await finish(client.readIdentification(1))).toEqual(texts);
    expect(device.requests).toHaveLength(Math.ceil(3 / perReply));
  });

  test('has its padding removed', async () => {
    const padded = { vendor: ' Acme\0junk', product: 'M-100\xff\xff', revision: 'V2.11  ' };
    const { client } = await connected(quirks.identifies(padded));
    expect(await finish(client.readIdentification(1))).toEqual(texts);
  });

  test('ends although the device always promises more', async () => {
    const { client, device } = await connected(quirks.identifies(texts, 0));
    expect(await client.readIdentification(1)).toEqual({ vendor: '', product: '', revision: '' });
    expect(device.requests).toHaveLength(1);
  });

  test.each([
    [{ kind: 'exception', code: 1 }, []],
    [{ kind: 'dropped' }, [quirks.hangUpEvery(1)]],
  ])('is asked for once where it ends as %j', async (fault, oddities) => {
    const { client, device } = await connected(...oddities);
    expect(await faultFrom(client.readIdentification(1))).toEqual(fault);
    expect(device.requests).toHaveLength(1);
  });
});

test('a device that closes after every reply is read on a connection for each', async () => {
  const { client, device } = await connected(quirks.closesAfterReply());
  await expectReadsToWork(client, 10);
  // Each read but the first is sent once in vain, before the FIN has arrived.
  expect([device.counts.connections, device.requests.length]).toEqual([10, 10 + 9]);
});

describe('stuck-write', () => {
  test('a write that timed out in an outage never lands after a later one', async () => {
    const { client, network, device } = await connected();
    network.outageAtNextWrite(1500);
    expect(await faultFrom(client.writeRegister(1, 0, 0))).toEqual({ kind: 'timeout' });
    await pass(1000);
    await finish(client.reopen());
    await finish(client.writeRegister(1, 0, 80));
    await pass(10000);
    expect([await finish(client.readHolding(1, 0, 1)), device.writes.length]).toEqual([[80], 1]);
  });

  test('the stand-in does deliver what an orderly close leaves behind', async () => {
    const { client, network, device } = await connected();
    network.outage(1500);
    expect(await faultFrom(client.readHolding(1, 0, 1))).toEqual({ kind: 'timeout' });
    expect(device.requests).toHaveLength(0);
    await pass(10000);
    expect([device.requests.length, device.links.size]).toEqual([1, 0]);
  });

  test('a write that was answered, even with an exception, closes in good order', async () => {
    const { client, device } = await connected();
    await faultFrom(client.writeRegister(1, 999, 1));
    await client.close();
    expect([device.links.size, device.counts.resets]).toEqual([0, 0]);
  });
});

describe('frames', () => {
  test.each(range(12, 1))('split: a 13-byte reply cut after byte %i', async (at) => {
    const { client } = await connected(quirks.split(at));
    await expectReadsToWork(client);
    await finish(client.writeRegisters(1, 50, [1, 2]));
    expect(await faultFrom(client.readHolding(1, 999, 1))).toEqual({ kind: 'exception', code: 2 });
  });

  test.each(range(25, 1))('split: two joined replies cut after byte %i', async (at) => {
    await expectReadsToWork((await connected(quirks.lateReply(), quirks.split(at))).client);
  });

  test.each([0, 2, 6, 0xffff])(
    'wrong-length: a declared length of %i is ignored',
    async (length) => {
      const { client } = await connected(quirks.wrongLength(length), quirks.lateReply());
      await expectReadsToWork(client);
      expect(await client.readHolding(1, 0, 125)).toEqual(range(125, 1000));
      expect(await faultFrom(client.readHolding(1, 999, 1))).toEqual({
        kind: 'exception',
        code: 2,
      });
    }
  );

  describe.each([
    ['zeros', Buffer.alloc(1024)],
    ['FF', Buffer.alloc(1024, 0xff)],
    ['one byte', Buffer.of(3)],
    ['a ramp', Buffer.from(range(1024))],
  ])('stray-bytes: %s', (_, junk) => {
    test.each([
      ['joined to the reply', quirks.strayBytes],
      ['in a later packet', quirks.lateStrayBytes],
    ])('%s', async (_, quirk) => {
      const { client, device } = await connected(quirk(junk));
      await expectReadsToWork(client, 30);
      expect(device.counts.connections).toBe(1);
    });
  });

  test.each([0, 255])('wrong-echo: a reply from unit %i is accepted', async (unitId) => {
    await expectReadsToWork((await connected(quirks.wrongUnit(unitId))).client);
  });

  test('wrong-echo: a reply with transaction 0 is refused and named', async () => {
    const { client } = await connected(quirks.zeroTransaction());
    expect(await faultFrom(client.readHolding(1, 0, 2))).toEqual({
      kind: 'bad-reply',
      reason: 'wrong-transaction',
    });
  });

  test.each([
    ['one word more', quirks.wrongCount(1)],
    ['one word fewer', quirks.wrongCount(-1)],
    ['no words', quirks.wrongCount(-4)],
    ['fewer bytes than it declares', { deliver: (_, reply, next) => next(reply.subarray(0, -2)) }],
  ])('wrong-count: %s gives no values', async (_, quirk) => {
    const { client, setQuirks } = await connected(quirk);
    expect(await faultFrom(client.readHolding(1, 0, 4))).toEqual({
      kind: 'bad-reply',
      reason: 'wrong-size',
    });
    setQuirks();
    await expectReadsToWork(client);
  });

  test('a flood in place of a reply is cut off long before the timeout', async () => {
    const { client, device } = await connected(quirks.flood());
    const [fault, elapsedMs] = await clocked(client.readHolding(1, 0, 1).catch(faultOf));
    expect([fault, device.links.size]).toEqual([{ kind: 'bad-reply', reason: 'flood' }, 0]);
    expect(elapsedMs).toBeLessThan(10);
  });

  test('a flood on an idle connection is cut off', async () => {
    const { client, device } = await connected();
    for (const link of device.links) range(10).forEach(() => link.send(Buffer.alloc(4096)));
    await pass(0);
    expect(device.links.size).toBe(0);
    await expectReadsToWork(client);
  });
});

describe.each([
  ['writeRegister', 7],
  ['writeRegisters', [7, 8]],
  ['writeCoil', true],
])('%s is sent once', (call, value) => {
  test.each([
    ['dropped', quirks.hangUpEvery(1)],
    ['timeout', quirks.mute()],
    ['timeout', quirks.slow(1500)],
    ['exception', quirks.busyEvery(1)],
    ['bad-reply', quirks.zeroTransaction()],
  ])('though it ends as %s', async (kind, quirk) => {
    const { client, device, setQuirks } = await connected(quirk);
    expect(await faultFrom(client[call](1, 0, value))).toMatchObject({ kind });
    setQuirks();
    await pass(10000);
    await finish(client.readHolding(1, 0, 1));
    expect(device.writes).toHaveLength(1);
  });
});
