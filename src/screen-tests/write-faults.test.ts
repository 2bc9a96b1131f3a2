import {
  answer,
  choose,
  control,
  enter,
  field,
  goBack,
  holding,
  OTHER_SITE_WIFI,
  pass,
  phone,
  setNetwork,
  shown,
  tap,
  toggle,
  waitToSee,
} from '@testing/app';
import { t } from '@/i18n';
import {
  confirmWrite,
  controllable,
  install,
  NEW_VALUE,
  openModel,
  plainRegisters,
  proposeWrite,
  readRegisters,
  savedDevices,
  writeLog,
} from '@testing/journeys';
import { connectWithPlus, openControls, openRegister, outcome } from '@testing/write-journeys';
import * as quirks from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';

const { outcomes, confirm } = t.write;
const LIMIT = controllable().slot(123, 'WMaxLimPct').start;

async function write(row: string | number, value: string | number) {
  await proposeWrite(row, value);
  await confirmWrite();
  await outcome();
}

describe('the confirmation', () => {
  test('shows the value that the device holds as it opens', async () => {
    const { image } = await openControls();
    await tap(t.model.edit('WMaxLimPct'));
    await pass(100);
    image.write(123, { WMaxLimPct: 3000 });
    await enter(NEW_VALUE, 50);
    await tap(t.write.write);
    expect(shown()).toMatch(holding('unit 1?', '30.00 % WMax → 50.00 % WMax'));
  });

  test('does not open for a device that has gone, and nothing is logged', async () => {
    const device = await openRegister();
    device.quirks = [quirks.mute()];
    await proposeWrite(0, 7);
    await waitToSee(t.write.notSent(t.problems.fault({ kind: 'timeout' })));
    expect([device.writes, writeLog()]).toEqual([[], []]);
  });

  test('of a generic device says after a network change that it may be another', async () => {
    await openRegister();
    await proposeWrite(0, 7);
    expect(shown()).not.toContain(confirm.mayBeAnotherDevice);
    await answer(t.common.cancel);
    install(plainRegisters().set('holding', 0, [4711]));
    await setNetwork(OTHER_SITE_WIFI);
    await tap(t.write.write);
    expect(shown()).toMatch(holding('4711 → 7', confirm.mayBeAnotherDevice));
  });

  test('numbers groups as the list does', async () => {
    await connectWithPlus(
      new SunSpecImage([
        commonModel(),
        { id: 712, values: { NPt: 1, NCrv: 1, W_SF: 0, 'Crv[0].Pt[0].W': 5 } },
      ])
    );
    await openModel(712);
    await proposeWrite('W', 7);
    expect(shown().match(/ 1 › .* 1 › W\n/g)).toHaveLength(2);
  });
});

test('stuck-write: a write that timed out in an outage does not land after a later one', async () => {
  const { image } = await openControls();
  phone.network.outageAtNextWrite(6000);
  await write('WMaxLimPct', 0);
  await tap(t.write.done);
  await pass(1500);
  await tap(t.device.refresh);
  await write('WMaxLimPct', 80);
  await pass(10000);
  expect(image.get('holding', LIMIT)).toEqual([8000]);
  expect(writeLog()).toMatchObject([
    { outcome: 'unknown', words: '0x0000', isAcknowledged: 0, fault: '{"kind":"timeout"}' },
    { outcome: 'stored', words: '0x1F40', isAcknowledged: 1, fault: null },
  ]);
});

test('clamped-write: a match that does not last a second is a mismatch, and can be tried again', async () => {
  const device = await openRegister();
  device.quirks = [quirks.clampedWrite(5)];
  await write(0, 7);
  expect(writeLog()).toMatchObject([{ result: 'mismatch', readBack: '5' }]);

  await tap(t.common.tryAgain);
  expect(shown()).toContain(`${t.write.current}\n5\n`);
  await enter(NEW_VALUE, 4);
  await tap(t.write.write);
  await confirmWrite();
  expect(writeLog()[1]).toMatchObject({ oldValue: '5', result: 'ok' });
});

