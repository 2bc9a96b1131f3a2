import {
  answer,
  choose,
  doubleTap,
  enter,
  goBack,
  holding,
  launch,
  OTHER_SITE_WIFI,
  pass,
  phone,
  quit,
  scrollTo,
  setAppState,
  setNetwork,
  shown,
  tap,
  toggle,
  waitToSee,
} from '@testing/app';
import { act } from '@testing-library/react-native';
import { t } from '@/i18n';
import { deleteDevice } from '@/services/device/devices.service';
import { writeValue } from '@/services/write/write.service';
import { useDrafts } from '@/stores/drafts.store';
import {
  confirmWrite,
  controllable,
  install,
  inverter,
  launchConnected,
  NEW_VALUE,
  openModel,
  openSaved,
  plainRegisters,
  proposeWrite,
  range,
  readRegisters,
  savedDevices,
  shownValues,
  typedIn,
  unfoldRequest,
  writeLog,
} from '@testing/journeys';
import { openControls, openRegister, outcome } from '@testing/write-journeys';
import * as quirks from '@tools/stand-in/quirks';

const LIMIT = controllable().slot(123, 'WMaxLimPct').start;
const { outcomes, stops, results } = t.write;
const isWrite = ({ request }) => request.values !== null;

describe('a point', () => {
  test('is entered in its units, confirmed, stored, read back, shown and logged', async () => {
    const { device } = await openControls();
    await proposeWrite('WMaxLimPct', '62,5');
    expect(shown()).toMatch(
      holding('Write 1 register to 10.0.0.5 unit 1?', 'Acme S5', 'A1001', '100.00 %', '62.50 %')
    );
    expect(shown()).not.toContain(t.write.confirm.broadcast);
    expect([device.writes, writeLog()]).toEqual([[], []]);

    await confirmWrite();
    expect(device.writes).toMatchObject([{ functionCode: 6, address: LIMIT, values: [6250] }]);
    expect(shown()).toMatch(holding(outcomes.stored, t.write.readBack('62.50 %')));
    await tap(t.write.done);
    expect(shownValues().WMaxLimPct).toMatch(/^62\.50 %/);
    await goBack();
    await tap(t.write.log);
    expect(shown()).toMatch(holding(results.ok, LIMIT, 'WMaxLimPct', '100.00 %', '62.50 %'));
  });

  test('takes a minus sign, and an enum is chosen from its symbols', async () => {
    const { device } = await openControls();
    await proposeWrite('OutPFSet', '-0,95');
    await confirmWrite();
    await tap(t.write.done);
    await tap(t.model.edit('Conn'));
    await choose(t.model.symbol('DISCONNECT'));
    await tap(t.write.write);
    await confirmWrite();
    expect(device.writes.map(({ values }) => values)).toEqual([[0x10000 - 950], [0]]);
  });

  test('that cannot be held exactly is refused with the nearest values', async () => {
    const { device } = await openControls();
    await tap(t.model.edit('WMaxLimPct'));
    for (const [typed, problem] of [
      ['', { kind: 'empty' }],
      ['half', { kind: 'not-a-number' }],
      ['0.125', { kind: 'inexact', nearest: ['0.12', '0.13'] }],
      ['655.35', { kind: 'marker', nearest: ['655.34'] }],
      ['-1', { kind: 'out-of-range', min: '0', max: '655.34' }],
    ]) {
      await enter(NEW_VALUE, typed);
      await tap(t.write.write);
      expect(shown()).toContain(t.problems.value(problem));
    }
    expect([device.writes, writeLog()]).toEqual([[], []]);
  });

  test.each([
    ['serial number', 'other-device', (image) => image.write(1, { SN: 'B2002' })],
    ['header', 'moved', (image) => image.set('holding', image.model(123).address, [124])],
    ['scale factor', 'rescaled', (image) => image.write(123, { WMaxLimPct_SF: -1 })],
  ])('is not sent when the %s has changed', async (_, reason, change) => {
    const { image, device } = await openControls();
    await proposeWrite('WMaxLimPct', 50);
    change(image);
    await confirmWrite();
    expect(shown()).toContain(reason === 'other-device' ? t.device.otherDevice : stops[reason]);
    expect(writeLog()).toMatchObject([{ outcome: 'not-sent', stop: reason }]);
    expect(device.writes).toEqual([]);
  });

  test('is checked, sent and read back with no poll in between', async () => {
    const { device, image } = await openControls();
    await toggle(t.polling.poll);
    await proposeWrite('WMaxLimPct', 50);
    device.quirks = [quirks.lateWrite(3000)];
    await confirmWrite();
    await goBack();
    await goBack();
    await openModel(103);
    await waitToSee('123.4 W');
    const sinceWrite = device.requests.slice(device.requests.indexOf(device.writes[0]) + 1);
    const models = sinceWrite.map(({ address }) =>
      address < image.model(123).address ? 103 : 123
    );
    expect(models.join()).toMatch(/^(123,)+103$/);
    expect(writeLog()).toMatchObject([{ result: 'ok' }]);
    await waitToSee(outcomes.stored);
  });
});

