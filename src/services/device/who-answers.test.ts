import {
  connectTo,
  findAt,
  phone,
  readRegister,
  saveFound,
  serve,
  storedDevices,
  wait,
  withFreshServices,
  writeRegister,
} from '@testing/saving';
import { t } from '@/i18n';
import { NotReady, OtherDevice } from '@/session/errors';
import { eastron, huawei, sungrowSh } from '@testing/maps';
import { finish, HOST, inverter, plainRegisters, range } from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { isExceptionFrame } from '@tools/stand-in/wire';
import { deleteDevice, updateDevice } from './devices.service';
import { lookForMap } from './recognition.service';
import { pingDevice, refreshDevice } from './refresh.service';
import { rememberRequest } from './registers.service';

withFreshServices();

const words = t.conflict;
const NEW_HOST = '10.0.0.8';
const { signal } = new AbortController();
const heater = quirks.identifies({ vendor: 'Acme', product: 'Heater 3', revision: 'r12' });
const pump = quirks.identifies({ vendor: 'Other', product: 'Pump 9', revision: '1' });
const failsFrom1000 = quirks.refuseWhen(
  ({ request }) => request.functionCode !== 43 && request.address >= 1000,
  4
);
const slowData = {
  deliver: ({ link }, reply, next) =>
    isExceptionFrame(reply) ? next(reply) : link.after(1500, () => next(reply)),
};

const records = () => storedDevices().map(({ lastSeen, ...row }) => row);
const places = () => storedDevices().map(({ host, unitId }) => `${host} ${unitId}`);

function withSunSpec(registers, common) {
  const image = inverter(common);
  for (const address of range(200, 40000))
    registers.set('holding', address, image.get('holding', address) ?? []);
  return registers;
}

/** Opens the device after its map is due to be looked for again. */
async function reopen(id) {
  await wait(11 * 60000);
  const { kind } = await finish(refreshDevice(id, signal));
  await wait(30000);
  return kind;
}

function move(registers, oddities = []) {
  phone.network.remove(HOST);
  return serve(registers, oddities, NEW_HOST);
}

describe('a device that named itself by function 43', () => {
  test.each([
    ['one with another name', plainRegisters(), [pump], OtherDevice],
    ['a Huawei', huawei().set('holding', 0, [1000, 5]), [], OtherDevice],
    ['a nameless one', plainRegisters(), [], NotReady],
  ])('is not written to after a swap for %s', async (_, registers, oddities, error) => {
    serve(plainRegisters(), [heater]);
    const { id } = await connectTo();
    const reading = await readRegister(id);
    const newcomer = serve(registers, oddities);
    expect(await writeRegister(id, reading, 42)).toEqual({ kind: 'failed', error: new error() });
    expect(newcomer.requests.filter(({ values }) => values)).toEqual([]);
  });

  test('is written to while it is there', async () => {
    const { units } = serve(plainRegisters(), [heater]);
    const { id } = await connectTo();
    await writeRegister(id, await readRegister(id), 42);
    expect(units[1].get('holding', 0)).toEqual([42]);
  });
});

describe('a saved generic device does not become another', () => {
  const atBase0 = () => inverter({ Mn: 'Sunny' }, { base: 0 });
  test.each([
    ['a heater, for a Huawei', [heater], huawei(), []],
    ['a heater whose gateway gives the name, for a Huawei', [heater], huawei(), [heater]],
    ['a heater that answers 04, for SunSpec', [heater, failsFrom1000], atBase0(), []],
    ['a nameless one that answers 04, for SunSpec', [failsFrom1000], inverter(), []],
    ['a nameless one that ignores 40000, for SunSpec', [quirks.silentAddress()], inverter(), []],
  ])('%s', async (_, own, newcomer, oddities) => {
    serve(plainRegisters(), own);
    const { id } = await connectTo();
    const before = records();
    serve(newcomer, oddities);
    expect(await reopen(id)).toBe('other-device');
    expect(await readRegister(id)).toBeInstanceOf(OtherDevice);
    expect((await connectTo()).asked).toEqual([words.title]);
    expect(records()).toEqual(before);
  });

  test.each([0, 40000, 50000])('nor shows the words of SunSpec at base %i', async (base) => {
    serve(plainRegisters());
    const { id } = await connectTo();
    expect((await readRegister(id)).words).toEqual([1000]);
    serve(inverter({}, { base }));
    expect(await readRegister(id, base)).toBeInstanceOf(OtherDevice);
  });

  test('a nameless one gains a map, unless the user has worked with its registers', async () => {
    serve({ 1: plainRegisters(), 2: plainRegisters() });
    const [idle, used] = [await connectTo(), await connectTo({ unitId: 2 })];
    await rememberRequest(used.id, { table: 'holding', address: '0', count: '1' });
    serve({ 1: huawei(), 2: sungrowSh().set('holding', 0, [7, 7]) });
    await reopen(idle.id);
    await reopen(used.id);
    expect(records()).toMatchObject([{ serial: 'HV2100000001' }, { serial: null, map: null }]);
    expect(await readRegister(used.id)).toBeInstanceOf(OtherDevice);
    expect((await connectTo({ unitId: 2 })).asked).toEqual([words.title]);
    expect(await finish(lookForMap(used.id, signal))).toBe('found');
  });
});

