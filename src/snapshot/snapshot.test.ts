import { eastron, goodwe, huawei, namedValue, sungrowSg, sungrowSh } from '@testing/maps';
import {
  finish,
  HOST,
  inverter,
  plainRegisters,
  range,
  siteWith,
  TARGET,
  withFakeTimers,
} from '@testing/protocol';
import { deviceFromSnapshot } from '@tools/preview/snapshot';
import { wordsOf } from '@tools/stand-in/image-files';
import * as quirks from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { inspect } from '@/discovery/identify/inspect';
import { imported } from '@testing/lists';
import { ConnectionPool } from '@/modbus/pool';
import { bytesToWords, wordsToBytes } from '@/modbus/requests';
import { withExchange } from '@/modbus/traffic';
import { DeviceSession } from '@/session/device-session';
import { factsFrom } from '@/session/facts';
import { builtInDefinition } from '@/sunspec/catalog';
import { readDevice } from './read-device';
import { snapshotOf } from './snapshot';
import { WalkReplies } from './walk-replies';

withFakeTimers();

/** Connects to a device, and gives a way to take its snapshot as the file would hold it. */
async function connected(registers, oddities = [], walk = undefined) {
  const site = siteWith(registers, oddities);
  let log = new Map();
  const pool = new ConnectionPool(
    site.network.openSocket,
    (each) => (log = withExchange(log, each))
  );
  const found = await finish(inspect(pool, TARGET, { depth: 'full', record: walk?.record }));
  const device = { connection: TARGET, name: 'Barn', ...factsFrom(found) };
  const session = new DeviceSession(pool, () => device);
  site.device.requests.length = 0;
  const take = async ({ isAnonymous = false, namedRows = [] } = {}) => {
    const plan = { ...device, definitionOf: builtInDefinition, namedRows, walk };
    const reading = await finish(readDevice(session, plan));
    const snapshot = snapshotOf(reading, {
      device,
      traffic: log.get(HOST),
      takenAt: 0,
      isAnonymous,
    });
    return JSON.parse(JSON.stringify(snapshot));
  };
  return { ...site, take };
}

async function servedAgain(snapshot, options = {}) {
  const { device } = deviceFromSnapshot(JSON.stringify(snapshot));
  return (await connected(device.units)).take(options);
}

const valuesIn = ({ models }) =>
  models.map(({ points, unreadable, raw }) => ({ points, unreadable, raw }));
const site = () =>
  new SunSpecImage([
    commonModel(),
    { id: 103, values: { W: 1234, W_SF: -1 } },
    { id: 120, values: { WRtg: 50, WRtg_SF: 2 } },
    { id: 121, values: { WMax: 49, WMax_SF: 2 } },
    { id: 123, values: { WMaxLimPct: 80, WMaxLimPct_SF: 0 } },
  ]);

test('a logger that first speaks during a snapshot lends it no word', async () => {
  const { blocks, otherBlocks } = await (await connected(eastron())).take();
  for (let everyMs = 500; everyMs < 1200; everyMs += 20) {
    const logger = { unitId: 1, table: 'holding', address: 10, count: 2, everyMs };
    const { take } = await connected(eastron(), [quirks.simpleBridge({ replyMs: 40, logger })]);
    expect(await take()).toMatchObject({ blocks, otherBlocks });
    jest.clearAllTimers();
  }
});