describe('the write function itself refuses', () => {
  const attempt = async (change = (subject) => subject) => {
    let result;
    await act(() => {
      const subject = change(useDrafts.getState().write);
      void writeValue(subject, '50', { confirm: async () => true }).then((each) => (result = each));
    });
    await pass(100);
    return result;
  };

  test('without plus', async () => {
    const device = await launchConnected(controllable());
    await openModel(123);
    await tap(t.model.edit('WMaxLimPct'));
    expect([await attempt(), device.writes]).toEqual([{ kind: 'needs-plus' }, []]);
  });

  test('a point that is read-only', async () => {
    const { device } = await openControls();
    await tap(t.model.edit('WMaxLimPct'));
    const readOnly = ({ reading: { slot, ...reading }, ...subject }) => ({
      ...subject,
      reading: { ...reading, slot: { ...slot, isWritable: false } },
    });
    expect([await attempt(readOnly), device.writes]).toEqual([
      { kind: 'invalid', problem: { kind: 'read-only' } },
      [],
    ]);
  });
});

describe('a raw value', () => {
  test('goes by function 5 for a coil and 16 for several registers', async () => {
    const device = await openRegister();
    await unfoldRequest();
    await choose('int32');
    await tap(t.registers.read);
    await proposeWrite(0, -2);
    expect(shown()).toMatch(
      holding('Write 2 registers to 10.0.0.5 unit 1?', 'high word first', '0xFFFF 0xFFFE')
    );
    await confirmWrite();
    await tap(t.write.done);
    expect(shownValues()).toEqual({ 0: '-2' });

    await readRegisters(0, 2, 'coil');
    await tap(t.model.edit('1'));
    await choose('1 (on)');
    await tap(t.write.write);
    await confirmWrite();
    expect(device.writes).toMatchObject([
      { functionCode: 16, address: 0, values: [0xffff, 0xfffe] },
      { functionCode: 5, address: 1, values: [1] },
    ]);
    expect(writeLog()).toMatchObject([{ table: 'holding' }, { table: 'coil', result: 'ok' }]);
  });

  test('that has changed since the confirmation is written only after another, which shows both', async () => {
    const device = await openRegister();
    await proposeWrite(0, 7);
    device.units[1].set('holding', 0, [3]);
    await confirmWrite();
    expect(shown()).toMatch(
      holding('unit 1?', 'was 1000 when you confirmed, and is 3 now', '3 → 7')
    );
    await answer(t.common.cancel);
    expect(shown()).toMatch(holding(t.write.current, '\n3\n', stops.changed));

    await tap(t.write.write);
    device.units[1].set('holding', 0, [4]);
    await confirmWrite();
    expect(device.writes).toEqual([]);
    await confirmWrite();
    expect(shown()).toMatch(holding(t.write.before, '\n4\n', t.write.readBack('7')));
    expect(writeLog()).toMatchObject([
      { outcome: 'not-sent', stop: 'changed', readBack: null },
      { oldValue: '4', oldWords: '0x0004', newValue: '7', result: 'ok' },
    ]);
  });

  test('that keeps changing, as a clock does, can be written once the user has heard so', async () => {
    const device = await openRegister();
    await proposeWrite(0, 7);
    for (const tick of [1, 2, 3]) {
      expect(shown().includes(t.write.confirm.restless)).toBe(tick === 3);
      expect(device.writes).toEqual([]);
      device.units[1].set('holding', 0, [tick]);
      await confirmWrite();
    }
    expect(writeLog()).toMatchObject([{ oldValue: '3', newValue: '7', result: 'ok' }]);
  });

  test('is not sent to a SunSpec device that answers at a generic one’s address', async () => {
    await openRegister();
    await tap(t.model.edit('0'));
    const other = install(inverter().set('holding', 0, [1000]));
    await setNetwork(OTHER_SITE_WIFI);
    await enter(NEW_VALUE, 7);
    await tap(t.write.write);
    await waitToSee(t.device.otherDevice);
    expect(other.writes).toEqual([]);
  });
});

