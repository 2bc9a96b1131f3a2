import {
  answer,
  control,
  controls,
  doubleTap,
  enter,
  goBack,
  holding,
  launch,
  pass,
  pathname,
  phone,
  relaunch,
  shown,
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
  rename,
  savedDevices,
  shownValues,
  typedIn,
  unlockPlus,
  writeLog,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';

describe('the Connect card', () => {
  test('takes an address as people enter it', async () => {
    install(plainRegisters(), [], { host: '192.168.1.40' });
    install(plainRegisters(), [], { host: '192.168.1.40', port: 1502 });
    await launch();
    for (const [typed, port] of [
      ['  192.168.1.40 ', 502],
      ['192,168,1,40', 502],
      ['192.168.001.040', 502],
      ['http://192.168.1.40/', 502],
      ['192.168.1.40:1502', 1502],
    ]) {
      await connect(typed);
      expect(shown()).toContain(t.common.address({ host: '192.168.1.40', port, unitId: 1 }));
      await goBack();
    }
    expect(typedIn(t.fields.host, t.fields.port)).toEqual(['192.168.1.40:1502', '1502']);
  });

  test('a pasted port goes with its address, and gives way to a typed one', async () => {
    const fields = () => typedIn(t.fields.host, t.fields.port);
    install(inverter(), [], { port: 1502 });
    await launch();
    await connect(`${HOST}:1502`);
    await goBack();
    await enter(t.fields.host, '10.0.0.6');
    expect(fields()).toEqual(['10.0.0.6', '502']);
    await enter(t.fields.host, '10.0.0.6:1502');
    await enter(t.fields.port, '6607');
    expect(fields()).toEqual(['10.0.0.6', '6607']);
  });

  test('says what is wrong with a field, and connects to nothing', async () => {
    const outOfRange = (quantity) => ({ kind: 'out-of-range', quantity });
    await launch();
    for (const [host, settings, problem] of [
      ['', {}, { kind: 'no-address' }],
      ['inverter.local', {}, { kind: 'host-name' }],
      ['10.0.5', {}, { kind: 'not-an-address' }],
      ['10.0.0.256', {}, { kind: 'octet-too-large', octet: '256' }],
      [HOST, { port: 0 }, outOfRange('port')],
      [HOST, { port: 65536 }, outOfRange('port')],
      [HOST, { unitId: 256 }, outOfRange('unitId')],
      [HOST, { timeoutMs: 99 }, outOfRange('timeoutMs')],
      [HOST, { timeoutMs: 10001 }, outOfRange('timeoutMs')],
    ]) {
      await connect(host, { port: 502, unitId: 1, timeoutMs: 1000, ...settings });
      expect(shown()).toContain(t.problems.input(problem));
    }
    expect(phone.network.attempts).toEqual([]);
  });

  test('shows each stage in turn', async () => {
    phone.network.latencyMs = 300;
    await launchConnected(inverter());
    for (const stage of ['connecting', 'identifying', 'listing']) {
      await waitToSee(t.home.stages[stage]);
    }
    await waitToSee('A1001');
  });

  test.each([
    ['connecting', quirks.switchedOff('ignore')],
    ['identifying', quirks.mute()],
    ['listing', quirks.refuseWhen(({ request }) => request.address > 40000, 'silence')],
  ])('Cancel while %s closes the socket at once and leads nowhere', async (stage, quirk) => {
    await launchConnected(inverter(), [quirk]);
    expect(shown()).toContain(t.home.stages[stage]);
    await tap(t.common.cancel);
    expect(phone.network.sockets.open).toBe(0);
    expect(control(t.home.connect)).toBeEnabled();
    await pass(30000);
    expect([pathname(), savedDevices(), phone.network.attempts.length]).toEqual(['/', [], 1]);
  });

  test('a double tap starts one attempt and opens one screen', async () => {
    const device = install(inverter());
    await launch();
    await enter(t.fields.host, HOST);
    await doubleTap(t.home.connect);
    await pass(1000);
    const probes = device.requests.filter(({ address }) => address === 40000);
    expect([probes.length, savedDevices().length]).toEqual([1, 1]);
    await goBack();
    expect(pathname()).toBe('/');
  });
});

describe('saving', () => {
  test('Home lists the device with its address, kind and last-seen time, also after a restart', async () => {
    await launchConnected(inverter());
    await relaunch();
    const row = holding('Acme S5', '10.0.0.5:502', 'SunSpec', t.device.seen(t.common.justNow));
    expect(controls(row)).toHaveLength(1);
    expect(shown()).not.toContain(t.home.empty);
  });

  test('the same address updates the saved device and keeps its name', async () => {
    await launchConnected(inverter());
    await rename('Barn roof');
    const [before] = savedDevices();
    await goBack();
    install(controllable({ Vr: '2.0' }));
    await connect();
    expect(savedDevices()).toMatchObject([{ id: before.id, name: 'Barn roof', firmware: '2.0' }]);
    expect(savedDevices()[0].lastSeen).toBeGreaterThan(before.lastSeen);
    expect(listedModels()).toEqual([1, 103, 123]);
  });

  test('another unit is saved beside it, over the same connection', async () => {
    const device = await launchConnected({ 1: inverter(), 200: inverter({ SN: 'M7' }) });
    await goBack();
    await connect(HOST, { unitId: 200 });
    expect(savedDevices()).toMatchObject([
      { unitId: 1, serial: 'A1001' },
      { unitId: 200, serial: 'M7' },
    ]);
    expect(device.counts.connections).toBe(1);
  });

  test('a save that fails is shown, and the typed name stays', async () => {
    await launchConnected(inverter());
    phone.database.beforeStatement = () => Promise.reject(new Error('disk is full'));
    await rename('Barn roof');
    expect(shown()).toContain('disk is full');
    expect(typedIn(t.device.name)).toEqual(['Barn roof']);
  });
});

describe('another serial number at a saved address', () => {
  const words = t.conflict;
  let old;

  beforeEach(async () => {
    install(controllable());
    await launch();
    await unlockPlus();
    await connect();
    await rename('Barn roof');
    await openModel(123);
    await proposeWrite('WMaxLimPct', 50);
    await confirmWrite();
    await goHome();
    await pass(3000);
    [old] = savedDevices();
    install(inverter({ SN: 'B2002' }));
  });

  async function expectNothingInherited() {
    expect(shown()).toContain('\nB2002\n');
    expect(shown()).not.toContain('Barn roof');
    expect(listedModels()).toEqual([1, 103]);
    await tap(t.write.log);
    expect(shown()).toContain(t.write.emptyLog);
  }

  test('Keep both leaves the old device whole, and asks no more', async () => {
    await connect();
    expect(shown()).toMatch(holding(words.title, 'A1001', 'B2002'));
    await answer(words.keepBoth);
    await expectNothingInherited();
    await goHome();
    await connect();
    expect(shown()).not.toContain(words.title);
    expect(savedDevices()).toMatchObject([old, { serial: 'B2002', name: null }]);
    expect(writeLog()).toMatchObject([{ deviceId: old.id }]);
  });

  test('Replace deletes the old device with its write log', async () => {
    await connect();
    await answer(words.replace);
    await expectNothingInherited();
    expect(savedDevices()).toMatchObject([{ serial: 'B2002', name: null }]);
    expect(writeLog()).toEqual([]);
  });

  test('Cancel changes nothing, and the old device shows no value of the new one', async () => {
    await connect();
    await answer(t.common.cancel);
    expect([pathname(), savedDevices()]).toEqual(['/', [old]]);

    phone.network.remove(HOST);
    install(controllable({ SN: 'B2002' }), [quirks.slow(300)]);
    await openSaved();
    await openModel(103);
    await waitToSee(t.device.otherDevice);
    expect(shownValues()).toEqual({});
  });

  test('opening the saved device asks too, and Replace leads to the new one', async () => {
    await openSaved();
    await answer(t.common.cancel);
    expect(shown()).toContain(t.device.otherDevice);
    expect(savedDevices()).toEqual([old]);

    await tap(t.device.resolve);
    await answer(words.replace);
    await expectNothingInherited();
    await goBack();
    await goBack();
    expect(pathname()).toBe('/');
  });

  test('a generic device is not taken for the saved SunSpec one', async () => {
    install(plainRegisters());
    await connect();
    expect(controls(words.replace)).toEqual([]);
    await answer(words.unknown.saveBeside);
    expect(savedDevices()).toMatchObject([old, { kind: 'modbus', name: null, models: '[]' }]);
  });
});