describe('reading across models', () => {
  test('takes two requests for five models, after the check of who answers', async () => {
    const { take, device } = await connected(site());
    const { models, blocks } = await take();
    expect(device.requests).toHaveLength(3);
    expect(models.map(({ points }) => points.W ?? points.WRtg)).toContain('5000');
    expect(blocks).toEqual([{ start: 40000, words: expect.stringMatching(/^5375 6e53 0001/i) }]);
  });

  const startsOf = (image) => [...image.models.map(({ address }) => address), image.end];
  describe.each([
    ['on a saved device', () => undefined],
    ['just after the walk', () => new WalkReplies()],
  ])('%s', (_, walk) => {
    test.each([
      ['refuses it', (image) => quirks.oneModelPerRead(startsOf(image))],
      ['ignores it', (image) => quirks.oneModelPerRead(startsOf(image), 'silence')],
      ['pads it with zeros', (image) => quirks.padsBeyondModel(startsOf(image), 0)],
      ['gives 30 registers at most', () => quirks.shortReads(30)],
      ['gives only whole points', (image) => quirks.wholePoints(image.insides())],
      ['closes after every reply', () => quirks.closesAfterReply()],
    ])('gives the same words and values where the device %s', async (_, quirk) => {
      const plain = await (await connected(site())).take();
      const image = site();
      const { blocks, models } = await (await connected(image, [quirk(image)], walk())).take();
      expect({ blocks, models }).toEqual({ blocks: plain.blocks, models: plain.models });
    });
  });
});

describe('a scale factor that moves', () => {
  const MODULES = range(12).map((index) => `module[${index}].DCW`);

  test.each([1, 2, 3, 5])('every %i requests meets no value of another moment', async (period) => {
    const image = new SunSpecImage([
      commonModel(),
      { id: 160, length: 8 + 20 * MODULES.length },
      { id: 103 },
    ]);
    let requests = 0;
    const move = () => {
      const sf = Math.floor(requests++ / period) % 4;
      const raw = 6000 / 10 ** sf;
      image.write(160, { DCW_SF: sf, ...Object.fromEntries(MODULES.map((path) => [path, raw])) });
      image.write(103, { W: raw, W_SF: sf });
    };
    const { take } = await connected(image, [quirks.beforeEachRequest(move)]);
    for (let round = 0; round < 4; round++) {
      const snapshot = await take();
      for (const { models } of [snapshot, await servedAgain(snapshot)]) {
        const { points, unreadable = [] } = models[1];
        const values = MODULES.filter((path) => !unreadable.includes(path)).map(
          (path) => points[path]
        );
        expect(new Set([...values, models[2].points.W])).toEqual(new Set(['6000']));
      }
    }
  });
});

describe('what could not be read is marked', () => {
  test('a hole, which is a hole when served again', async () => {
    const image = site();
    const { start } = image.slot(120, 'WRtg');
    const snapshot = await (await connected(image, [quirks.hole(start)])).take();
    expect(snapshot.models[2].unreadable).toEqual(['WRtg']);
    expect(snapshot.blocks.map((block) => block.start)).toEqual([40000, start + 1]);
    expect(valuesIn(await servedAgain(snapshot))).toEqual(valuesIn(snapshot));
  });

  test('the models after the device fell silent, without a wait for each', async () => {
    const { take, setQuirks, device } = await connected(site());
    setQuirks(quirks.refuseWhen(() => device.requests.length > 2, 'silence'));
    const { models, traffic } = await take();
    const problems = models.map(({ problem }) => problem?.kind);
    expect(problems).toEqual([undefined, undefined, 'timeout', 'timeout', 'not-asked']);
    expect([models[1].points.W, models[2].points]).toEqual(['123.4', null]);
    expect(traffic.at(-1)).toMatchObject({ outcome: { kind: 'timeout' } });
  });

  test('the models after another device has taken its place', async () => {
    const { take, setQuirks, device } = await connected(site());
    const swap = () => {
      if (device.requests.length !== 3) return false;
      device.units[1] = inverter({ SN: 'B2002' });
      return true;
    };
    setQuirks(quirks.refuseWhen(swap, 0x0b));
    const { models, blocks } = await take();
    expect([models[1].points.W, models[3].problem]).toEqual(['123.4', { kind: 'other-device' }]);
    expect(blocks.map(({ words }) => wordsOf(words).length)).toEqual([models[2].address - 40000]);
  });
});