test('flags are switched one by one, and a bit without a name stays', async () => {
  const device = await connectWithPlus(
    controllable({}, [{ id: 124, values: { StorCtl_Mod: 0b1001 } }])
  );
  await openModel(124);
  await tap(t.model.edit('StorCtl_Mod'));
  await toggle('Charge');
  await toggle('Discharge');
  await tap(t.write.write);
  await confirmWrite();
  expect(device.writes).toMatchObject([{ values: [0b1010] }]);
});

test('write-only: an acknowledged write that cannot be read back is no mismatch', async () => {
  const image = controllable();
  const { start } = image.slot(123, 'OutPFSet');
  const device = await connectWithPlus(image);
  device.quirks = [quirks.writeOnly(start)];
  await openModel(123);
  await write('OutPFSet', '0.9');
  expect(shown()).toMatch(holding(t.write.acknowledged, outcomes['write-only']));
  expect([image.get('holding', start), writeLog()[0].result]).toEqual([[900], 'ok']);
});

test('write-only: a raw register that cannot be read can still be written', async () => {
  const device = await openRegister();
  device.quirks = [quirks.writeOnly(1)];
  await readRegisters(1, 1);
  await tap(t.write.unread(1));
  await enter(NEW_VALUE, 7);
  await tap(t.write.write);
  await confirmWrite();
  await outcome();
  expect(device.writes).toMatchObject([{ address: 1, values: [7] }]);
  expect(writeLog()).toMatchObject([{ outcome: 'write-only', oldWords: null }]);
});

test('write-only: so can one that stays silent, while the device answers another', async () => {
  const device = await openRegister();
  const isUnanswered = ({ request }) => !request.values && request.address !== 0;
  device.quirks = [quirks.refuseWhen(isUnanswered, 'silence')];
  await readRegisters(1, 1);
  await waitToSee(t.write.unread(1));
  await tap(t.write.unread(1));
  await enter(NEW_VALUE, 7);
  await tap(t.write.write);
  await waitToSee('unit 1?');
  await confirmWrite();
  await outcome();
  expect(device.writes).toMatchObject([{ address: 1, values: [7] }]);
  expect(writeLog()).toMatchObject([{ outcome: 'write-only', oldWords: null }]);
});

test.each([1, 'silence'])(
  'only-function-16: after %s, function 16 is offered and kept',
  async (refusal) => {
    const device = await openRegister();
    device.quirks = [quirks.onlyFunction16(refusal)];
    await write(0, 7);
    await tap(t.write.otherFunction.action(16));
    await waitToSee(confirm.withFunction16);
    expect(device.writes).toHaveLength(1);
    await confirmWrite();
    await waitToSee(outcomes.stored);
    await tap(t.write.done);
    await write(1, 8);
    expect(device.writes.map(({ functionCode }) => functionCode)).toEqual([6, 16, 16]);
    expect(writeLog().map(({ result }) => result)).toEqual(['error', 'ok', 'ok']);
  }
);

test('only-function-16: it is also a setting of the connection', async () => {
  const device = await connectWithPlus(controllable());
  await tap(t.connection.edit);
  await choose(t.connection.function('16'));
  await tap(t.common.save);
  await openModel(123);
  await write('OutPFSet', '0.9');
  expect(device.writes).toMatchObject([{ functionCode: 16, values: [900] }]);
});

test('an exception followed by the new value is not a refusal', async () => {
  const device = await openRegister();
  device.quirks = [quirks.storesButRefuses(4)];
  await write(0, 7);
  expect(shown()).toMatch(holding(outcomes['stored-unacknowledged'], '04 Device failure'));
  expect(writeLog()).toMatchObject([{ result: 'ok', fault: '{"kind":"exception","code":4}' }]);
});

test('a device that closes after every reply is checked just before and just after', async () => {
  const { image, device } = await openControls();
  device.quirks = [quirks.closesAfterReply()];
  await proposeWrite('WMaxLimPct', 50);
  await waitToSee('unit 1?');
  await confirmWrite();
  await outcome();
  const at = device.requests.indexOf(device.writes[0]);
  const around = device.requests.slice(at - 1, at + 2).map(({ address }) => address);
  expect(around).toEqual([image.model(1).address, LIMIT, image.model(1).address]);
  expect(writeLog()).toMatchObject([{ outcome: 'stored' }]);
});

