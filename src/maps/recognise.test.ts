import * as fc from 'fast-check';
import { foundIn } from '@/discovery/identify/fingerprint';
import { Interview } from '@/discovery/identify/interview';
import { findMap } from '@/discovery/identify/questions';
import { ModbusError } from '@/modbus/errors';
import { victron } from '@testing/hybrids';
import { eastron, goodwe, huawei, sungrowSg, sungrowSh } from '@testing/maps';
import { finish, range, SEEDED, withFakeTimers } from '@testing/protocol';
import { RegisterMap } from '@tools/stand-in/registers';
import { FAMILIES } from './families';
import { sizeOfType } from './map-row';
import { readMapIdentity } from './recognise';

withFakeTimers();

const recognise = async (read) => foundIn(await findMap(new Interview(read), FAMILIES)) ?? null;

function readerOf(registers, fault = { kind: 'exception', code: 2 }) {
  return jest.fn(async (address, count, table = 'holding') => {
    const words = registers.get(table, address, count);
    if (!words) throw new ModbusError(fault);
    return words;
  });
}

async function identityOf(registers, fault?) {
  const found = await finish(recognise(readerOf(registers, fault)));
  return found && [found.map, ...Object.values(found.identity)].join(' | ');
}

const DEVICES = [
  ['huawei-sun2000 | Huawei | SUN2000-10KTL-M1 | HV2100000001 | V100R001', huawei()],
  ['sungrow-sh | Sungrow | SH10RT | A2200000001 | PEARL', sungrowSh({ Firmware: 'PEARL' })],
  ['sungrow-sh | Sungrow | SH6.0RS | A2200000001 | ', sungrowSh({ 'Model code': 0x0d10 })],
  ['sungrow-sg | Sungrow | SG10RT | A2100000001 | ', sungrowSg()],
  ['goodwe-et | GoodWe | GW8K-ET | 98000ETU000W0001 | 02041-17-S00', goodwe()],
  ['goodwe-et | GoodWe | GW8K-ET | 98000ETU000W0001 | 02041-17-S00', goodwe({ Model: '0GW8K-ET' })],
  [
    'goodwe-et | GoodWe | ETU 8 kW | 98000ETU000W0001 | 02041-17-S00',
    goodwe().set('holding', 35011, [0]),
  ],
  ['victron-gx | Victron | GX | c0619ab00001 | v3.50', victron({ Firmware: 0x03500000 })],
  ['huawei-sun2000 | Huawei | EDF ESS 6 | HV2100000001 | V100R001', huawei({ Model: 'EDF ESS 6' })],
  ['sungrow-sh | Sungrow | MG10RL | A2200000001 | ', sungrowSh({ 'Model code': 0x0d2a })],
  ['eastron-sdm630 | Eastron | SDM630 | 21000001 | ', eastron()],
  ['eastron-sdm630 |  | SDM-type meter |  | ', eastron({ 'Model code': 0, 'Serial number': 0 })],
];

test.each(DEVICES)('%s, whether it refuses other maps or ignores them', async (who, registers) => {
  expect(await identityOf(registers)).toBe(who);
  expect(await identityOf(registers, { kind: 'timeout' })).toBe(who);
});

test.each(DEVICES)('%s is checked again in one request', async (_, registers) => {
  const saved = await finish(recognise(readerOf(registers)));
  const read = readerOf(registers);
  const { firmware, ...naming } = saved.identity;
  expect(await finish(readMapIdentity(read, saved))).toMatchObject(naming);
  expect(read).toHaveBeenCalledTimes(1);
});