describe('a device without SunSpec', () => {
  test.each([
    ['huawei-sun2000', huawei],
    ['sungrow-sh', sungrowSh],
    ['sungrow-sg', sungrowSg],
    ['goodwe-et', goodwe],
    ['eastron-sdm630', eastron],
  ])('%s is recognised when served again, and can be anonymous', async (id, image) => {
    const { take } = await connected(image());
    const snapshot = await take();
    expect(snapshot.map).toMatchObject({ id, points: { 'Serial number': snapshot.serial } });
    expect((await servedAgain(snapshot)).map).toEqual(snapshot.map);

    const anonymous = await take({ isAnonymous: true });
    expect(anonymous.map.withheld).toEqual(['Serial number']);
    expect(everythingIn(anonymous)).not.toContain(snapshot.serial);
    expect((await servedAgain(anonymous, { isAnonymous: true })).map).toEqual(anonymous.map);
  });

  test('gives its raw words from where maps usually begin, to the last one', async () => {
    const registers = new RegisterMap()
      .set('holding', 0, range(137))
      .set('input', 30000, [7, 8, 9]);
    const snapshot = await (await connected(registers)).take();
    expect(snapshot.blocks.map(({ words }) => wordsOf(words))).toEqual([range(137)]);
    expect(snapshot.otherBlocks).toEqual([
      { table: 'input', start: 30000, words: '0007 0008 0009' },
    ]);
    expect(snapshot.ranges.filter(({ problem }) => problem)).toEqual([]);
  });

  test('gives its named values, of any table, and marks one that is refused', async () => {
    const registers = plainRegisters().set('input', 9, [215]);
    const namedRows = [
      namedValue('Flow', 5),
      namedValue('Boiler', 9, { table: 'input', multiplier: '0.1' }),
      namedValue('Gone', 900),
    ];
    const snapshot = await (await connected(registers)).take({ namedRows });
    const expected = {
      rows: namedRows,
      points: { Flow: '1005', Boiler: '21.5' },
      unreadable: ['Gone'],
    };
    expect(snapshot.namedValues).toEqual(expected);
    expect((await servedAgain(snapshot, { namedRows })).namedValues).toEqual(expected);
    const { mapFile } = deviceFromSnapshot(JSON.stringify(snapshot));
    expect(imported(mapFile).rows).toEqual(namedRows);
  });
});

test('a named value on a model’s register does not bring in the word of a later moment', async () => {
  const image = site();
  const namedRows = [namedValue('Raw power', image.slot(103, 'W').start)];
  let requests = 0;
  const move = () => image.write(103, { W: 6000 / 10 ** (++requests % 4), W_SF: requests % 4 });
  const { take } = await connected(image, [quirks.beforeEachRequest(move)]);
  for (const snapshot of [await take({ namedRows }), await take({ namedRows })]) {
    const served = await servedAgain(snapshot, { namedRows });
    expect([served.models[1].points.W, served.namedValues]).toEqual(['6000', snapshot.namedValues]);
  }
});

/** The file's text, and its words and bytes as the text that they spell. */
function everythingIn(snapshot): string {
  const { blocks, otherBlocks, traffic } = snapshot;
  const words = [...blocks, ...otherBlocks].flatMap((block) => wordsOf(block.words));
  const bytes = traffic.flatMap(({ received }) => (received ? wordsOf(received) : []));
  return (
    JSON.stringify(snapshot) + Buffer.from([...wordsToBytes(words), ...bytes]).toString('latin1')
  );
}

