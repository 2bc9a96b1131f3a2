import { phone, serve, wait, withFreshServices } from '@testing/saving';
import { t } from '@/i18n';
import { describeReadBack, describeWrite, describeWriteResult } from '@/i18n/describe-writes';
import { rangeSource } from '@/points/range-source';
import { writeStep } from '@/points/write-step';
import { finish, TARGET } from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';
import { connect } from '../device/connect.service';
import { readPoints } from '../device/session.service';
import { planOf, runPlan } from './write.service';

const { outcomes, notReadBack } = t.write;
const isWrite = ({ request }) => request.values !== null;
const writeLog = () => phone.database.rows('writeLog');

withFreshServices();

/** Writes `values` to registers 0 and up, which hold 1000. */
async function write(values: number[], ways = [], confirm = async () => true) {
  const registers = new RegisterMap().set('holding', 0, [1000, 1000, 1000]);
  const standIn = serve(registers);
  const { device } = await finish(connect(TARGET, {}));
  const source = rangeSource({ table: 'holding', address: 0, count: values.length }, 'uint16');
  const steps = (await finish(readPoints(device.id, source))).map(
    (reading, index) => writeStep({ source, reading, model: null }, String(values[index]), 6).value
  );
  standIn.quirks = ways;
  const result = await finish(runPlan(planOf(device, steps), { confirm }));
  await wait(20000);
  return { ...result, sent: standIn.writes.length, held: registers.get('holding', 0, 3) };
}

describe('a write is sent once, and its outcome is what was seen', () => {
  const thenMute = () => {
    let readsLeft = Infinity;
    return quirks.refuseWhen((exchange) => {
      if (isWrite(exchange)) readsLeft = 2;
      return readsLeft-- <= 0;
    }, 'silence');
  };
  const UNKNOWN = ['Unconfirmed', outcomes.unknown, 'Last read: 1000'];
  const REFUSED = ['Error', outcomes.refused, 'Read back: 1000'];
  const UNACKNOWLEDGED = ['OK', outcomes['stored-unacknowledged'], 'Read back: 7'];

  // prettier-ignore
  test.each([
    ['late-write, shown after 4.5 s', 7, [quirks.lateWrite(4500)], 'ok', ['OK', outcomes.stored, 'Read back: 7']],
    ['late-write, never shown', 7, [quirks.lateWrite(Infinity)], 'mismatch', ['Mismatch', outcomes.differs, 'Read back: 1000']],
    ['late-write, then silence', 7, [thenMute(), quirks.lateWrite(2000)], 'error', ['Unconfirmed', notReadBack, 'Last read: 1000']],
    ['silent-write, stored', 7, [quirks.silentWrite(true)], 'ok', UNACKNOWLEDGED],
    ['silent-write, not stored', 7, [quirks.silentWrite(false)], 'error', UNKNOWN],
    ['silence, for the value that is there', 1000, [quirks.silentWrite(false)], 'error', UNKNOWN],
    ['a hang-up', 7, [quirks.hangUpWhen(isWrite)], 'error', UNKNOWN],
    ['an exception', 7, [quirks.refuseWhen(isWrite, 3)], 'error', REFUSED],
    ['an exception, for the value that is there', 1000, [quirks.refuseWhen(isWrite, 3)], 'error', REFUSED],
    ['a busy device', 7, [quirks.refuseWhen(isWrite, 6)], 'error', REFUSED],
  ])('%s', async (_, value, ways, result, [badge, text, readBack]) => {
    const { entry, sent } = await write([value], ways);
    expect([describeWriteResult(entry), describeReadBack(entry), sent]).toEqual([badge, readBack, 1]);
    expect(describeWrite(entry)).toContain(text);
    expect(writeLog()).toMatchObject([{ result, readBack: readBack.split(': ')[1] }]);
  });
});

describe('a plan', () => {
  const afterFirstWrite = (act) => ({
    answer: ({ request, device }, next) => {
      if (request.values && request.address === 0) act(device.units[1]);
      return next();
    },
  });

  test('is confirmed once, and stops at the first write that is not stored', async () => {
    const confirm = jest.fn(async () => true);
    const { held } = await write([1, 9, 3], [quirks.clampedWrite(5)], confirm);
    expect([held, confirm.mock.calls.length]).toEqual([[1, 5, 1000], 1]);
    expect(writeLog()).toMatchObject([
      { result: 'ok' },
      { result: 'mismatch', planId: writeLog()[0].planId },
    ]);
  });

  test.each([
    [true, [1, 2, 3]],
    [false, [1, 44, 1000]],
  ])(
    'asks again about a later register that has changed, and on %s leaves %j',
    async (answer, left) => {
      const confirm = jest.fn(async (_, change) => !change || answer);
      const { held } = await write(
        [1, 2, 3],
        [afterFirstWrite((registers) => registers.set('holding', 1, [44]))],
        confirm
      );
      expect(held).toEqual(left);
      expect(confirm.mock.calls[1]).toMatchObject([
        { steps: { length: 2 } },
        { confirmed: { words: [1000] }, now: { words: [44] } },
      ]);
    }
  );

  test('sends no more once its log cannot be stored, and tells what it has sent', async () => {
    const fillDisk = () =>
      (phone.database.beforeStatement = () => Promise.reject(new Error('full')));
    const { held, tried } = await write([1, 2], [afterFirstWrite(fillDisk)]);
    expect(held).toEqual([1, 1000, 1000]);
    expect(tried).toMatchObject([
      { entry: { outcome: 'stored' } },
      { entry: { outcome: 'not-sent', stop: 'not-logged' } },
    ]);
  });
});