describe('the confirmation', () => {
  test('on unit 0 says that every device behind a gateway gets the write', async () => {
    await openRegister(0);
    await proposeWrite(0, 7);
    expect(shown()).toMatch(holding('unit 0?', t.write.confirm.broadcast));
  });

  test.each([
    ['on Cancel', () => answer(t.common.cancel)],
    ['in the background', () => setAppState('background').then(() => setAppState('active'))],
  ])('closes unsent %s, and keeps the typed value', async (_, dismiss) => {
    const device = await openRegister();
    await proposeWrite(0, 7);
    await dismiss();
    await pass(10000);
    expect(shown()).not.toContain('unit 1?');
    expect([device.writes, writeLog(), typedIn(NEW_VALUE)]).toEqual([[], [], ['7']]);

    await tap(t.write.write);
    await confirmWrite();
    expect(writeLog()).toMatchObject([{ result: 'ok' }]);
  });

  test('sends nothing once the network has changed under it', async () => {
    const device = await openRegister();
    await proposeWrite(0, 7);
    await setNetwork(OTHER_SITE_WIFI);
    await confirmWrite();
    await waitToSee(stops.interrupted);
    expect(device.writes).toEqual([]);
  });

  test('sends one write, however often anything is tapped', async () => {
    const device = await openRegister();
    device.quirks = [quirks.slow(300)];
    await tap(t.model.edit('0'));
    await enter(NEW_VALUE, 7);
    await doubleTap(t.write.write);
    await waitToSee('unit 1?');
    await pass(1000);
    await doubleTap(t.write.write);
    await tap(t.write.writing);
    await outcome();
    expect([device.writes.length, writeLog().length]).toEqual([1, 1]);
  });
});

describe('a write is sent once, and its outcome is what was seen', () => {
  test('a value read back at another site does not count', async () => {
    const { device } = await openControls();
    device.quirks = [quirks.lateWrite(Infinity)];
    await proposeWrite('WMaxLimPct', 50);
    await confirmWrite();
    const other = controllable({ SN: 'B2002' });
    other.write(123, { WMaxLimPct: 5000 });
    install(other);
    await setNetwork(OTHER_SITE_WIFI);
    await outcome();
    expect(writeLog()).toMatchObject([{ result: 'error', outcome: 'unknown' }]);
  });

  test('nothing is sent after the background, where the connection had to be opened again', async () => {
    const device = await openRegister();
    await proposeWrite(0, 7);
    phone.database.beforeStatement = (sql) => {
      if (!sql.includes('writeLog')) return;
      device.hangUpAll();
      phone.network.latencyMs = 500;
      return new Promise((resolve) => setTimeout(resolve, 10));
    };
    await confirmWrite();
    await setAppState('background');
    await pass(10000);
    expect(device.writes).toEqual([]);
    expect(writeLog()).toMatchObject([{ outcome: 'not-sent' }]);
  });
});