describe('an anonymous snapshot', () => {
  const spelt = (text: string) => bytesToWords(Buffer.from(text));
  const SERIAL = '3009416625';
  const SECRETS = [
    SERIAL,
    'METER-77120',
    'BAT99812',
    HOST,
    '172.16.9.1',
    'barn-roof',
    'hunter22',
    'Barn',
  ];
  const SERIAL_WORDS = [Number(SERIAL) >>> 16, Number(SERIAL) & 0xffff];
  const image = () =>
    new SunSpecImage([
      commonModel({ SN: SERIAL, Opt: `S${SERIAL}` }),
      { id: 11, values: { MAC: '02:11:22:33:44:55' } },
      { id: 12, values: { Addr: HOST, Gw: '172.16.9.1', HostNam: 'barn-roof' } },
      { id: 14, values: { Pw: 'hunter22' } },
      { id: 103, values: { W: 1234, W_SF: -1 } },
      { id: 64999, words: [7, ...spelt('BAT99812'), 8, 0x0a00, 0x0005, 9, ...SERIAL_WORDS] },
      commonModel({ SN: 'METER-77120' }),
    ]);

  test('holds no serial number, address or login, in its values, words or traffic', async () => {
    const { take } = await connected(image());
    const open = everythingIn(await take());
    expect(SECRETS.filter((secret) => open.includes(secret))).toEqual(SECRETS);

    const snapshot = await take({ isAnonymous: true });
    expect(SECRETS.filter((secret) => everythingIn(snapshot).includes(secret))).toEqual([]);
    expect(snapshot.models[1].withheld).toContain('MAC');
    expect(snapshot.blocks[0].words).not.toContain('2233');
    expect(Object.values(snapshot.models[5].raw)).toEqual(Array(11).fill(0));
  });

  test('withholds every word whose meaning is unknown, and says how many', async () => {
    const words = [...spelt('Smith family wifi letmein Mill Lane '), 0x075b, 0xcd15];
    const registers = new SunSpecImage([commonModel(), { id: 64999, words }]);
    const snapshot = await (await connected(registers)).take({ isAnonymous: true });
    const zeros = words.map(() => 0);
    expect(Object.values(snapshot.models[1].raw)).toEqual(zeros);
    expect(wordsOf(snapshot.blocks[0].words).slice(-22)).toEqual([64999, 20, ...zeros]);
    expect(snapshot.unknownWordsWithheld).toBe(20);
  });

  test('keeps of a generic device only the numbers that the user has named', async () => {
    const registers = plainRegisters().set('holding', 10, spelt('Mill Lane 12'));
    const namedRows = [namedValue('Flow', 5), namedValue('Plant', 10, { type: 'string:6' })];
    const { blocks } = await (await connected(registers)).take({ isAnonymous: true, namedRows });
    expect(blocks.flatMap(({ words }) => wordsOf(words)).filter(Boolean)).toEqual([1005]);
  });

  test('withholds a standard model’s free text, a certificate and an altitude', async () => {
    const registers = new SunSpecImage([
      commonModel(),
      { id: 122, values: { TmSrc: 'MillLane' } },
      { id: 305, values: { Alt: 1234 } },
      { id: 8, words: [1, 2, 0xbeef, 0xcafe] },
    ]);
    const { models, blocks } = await (await connected(registers)).take({ isAnonymous: true });
    expect(models.flatMap(({ withheld }) => withheld)).toEqual(
      expect.arrayContaining(['TmSrc', 'Alt'])
    );
    expect(JSON.stringify(blocks)).not.toMatch(/4d69 6c6c|04d2|beef|cafe/i);
  });

  test('finds an address in any text, and takes no number for one', async () => {
    const registers = new SunSpecImage([
      commonModel({ Md: 'Hub 192.168.7.20', Vr: '01.02.02.00' }),
      // As bytes, these hold the device's address: 0a 00 00 05.
      { id: 103, values: { A: 10, AphA: 0, AphB: 0x0500, A_SF: 0 } },
    ]);
    const snapshot = await (await connected(registers)).take({ isAnonymous: true });
    expect(everythingIn(snapshot)).not.toContain('168.7');
    expect([snapshot.firmware, snapshot.models[1].points.A]).toEqual(['01.02.02.00', '10']);
  });

  test('keeps the rest, and gives the same values when served again', async () => {
    const snapshot = await (await connected(image())).take({ isAnonymous: true });
    expect(snapshot).toMatchObject({ manufacturer: 'Acme', modelName: 'S5', firmware: '1.2' });
    expect(snapshot.models[4]).toMatchObject({ points: { W: '123.4' } });
    expect(snapshot.traffic[1]).toMatchObject({ request: { address: 40000 }, rating: 'ok' });
    expect(valuesIn(await servedAgain(snapshot))).toEqual(valuesIn(snapshot));
  });
});