test.each([
  ['Huawei’s energy manager', huawei({ Model: 'SmartHEMS' })],
  ['an unknown Sungrow code', sungrowSh({ 'Model code': 0x0e27 })],
  ['a Sungrow code with a short serial', sungrowSg({ 'Serial number': 'A21' })],
  ['a Sungrow code with no such wiring', sungrowSh({ Wiring: 3 })],
  ['a GoodWe string inverter', goodwe({ 'Serial number': '58000DTU000W0001' })],
  ['a GoodWe without a rating', goodwe({ 'Rated power': 0 })],
  ['a Victron with no such source', victron({ 'AC source': 4 })],
  ['the first SDM72', eastron({ 'Model code': 0x0084 })],
  ['an SDM120', eastron({ 'Model code': 0x0020 })],
  ['a meter with no such wiring', eastron().set('holding', 10, [0x4080, 0])],
  ['a meter with no frequency', eastron({ Frequency: 0 })],
])('%s stays generic', async (_, registers) => {
  expect(await identityOf(registers)).toBeNull();
});

test('zeros, all ones, counters and noise stay generic', async () => {
  const answering = (wordAt) => ({ get: (_, address, count) => range(count, address).map(wordAt) });
  for (const wordAt of [() => 0, () => 0xffff, () => 0x4141, (address) => address]) {
    expect(await identityOf(answering(wordAt))).toBeNull();
  }
  const word = fc.oneof(fc.nat(0xffff), fc.constantFrom(0, 1, 0xffff, 0x0e03, 0x4248));
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 37, maxLength: 37 }), async (words) => {
      const found = await recognise(readerOf(answering((address) => words[address % 37])));
      expect(found).toBeNull();
    }),
    { ...SEEDED, numRuns: 2000 }
  );
});

test('a device that no map fits costs one request for each maker', async () => {
  const read = readerOf(new RegisterMap());
  expect(await recognise(read)).toBeNull();
  expect(read).toHaveBeenCalledTimes(5);
});

test('one lost reply leaves no device generic, and a silent one is not asked twice', async () => {
  const lossy = readerOf(huawei()).mockRejectedValueOnce(new ModbusError({ kind: 'timeout' }));
  expect((await finish(recognise(lossy))).map).toBe('huawei-sun2000');
  const silent = readerOf(new RegisterMap(), { kind: 'timeout' });
  expect(await recognise(silent)).toBeNull();
  expect(silent).toHaveBeenCalledTimes(5);
});

test.each(DEVICES)('%s, also behind a gateway that gives 16 registers a read', async (who, all) => {
  const short = { get: (table, address, count) => count <= 16 && all.get(table, address, count) };
  expect(await identityOf(short)).toBe(who);
});

test.each([{ kind: 'timeout' }, { kind: 'exception', code: 0x0b }])(
  'a reply that is lost to %j costs no serial number, and lets no SDM120 pass',
  async (fault) => {
    const losing = (lost, registers) => {
      const read = readerOf(registers);
      let tries = 0;
      return (address, ...rest) =>
        address === lost && tries++ === 0
          ? Promise.reject(new ModbusError(fault))
          : read(address, ...rest);
    };
    expect(await recognise(losing(64514, eastron({ 'Model code': 0x0020 })))).toBeNull();
    expect((await finish(recognise(losing(64512, eastron())))).identity.serial).toBe('21000001');
    expect((await finish(recognise(losing(30015, huawei())))).identity.serial).toBe('HV2100000001');
  }
);

test('a device that has gone is not called generic', async () => {
  const read = readerOf(new RegisterMap(), { kind: 'connect', reason: 'refused' });
  await expect(recognise(read)).rejects.toThrow(ModbusError);
});

test.each(FAMILIES)('in $id, names are unique and each row lies in a block', (family) => {
  const rows = [...family.rows, ...family.nameplate];
  expect(new Set(rows.map(({ name }) => name)).size).toBe(rows.length);
  const isIn = ({ table, address, type }, block) =>
    table === block.table &&
    address >= block.address &&
    address + sizeOfType(type) <= block.address + block.count;
  expect(rows.filter((row) => !family.blocks.some((block) => isIn(row, block)))).toEqual([]);
});
