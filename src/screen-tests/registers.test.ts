import {
  choose,
  control,
  controls,
  enter,
  holding,
  pass,
  relaunch,
  shown,
  tap,
  toggle,
} from '@testing/app';
import { t } from '@/i18n';
import {
  launchConnected,
  openRow,
  openSaved,
  range,
  readRegisters,
  rename,
  shownValues,
  typedIn,
  unfoldRequest,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';

const map = () =>
  new RegisterMap()
    .set('holding', 10, [0xffff, 0xfffe, 0x42f6, 0xcccd, 0x8000])
    .set('holding', 20, [0x4869, 0x2100, 0x5858])
    .set('holding', 30, [0, 0x13da, 0, 0, 0])
    .set('input', 0, [9])
    .set('holding', 65535, [42])
    .set('input', 10, [77])
    .set('discrete', 10, [1, 0])
    .set(
      'coil',
      0,
      range(2000).map((index) => index % 2)
    );

async function openBrowser() {
  const device = await launchConnected(map());
  await tap(t.device.registers);
  // The first read on a connection is preceded by a check of who answers.
  await readRegisters(10, 1);
  device.requests.length = 0;
  return device;
}

test('reads the four tables at 0-based addresses, and offers writing on two', async () => {
  const device = await openBrowser();
  expect(t.registers.address).toContain('0-based');
  const [off, on] = ['0 (off)', '1 (on)'];
  for (const [table, functionCode, values, isWritable] of [
    ['coil', 1, { 10: off, 11: on }, true],
    ['discrete', 2, { 10: on, 11: off }, false],
    ['holding', 3, { 10: '65535' }, true],
    ['input', 4, { 10: '77' }, false],
  ]) {
    await readRegisters(10, Object.keys(values).length, table);
    expect(shownValues()).toEqual(values);
    expect(device.requests.at(-1)).toMatchObject({ functionCode, address: 10 });
    expect(controls(t.model.edit('10'))).toHaveLength(Number(isWritable));
  }
});

test('shows every format, high word first, and a word left over stays raw', async () => {
  await openBrowser();
  await readRegisters(10, 5);
  await unfoldRequest();
  for (const [format, values] of Object.entries({
    uint16: { 10: '65535', 11: '65534', 12: '17142', 13: '52429', 14: '32768' },
    int16: { 10: '-1', 11: '-2', 12: '17142', 13: '-13107', 14: '-32768' },
    uint32: { 10: '4294967294', 12: '1123470541', 14: '0x8000' },
    int32: { 10: '-2', 12: '1123470541', 14: '0x8000' },
    float32: { 10: 'NaN', 12: '123.4', 14: '0x8000' },
    uint64: { 10: '18446744066243087565', 14: '0x8000' },
    int64: { 10: '-7466464051', 14: '0x8000' },
    float64: { 10: 'NaN', 14: '0x8000' },
    hex: { 10: '0xFFFF', 11: '0xFFFE', 12: '0x42F6', 13: '0xCCCD', 14: '0x8000' },
  })) {
    await choose(format);
    expect(JSON.stringify(shownValues()).replaceAll('\u2009', '')).toBe(JSON.stringify(values));
  }
  await choose('string');
  await readRegisters(20, 3);
  expect(shownValues()).toEqual({ 20: 'Hi!·XX' });
});

test('keeps to the limits, and sends nothing beyond them', async () => {
  const device = await openBrowser();
  const outOfRange = (quantity) => ({ kind: 'out-of-range', quantity });
  for (const [address, count, table, problem] of [
    [0, 0, 'holding', outOfRange('registerCount')],
    [0, 126, 'input', outOfRange('registerCount')],
    [0, 2001, 'coil', outOfRange('bitCount')],
    [65536, 1, 'holding', outOfRange('address')],
    [65535, 2, 'holding', { kind: 'past-last-address', maxCount: 1 }],
  ]) {
    await readRegisters(address, count, table);
    expect(shown()).toContain(t.problems.input(problem));
  }
  await toggle(t.polling.poll);
  await pass(5000);
  expect(device.requests).toEqual([]);
  await readRegisters(65535, 1);
  expect(shownValues()).toEqual({ 65535: '42' });
});

test('2000 coils take one request, and only the rows in view are drawn', async () => {
  const device = await openBrowser();
  await readRegisters(0, 2000, 'coil');
  expect(device.requests).toMatchObject([{ count: 2000 }]);
  expect(shownValues()[1]).toBe('1 (on)');
  expect(Object.keys(shownValues()).length).toBeLessThan(100);
});

test('an exception shows as text or by number, with no rows of an earlier range', async () => {
  const device = await openBrowser();
  await readRegisters(10, 2);
  for (const [code, text] of [
    [0x01, '01 Illegal function'],
    [0x02, '02 Illegal address'],
    [0x03, '03 Illegal value'],
    [0x04, '04 Device failure'],
    [0x0a, '0A Gateway path unavailable'],
    [0x0b, '0B Gateway target failed'],
    [0x08, 'Exception 08'],
  ]) {
    device.quirks = [quirks.refuseWhen(() => true, code)];
    await readRegisters(20, 2);
    expect(shown()).toContain(text);
    expect(shown()).toContain(t.polling.failed);
    expect(shownValues()).toEqual({});
  }
});

test('an opened row shows every type in both orders, and the pick is kept with the device', async () => {
  await launchConnected(map());
  await rename('Barn');
  await tap(t.device.registers);
  expect(shown()).toContain('Barn');
  await readRegisters('0x1E', 5);
  await openRow(31);
  const { 'high-first': high, 'low-first': low } = t.registers.orders;
  expect(controls(`uint32, ${high}: 333\u2009053\u2009952`, 'radio')).toHaveLength(1);
  expect(controls(/^\w+(, .*)?: /, 'radio')).toHaveLength(14);
  await choose(`uint32, ${low}: 5082`);
  await pass(100);
  expect(shownValues()).toEqual({ 31: '5082', 33: '0' });

  await relaunch();
  await openSaved('Barn');
  await tap(t.device.registers);
  expect(typedIn(t.registers.address, t.registers.count)).toEqual(['31', '4']);
  expect(shown()).toContain(t.registers.echo(31, '0x001F'));
  expect(control(low, 'radio')).toBeChecked();
  await tap(t.registers.read);
  await pass(100);
  expect(shownValues()[31]).toBe('5082');
});

test('the form folds after a read, and a change of range takes the rows and the poll away', async () => {
  const device = await openBrowser();
  expect(controls(t.registers.read)).toEqual([]);
  await toggle(t.polling.poll);
  await unfoldRequest();
  await choose(t.registers.tables.input);
  device.requests.length = 0;
  await pass(5000);
  expect([shownValues(), device.requests]).toEqual([{}, []]);
  expect(control(t.polling.poll, 'switch')).not.toBeChecked();
});

test("a manual's number is read as typed, and what it may mean is only offered", async () => {
  const device = await openBrowser();
  await readRegisters(30001, 1);
  expect(device.requests).toMatchObject([{ functionCode: 3, address: 30001 }]);
  expect(shown()).not.toContain(t.polling.halted);
  await tap(t.registers.readManual('input register 0'));
  await pass(100);
  expect(shownValues()).toEqual({ 0: '9' });

  await unfoldRequest();
  await enter(t.registers.address, 400011);
  await tap(t.registers.readManual('holding register 10'));
  await pass(100);
  expect(shown()).toMatch(holding('Holding register 10', '65535'));
});

test("on a SunSpec device a manual's number is explained too, but not inside a model", async () => {
  await launchConnected(new SunSpecImage([commonModel()]));
  await tap(t.device.registers);
  await enter(t.registers.address, 40001);
  expect(shown()).toContain(t.registers.readManual('holding register 0'));
  await enter(t.registers.address, 40004);
  expect(shown()).not.toContain(t.registers.readManual('holding register 3'));
});