test('a generic entry does not stand in for the SunSpec device that was seen after it', async () => {
  serve(plainRegisters());
  const generic = await connectTo();
  const device = serve(inverter());
  await connectTo({}, words.keepBoth);
  device.quirks = [quirks.wakingUp('zeros')];
  expect((await connectTo()).asked).toEqual([words.unknown.title]);
  serve(plainRegisters());
  expect((await connectTo({}, words.unknown.saveBeside)).id).toBe(generic.id);
  expect(records()).toMatchObject([{ kind: 'modbus' }, { serial: 'A1001' }]);
});

test('an inverter with slow data and quick refusals is undecided, and then the same device', async () => {
  serve(inverter(), [slowData]);
  const first = await connectTo();
  expect(records()).toMatchObject([{ kind: 'modbus', partial: '{"kind":"not-listed"}' }]);
  expect(await connectTo({ timeoutMs: 5000 })).toMatchObject({ id: first.id, asked: [] });
  expect(records()).toMatchObject([{ kind: 'sunspec', serial: 'A1001', timeoutMs: 5000 }]);
});

test('such an inverter stays undecided, though it is quick to answer function 43', async () => {
  serve(inverter(), [
    heater,
    quirks.refuseWhen(({ request }) => request.address === 40000, 'silence'),
  ]);
  await connectTo();
  expect(records()).toMatchObject([{ manufacturer: 'Acme', partial: '{"kind":"not-listed"}' }]);
});

test('a base that a generic device ignores does not hold up its reads', async () => {
  const device = serve(plainRegisters(), [
    quirks.refuseWhen(({ request }) => request.address === 50000, 'silence'),
  ]);
  const { id } = await connectTo();
  device.requests.length = 0;
  for (const address of [0, 1, 2]) {
    expect((await readRegister(id, address)).words).toEqual([1000 + address]);
    await wait(6000);
  }
  expect(device.requests.filter(({ address }) => address === 50000)).toEqual([]);
});

test.each([
  ['SunSpec', inverter(), inverter({ SN: 'B2002' }), 40084],
  ['a map', huawei(), huawei({ 'Serial number': 'HV2200000002' }), 32080],
  ['no name', plainRegisters(), inverter({}, { base: 0 }), 0],
])('with %s, a swap behind an open connection is seen within 30 s', async (_, own, other, at) => {
  const gateway = serve(own);
  const { id } = await connectTo();
  await readRegister(id, at);
  const { connections } = gateway.counts;
  gateway.units[1] = other;
  let polledMs = 0;
  for (
    ;
    polledMs < 60000 && !((await readRegister(id, at)) instanceof OtherDevice);
    polledMs += 4500
  )
    await wait(4500);
  expect(polledMs).toBeLessThanOrEqual(30000);
  expect(gateway.counts.connections).toBe(connections);
});

test('switching SunSpec on keeps the maker’s map, and switching it off is asked about', async () => {
  serve(huawei());
  const { id } = await connectTo();
  serve(withSunSpec(huawei(), { Mn: 'Unheard of', SN: 'HV2100000001' }));
  expect([await reopen(id), await reopen(id)]).toEqual(['refreshed', 'refreshed']);
  expect(records()).toMatchObject([{ kind: 'sunspec', map: 'huawei-sun2000' }]);
  serve(huawei());
  expect((await connectTo({}, words.unknown.switchedOff)).id).toBe(id);
  expect(records()).toMatchObject([
    { kind: 'modbus', manufacturer: 'Huawei', map: 'huawei-sun2000' },
  ]);
});