test('another device that answers the read-back is named in the result', async () => {
  const { device } = await openControls();
  const swap = ({ request }) => {
    if (request.values) device.units[1] = controllable({ SN: 'B2002' });
    return false;
  };
  device.quirks = [quirks.refuseWhen(swap, 'silence'), quirks.closesAfterReply()];
  await proposeWrite('WMaxLimPct', 50);
  await waitToSee('unit 1?');
  await confirmWrite();
  await outcome();
  expect(shown()).toContain(`${t.write.notReadBack} ${t.write.stops['other-device']}`);
  expect(writeLog()).toMatchObject([{ outcome: 'unknown', stop: 'other-device', readBack: null }]);
});

test('the form is fixed while its write runs, and a late result names its device and point', async () => {
  const { device } = await openControls();
  device.quirks = [quirks.lateWrite(3000)];
  await proposeWrite('WMaxLimPct', 50);
  await confirmWrite();
  expect(field(NEW_VALUE).props.editable).toBe(false);
  await goBack();
  await waitToSee(t.write.late('Acme S5', 'WMaxLimPct', outcomes.stored));
});

test('in the hex format, typed digits are hex', async () => {
  const device = await openRegister(1, 'hex');
  await write(0, '10');
  expect(device.writes).toMatchObject([{ values: [0x10] }]);
});

test('after a write to DA, the new unit is offered and saved once the device answers there', async () => {
  const image = controllable();
  const device = await connectWithPlus(image);
  await openModel(1);
  await write('DA', 7);
  await tap(t.write.newUnit.action(7));
  await waitToSee(t.write.newUnit.notThere(7));
  expect(savedDevices()).toMatchObject([{ unitId: 1 }]);

  device.units[7] = image;
  delete device.units[1];
  await tap(t.write.newUnit.action(7));
  await pass(100);
  expect(savedDevices()).toMatchObject([{ unitId: 7, serial: 'A1001' }]);
});

describe('a setpoint', () => {
  const words = t.write.setpoint;
  const OFF = words.unmet('Power limit on/off', 'Enabled');

  async function openLimit() {
    const image = controllable({}, [{ id: 120, values: { WRtg: 8000, WRtg_SF: 0 } }]);
    image.write(123, { WMaxLim_Ena: 0, WMaxLimPct_RvrtTms: 120 });
    const device = await connectWithPlus(image);
    await openModel(123);
    await tap(t.model.edit('WMaxLimPct'));
    await pass(100);
    return { image, device };
  }

  test('shows its switch and timer in the form and the result, and leads to each', async () => {
    const { device } = await openLimit();
    expect(shown()).toMatch(holding(OFF, words.reverts('2 minutes')));
    await enter(NEW_VALUE, '70%');
    await tap(t.write.write);
    expect(shown()).toContain(words.watts('5.60\u00a0kW', '8.00\u00a0kW'));
    expect(shown()).not.toContain(words.aboveRating);
    await confirmWrite();
    await outcome();
    expect(shown()).toMatch(holding(outcomes.stored, OFF));
    expect(control(holding('revert timer', '120'))).toBeEnabled();

    await tap(holding('Power limit on/off', 'Disabled'));
    await choose('Enabled');
    await tap(t.write.write);
    expect(shown()).toMatch(
      holding('Disabled → Enabled', confirm.switchesOn('Power limit: 70.00 % WMax'), '2 minutes')
    );
    expect(device.writes).toHaveLength(1);
    await confirmWrite();
    await tap(t.write.done);
    await pass(100);
    expect(shown()).toMatch(
      holding(t.write.readBack('70.00'), words.waitsForSwitch('Power limit on/off'))
    );
    expect(device.writes.map(({ values }) => values)).toEqual([[7000], [1]]);
    expect(writeLog()[1]).toMatchObject({ oldValue: 'Disabled', newValue: 'Enabled' });
  });

  test('above 100% is called out', async () => {
    await openLimit();
    await enter(NEW_VALUE, 110);
    await tap(t.write.write);
    expect(shown()).toMatch(holding('unit 1?', '8.80', words.aboveRating));
  });
});
