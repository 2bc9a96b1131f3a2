import {
  answer,
  goBack,
  holding,
  launch,
  OFFLINE,
  OTHER_SITE_WIFI,
  pass,
  pathname,
  phone,
  relaunch,
  setAppState,
  setNetwork,
  shown,
  SITE_WIFI,
  tap,
  waitToSee,
} from '@testing/app';
import { t } from '@/i18n';
import {
  confirmWrite,
  connect,
  controllable,
  goHome,
  HOST,
  install,
  inverter,
  launchConnected,
  listedModels,
  openModel,
  openSaved,
  plainRegisters,
  proposeWrite,
  readRegisters,
  savedDevices,
  shownValues,
  unlockPlus,
  writeLog,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';

const otherInverter = () =>
  new SunSpecImage([commonModel({ SN: 'B2002' }), { id: 103, values: { W: 9, W_SF: 0 } }]);

const absences = {
  'the background': async (meanwhile) => {
    await setAppState('background');
    meanwhile();
    await setAppState('active');
  },
  'a change of Wi-Fi': async (meanwhile) => {
    meanwhile();
    await setNetwork(OTHER_SITE_WIFI);
  },
  'a spell offline': async (meanwhile) => {
    await setNetwork(OFFLINE);
    meanwhile();
    await setNetwork(SITE_WIFI);
  },
};

test('a saved device opens from storage before it answers, then refreshes', async () => {
  await launchConnected(inverter());
  await relaunch();
  install(controllable({ Vr: '2.0' }), [quirks.slow(500)]);
  await openSaved();
  expect(shown()).toMatch(holding('\n1.2\n', '\nA1001\n'));
  expect(listedModels()).toEqual([1, 103]);
  await waitToSee('\n2.0\n');
  await waitToSee(t.device.modelFacts(24, 40122));
  expect(listedModels()).toEqual([1, 103, 123]);
});

describe.each(Object.entries(absences))('after %s', (_, absence) => {
  test('Device Detail checks the serial number again', async () => {
    await launchConnected(inverter());
    await absence(() => install(otherInverter()));
    await waitToSee(t.conflict.title);
    expect(savedDevices()).toMatchObject([{ serial: 'A1001' }]);
  });

  test('Model View checks it too, and shows no value of another device', async () => {
    await launchConnected(inverter());
    await openModel(103);
    await absence(() => install(otherInverter()));
    await waitToSee(t.device.otherDevice, 3000);
    expect(shownValues()).toEqual({});
    expect(shown()).toContain(t.polling.failed);
  });
});

test('a read that is under way as the network changes is not finished at the new site', async () => {
  const device = await launchConnected(inverter());
  await openModel(103);
  device.quirks = [quirks.slow(500)];
  await tap(t.device.refresh);
  install(otherInverter());
  await setNetwork(OTHER_SITE_WIFI);
  await pass(3000);
  expect(shownValues()).toEqual({});
});

test('a device that takes over the address during an outage is not read as the saved one', async () => {
  await launchConnected(inverter());
  await openModel(103);
  phone.network.remove(HOST);
  await tap(t.device.refresh);
  await waitToSee('No response');
  install(otherInverter());
  await tap(t.common.tryAgain);
  await waitToSee(t.device.otherDevice, 3000);
  expect(shownValues()).toEqual({});
});

test('the Register Browser reads nothing from another device', async () => {
  await launchConnected(inverter());
  await tap(t.device.registers);
  await absences['the background'](() => install(otherInverter()));
  await readRegisters(40000, 2);
  await waitToSee(t.device.otherDevice, 3000);
  expect(shownValues()).toEqual({});
});

describe('the connection', () => {
  test('is shared by all screens, and released after a few idle seconds', async () => {
    const device = await launchConnected(inverter(), [quirks.oneClient('refuse')]);
    await openModel(103);
    await goBack();
    await tap(t.device.registers);
    await readRegisters(40000, 1);
    expect([device.counts.connections, device.links.size]).toEqual([1, 1]);
    await pass(6000);
    expect([device.links.size, device.counts.resets]).toEqual([0, 0]);
  });

  test('is released in the background, but not under a system prompt', async () => {
    const device = await launchConnected(inverter());
    await setAppState('inactive');
    expect(device.links.size).toBe(1);
    await setAppState('background');
    expect(device.links.size).toBe(0);
  });

  test('of a Connect under way is released in the background, and Connect goes on after it', async () => {
    const device = await launchConnected(inverter(), [quirks.slow(5000)], { timeoutMs: 10000 });
    await setAppState('background');
    expect(device.links.size).toBe(0);
    await pass(60000);
    expect(device.counts.connections).toBe(1);
    await setAppState('active');
    await waitToSee('A1001', 60000);
  });
});

describe('deleting a device', () => {
  test('asks first, then removes it and its log and no other', async () => {
    install({ 1: plainRegisters(), 2: plainRegisters() });
    await launch();
    await unlockPlus();
    for (const unitId of [1, 2]) {
      await goHome();
      await connect(HOST, { unitId });
      await tap(t.device.registers);
      await readRegisters(0, 1);
      await proposeWrite(0, 7);
      await confirmWrite();
    }
    await goBack();
    await goBack();
    await tap(t.device.deleteDevice);
    await answer(t.common.cancel);
    expect([savedDevices().length, writeLog().length]).toEqual([2, 2]);

    await tap(t.device.deleteDevice);
    await answer(t.common.delete);
    expect(pathname()).toBe('/');
    expect(savedDevices()).toMatchObject([{ unitId: 1 }]);
    expect(writeLog()).toMatchObject([{ deviceId: savedDevices()[0].id }]);
  });

  test('in the middle of its refresh does not bring it back', async () => {
    const device = await launchConnected(inverter());
    device.quirks = [quirks.slow(900)];
    await tap(t.device.refresh);
    await tap(t.device.deleteDevice);
    await answer(t.common.delete);
    await pass(10000);
    expect(savedDevices()).toEqual([]);
    expect(shown()).toContain(t.home.empty);
  });
});