test('only a maker that has a map is asked for it beside SunSpec', async () => {
  const device = serve({
    1: withSunSpec(sungrowSh(), { Mn: 'SUNGROW' }),
    2: withSunSpec(sungrowSh(), { SN: 'B2002' }),
  });
  await connectTo();
  await connectTo({ unitId: 2 });
  expect(records()).toMatchObject([{ map: 'sungrow-sh', serial: 'A1001' }, { map: null }]);
  expect(JSON.parse(records()[0].models).map(({ id }) => id)).toEqual([1, 103]);
  expect(device.requests.filter(({ unitId, address }) => unitId === 2 && address < 40000)).toEqual(
    []
  );
});

test('new firmware is stored from the check that a read makes anyway', async () => {
  serve(inverter());
  const { id } = await connectTo();
  const [{ models }] = records();
  const updated = serve(inverter({ Vr: '2.0' }));
  await readRegister(id, 40084);
  expect(records()).toMatchObject([{ firmware: '2.0', models, partial: 'null' }]);
  expect(updated.requests).toHaveLength(2);
});

test('a device without figures can be asked whether it is there', async () => {
  const device = serve(plainRegisters());
  const { id } = await connectTo();
  await expect(finish(pingDevice(id, signal))).resolves.toBeUndefined();
  device.quirks = [quirks.mute()];
  await expect(finish(pingDevice(id, signal))).rejects.toThrow('timeout');
});

describe('a device that has moved', () => {
  test.each([
    ['a Sungrow', sungrowSh(), []],
    ['an inverter without a serial number', inverter({ SN: '' }), []],
    ['a heater', plainRegisters(), [heater]],
  ])('is not saved twice: %s', async (_, registers, oddities) => {
    serve(registers, oddities);
    const { id } = await connectTo();
    move(registers, oddities);
    expect((await connectTo({ host: NEW_HOST }, words.moved.move)).id).toBe(id);
    expect(places()).toEqual([`${NEW_HOST} 1`]);
  });

  test('is not suspected of a second inverter that lacks a serial number too', async () => {
    [HOST, NEW_HOST].forEach((host) => serve(inverter({ SN: '' }), [], host));
    await connectTo();
    expect((await connectTo({ host: NEW_HOST })).asked).toEqual([]);
    expect(places()).toEqual([`${HOST} 1`, `${NEW_HOST} 1`]);
  });

  test('is not suspected of units that share one serial number', async () => {
    const units = { 1: inverter(), 2: inverter(), 3: inverter() };
    serve(units);
    await connectTo();
    move(units);
    expect((await connectTo({ host: NEW_HOST, unitId: 2 })).asked).toEqual([]);
    const found = await findAt(...[1, 2, 3].map((unitId) => ({ host: NEW_HOST, unitId })));
    await saveFound(found, words.moved.move);
    expect(places()).toEqual([1, 2, 3].map((unitId) => `${NEW_HOST} ${unitId}`));
  });

  test('to another unit is asked about, and to another port too unless it was looked for', async () => {
    serve(inverter());
    const { id } = await connectTo();
    serve({ 3: inverter() });
    expect((await connectTo({ unitId: 3 }, words.moved.move)).id).toBe(id);
    phone.network.remove(HOST);
    serve({ 3: inverter() }, [], HOST, 1502);
    expect((await connectTo({ unitId: 3, port: 1502 })).asked).toHaveLength(1);
    expect(await connectTo({ unitId: 3, port: 1502 }, '', { cures: id })).toMatchObject({
      id,
      asked: [],
    });
  });

  test.each([
    [words.moved.moveAll(3), NEW_HOST],
    [words.moved.moveAlone, HOST],
  ])('can take its host’s other units along: %s', async (label, host) => {
    const units = { 1: inverter(), 7: plainRegisters(), 200: inverter({ SN: 'M7' }) };
    serve(units);
    for (const unitId of [1, 7, 200]) await connectTo({ unitId });
    move(units);
    await connectTo({ host: NEW_HOST }, label);
    expect(places()).toEqual([`${NEW_HOST} 1`, `${host} 7`, `${host} 200`]);
  });
});