describe('the log row', () => {
  test('is stored as an error of unknown outcome before the request is sent', async () => {
    const device = await openRegister();
    let logAtSend;
    device.quirks = [quirks.refuseWhen((each) => isWrite(each) && !(logAtSend = writeLog()))];
    await proposeWrite(0, 7);
    await confirmWrite();
    expect(logAtSend).toMatchObject([{ result: 'error', outcome: 'unknown', newValue: '7' }]);
    expect(writeLog()).toMatchObject([{ id: logAtSend[0].id, result: 'ok' }]);
  });

  test('that cannot be stored keeps the write from being sent', async () => {
    const device = await openRegister();
    await proposeWrite(0, 7);
    phone.database.beforeStatement = () => Promise.reject(new Error('disk is full'));
    await confirmWrite();
    expect(shown()).toContain(t.write.notSent('disk is full'));
    expect(device.writes).toEqual([]);
  });

  test('outlives an app that ends in mid-write, as does everything else', async () => {
    const device = await openRegister();
    const devices = savedDevices();
    device.quirks = [quirks.silentWrite(true)];
    await proposeWrite(0, 7);
    await confirmWrite();
    phone.database.beforeStatement = () => Promise.reject(new Error('the app has ended'));
    await quit();
    phone.database.beforeStatement = () => {};
    await launch();
    expect(savedDevices()).toEqual(devices);
    await openSaved();
    await tap(t.write.log);
    expect(shown()).toMatch(
      holding(t.write.unconfirmed, t.write.change('1000', '7'), outcomes.unknown)
    );
    expect(device.writes).toHaveLength(1);
  });

  test('gets its result on a log that is already open', async () => {
    const device = await openRegister();
    device.quirks = [quirks.lateWrite(3000)];
    await proposeWrite(0, 7);
    await confirmWrite();
    await goBack();
    await goBack();
    await tap(t.write.log);
    expect(shown()).toContain(outcomes.unknown);
    await waitToSee(`\n${results.ok}\n`, 5000);
  });

  test('is not left behind by a device that is deleted in mid-write', async () => {
    const device = await openRegister();
    device.quirks = [quirks.lateWrite(3000)];
    await proposeWrite(0, 7);
    await confirmWrite();
    await act(() => deleteDevice(savedDevices()[0].id));
    await pass(10000);
    expect([savedDevices(), writeLog()]).toEqual([[], []]);
  });
});

test('a write can follow one that is still being read back', async () => {
  const device = await openRegister();
  device.quirks = [quirks.lateWrite(4000)];
  await proposeWrite(0, 7);
  await confirmWrite();
  await goBack();
  await proposeWrite(1, 8);
  await waitToSee('unit 1?');
  await confirmWrite();
  await outcome();
  expect(writeLog()).toMatchObject([
    { address: 0, result: 'ok' },
    { address: 1, result: 'ok' },
  ]);
});

test('a long log opens at its newest write, and scrolls on to its oldest', async () => {
  await launchConnected(plainRegisters());
  for (const value of range(130)) {
    phone.database.query(
      `INSERT INTO writeLog (id, deviceId, "table", address, oldValue, newValue, result, outcome, at)
       VALUES (?, ?, 'holding', 0, 'was', ?, 'ok', 'stored', 0)`,
      [`row ${value}`, savedDevices()[0].id, `#${value}.`]
    );
  }
  await tap(t.write.log);
  await pass(100);
  expect(shown()).toMatch(holding('#129.', '#128.'));
  expect(shown()).not.toContain('#0.');
  for (const y of [10000, 16000]) await scrollTo(y);
  expect(shown()).toMatch(holding('#30.', '#29.', '#0.'));
});