describe('Save all', () => {
  const park = (prefix = 'A') => ({
    2: inverter({ SN: `${prefix}2` }),
    3: inverter({ SN: `${prefix}3` }),
    9: plainRegisters(),
  });
  const unitsOf = (host = HOST) => [2, 3, 9].map((unitId) => ({ host, unitId }));

  test('sends nothing, keeps each device’s settings, and tells like devices apart', async () => {
    const hosts = [serve(park()), serve(eastron(), [], NEW_HOST, 1502)];
    const meter = { host: NEW_HOST, port: 1502, pauseMs: 2500, timeoutMs: 3000 };
    const found = await findAt(...unitsOf(), meter);
    hosts.forEach(({ requests }) => (requests.length = 0));
    const [{ asked }] = await Promise.all([saveFound(found), saveFound(found)]);
    await wait(30000);
    expect([asked, ...hosts.map(({ requests }) => requests)]).toEqual([[], [], []]);
    expect(records()).toMatchObject([
      { name: 'Acme S5 unit 2' },
      { name: 'Acme S5 unit 3' },
      { name: null },
      { name: null, map: 'eastron-sdm630', ...meter },
    ]);
  });

  test('names like devices on several hosts by their serial numbers', async () => {
    serve(inverter());
    serve(inverter({ SN: 'B2002' }), [], NEW_HOST);
    await saveFound(await findAt({}, { host: NEW_HOST }));
    expect(records().map(({ name }) => name)).toEqual(['Acme S5 A1001', 'Acme S5 B2002']);
  });

  describe('with a park saved', () => {
    let before;
    beforeEach(async () => {
      serve(park());
      await saveFound(await findAt(...unitsOf()));
      before = records();
    });

    test('asks once about a gateway that has moved, and its nameless unit follows', async () => {
      move(park());
      const { asked, questions } = await saveFound(
        await findAt(...unitsOf(NEW_HOST)),
        words.many.move
      );
      expect(questions[0].body).toContain(`Device at ${HOST}`);
      expect(asked).toEqual(['Have 2 devices moved?']);
      expect(records()).toEqual(before.map((row) => ({ ...row, host: NEW_HOST })));
    });

    test.each([
      ['the same addresses', HOST, '2 saved devices have changed'],
      ['other addresses', NEW_HOST, words.unfamiliar.title],
    ])('puts all of a second site with %s into the new one', async (_, host, title) => {
      serve({ 1: eastron(), ...park('B') }, [], host);
      const { asked } = await saveFound(await findAt({ host }, ...unitsOf(host)), t.sites.newSite);
      const [, second] = phone.database.rows('sites');
      expect(asked).toEqual([title]);
      expect(records()).toMatchObject([...before, ...Array(4).fill({ siteId: second.id })]);
    });

    test('says so where replacing one device also moves another', async () => {
      move({ 2: park()[2] });
      serve(park('B'));
      const found = await findAt({ host: NEW_HOST, unitId: 2 }, { unitId: 3 });
      await saveFound(found, words.many.moveAndReplace);
      expect(records().flatMap(({ serial, host }) => (serial ? `${serial} ${host}` : []))).toEqual([
        `A2 ${NEW_HOST}`,
        `B3 ${HOST}`,
      ]);
    });

    test('replaces only the devices that others have displaced, and nothing on Cancel', async () => {
      serve(park('B'));
      const found = await findAt(...unitsOf());
      await saveFound(found);
      expect(records()).toEqual(before);
      await saveFound(found, words.replace);
      expect(records()).toMatchObject([before[2], { serial: 'B2' }, { serial: 'B3' }]);
    });
  });
});

test('a nameless device that the user has named does not become a Huawei', async () => {
  serve(plainRegisters());
  const { id } = await connectTo();
  await updateDevice(id, () => ({ name: 'Heater' }));
  serve(huawei());
  await wait(11 * 60000);
  await connectTo();
  expect((await connectTo()).asked).toEqual([t.conflict.title]);
  expect(storedDevices()).toMatchObject([{ name: 'Heater', serial: null, map: null }]);
});

test.each([
  ['input', 72],
  ['holding', 10],
])(
  'a meter gets its own name, whenever a logger first reads %s %i through their bridge',
  async (table, address) => {
    const serials = new Set();
    for (let everyMs = 1200; everyMs < 1750; everyMs += 35) {
      const logger = { unitId: 1, table, address, count: 2, everyMs };
      const host = `10.0.1.${(everyMs - 1165) / 35}`;
      serve(eastron(), [quirks.simpleBridge({ replyMs: 40, logger })], host);
      await wait(1000);
      const { id } = await connectTo({ host });
      serials.add(storedDevices()[0].serial);
      await deleteDevice(id);
    }
    expect([...serials]).toEqual(['21000001']);
  }
);
