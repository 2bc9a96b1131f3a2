import {
  control,
  controls,
  goBack,
  holding,
  launch,
  OFFLINE,
  OTHER_SITE_WIFI,
  pass,
  pathname,
  phone,
  quit,
  relaunch,
  setAppState,
  setNetwork,
  shown,
  SITE_WIFI,
  tap,
  waitToSee,
  wifiAt,
} from '@testing/app';
import { t } from '@/i18n';
import {
  connect,
  HOST,
  install,
  inverter,
  launchConnected,
  listedModels,
  MUST_ENABLE,
  openModel,
  openSaved,
  plainRegisters,
  readRegisters,
  rename,
  savedDevices,
  shownValues,
  startScan,
  typedIn,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';

const words = t.explanation;
const OFFER = /answers on .*Connect$/;
const TARGET = { host: HOST, port: 502, unitId: 1, timeoutMs: 1000, pauseMs: 0, framing: 'tcp' };
const causeText = (cause: string, fault = { kind: 'timeout' }, context = {}) =>
  words.causes[cause]({ target: TARGET, fault, phoneElsewhere: null, hasWifi: true, ...context });
const unitsAsked = (device) => [...new Set(device.requests.map(({ unitId }) => unitId))];
const badReply = (reason: string) => ({ kind: 'bad-reply', reason });

async function connectAndCheck(settings = {}) {
  await launch();
  await connect(HOST, settings);
  await waitToSee(words.copyDetails);
  await pass(25000);
}

async function takeOffer() {
  expect(savedDevices()).toEqual([]);
  await tap(OFFER);
  await waitToSee(t.device.registers);
}

describe('each cause has its own explanation', () => {
  const on502 = (quirk) => () => install(inverter(), [quirk]);
  test.each([
    ['refused', 'No response', true, () => phone.network.addHost(HOST)],
    ['filtered', 'No response', true, on502(quirks.switchedOff('ignore'))],
    ['unreachable', 'No response', true, () => {}],
    ['no-reply', 'Timeout', true, on502(quirks.mute())],
    ['dropped', '', false, on502(quirks.switchedOff('accept-and-drop'))],
    ['not-modbus', '', false, on502(quirks.echo()), badReply('echo')],
    ['not-modbus', '', false, on502(quirks.otherProtocol('HTTP/1.1 400')), badReply('foreign')],
    ['not-modbus', '', false, on502(quirks.zeroTransaction()), badReply('wrong-transaction')],
    ['no-unit', '', false, () => install({}), { kind: 'exception', code: 0x0b }],
  ])('%s', async (cause, title, mustEnable, prepare, fault = undefined) => {
    const device = prepare();
    await connectAndCheck();
    const { seen, headline, likely, next } = causeText(cause, fault);
    expect(shown()).toMatch(holding(title, seen, headline, likely, ...next));
    expect(shown().includes(MUST_ENABLE)).toBe(mustEnable);
    expect(shown()).not.toContain(words.checksState.running);
    expect([controls(OFFER), savedDevices(), device?.writes ?? []]).toEqual([[], [], []]);
    expect(new Set(phone.network.attempts.map(({ host }) => host))).toEqual(new Set([HOST]));
    expect(phone.network.sockets.mostAtOnce).toBe(1);
  });

  test('it appears as soon as Connect fails, and names the phone’s other subnet', async () => {
    await launch();
    await setNetwork(wifiAt('192.168.1.7'));
    await connect();
    await waitToSee(MUST_ENABLE, 1100);
    expect(shown()).toContain('192.168.1.7');
  });
});

describe('the follow-up checks end in an offer that connects', () => {
  const huawei = [quirks.deafAtFirst(), quirks.oneClient('drop-first')];
  test.each([
    ['other-port: SolarEdge', { 1: inverter() }, [], { port: 1502, unitId: 1 }],
    ['other-port: Kostal', { 71: inverter() }, [quirks.silentUnit()], { port: 1502, unitId: 71 }],
    ['other-port: Huawei', { 0: plainRegisters() }, huawei, { port: 6607, unitId: 0 }],
    ['silent-unit', { 247: inverter() }, [quirks.silentUnit()], { port: 502, unitId: 247 }],
    ['gateway: 0A', { 100: plainRegisters() }, [quirks.gateway(0x0a)], { port: 502, unitId: 100 }],
    ['gateway: 0B', { 3: inverter() }, [quirks.gateway(0x0b)], { port: 502, unitId: 3 }],
    ['slow-slot', { 126: inverter() }, [quirks.slowSlot()], { port: 502, unitId: 126 }],
  ])('%s', async (_, units, ways, cure) => {
    const device = install(units, ways, { port: cure.port });
    await connectAndCheck();
    expect(control(OFFER).props.accessibilityLabel).toContain(words.settings(cure));
    await takeOffer();
    expect(savedDevices()).toMatchObject([cure]);
    expect(device.writes).toEqual([]);
    await goBack();
    expect(typedIn(t.fields.port, t.fields.unitId)).toEqual(['502', '1']);
  });

  test.each([
    ['a slow device’s timeout', quirks.slow(1500), t.device.timeout],
    ['deaf-at-first: the pause', quirks.deafAtFirst(), t.device.pause],
  ])('%s is kept with the device', async (_, quirk, label) => {
    install(inverter(), [quirk]);
    await connectAndCheck();
    await takeOffer();

    await relaunch();
    expect(typedIn(t.fields.timeoutMs)).toEqual(['1000']);
    await openSaved();
    expect(shown()).toContain(`\n${label}\n`);
    await openModel(103);
    await waitToSee('123.4 W');
  });

  test('Connect uses a kept pause again', async () => {
    install(inverter(), [quirks.deafAtFirst()]);
    await connectAndCheck();
    await takeOffer();
    await relaunch();
    await connect();
    await waitToSee('A1001', 4000);
  });
});

describe('the follow-up checks', () => {
  test('never ask a gateway on unit 0', async () => {
    const device = install({});
    await connectAndCheck();
    expect(unitsAsked(device).sort()).toEqual([1, 126, 71, 3, 2, 247, 100, 200, 240, 255].sort());
  });

  test.each([
    ['on Cancel', () => tap(words.cancelChecks)],
    ['on Back', () => goBack()],
    ['in the background', () => setAppState('background')],
    ['on a network change', () => setNetwork(OTHER_SITE_WIFI)],
  ])('show as they run, and stop %s', async (_, interrupt) => {
    await launch();
    await connect();
    await waitToSee(words.checksState.running);
    await pass(1100);
    const silent = words.brief({ kind: 'connect', reason: 'timeout' });
    expect(shown()).toMatch(holding('1502', silent, words.outcome(null)));
    await interrupt();
    const attempts = phone.network.attempts.length;
    await pass(25000);
    expect(phone.network.attempts).toHaveLength(attempts);
    expect(shown()).not.toContain(words.checksState.done);
  });

  test('wait while the phone is offline', async () => {
    install(inverter(), [quirks.mute()]);
    await launch();
    await startScan(HOST, HOST);
    await waitToSee(t.scan.states.done);
    await setNetwork(OFFLINE);
    phone.network.attempts.length = 0;
    await tap(holding(`${HOST}, `));
    await pass(25000);
    expect(phone.network.attempts).toEqual([]);

    install(inverter(), [], { port: 1502 });
    await setNetwork(SITE_WIFI);
    await pass(1000);
    await takeOffer();
  });

  test('a silence is not blamed on the device once the phone turns out to be offline', async () => {
    await launch();
    await connect();
    await waitToSee(MUST_ENABLE);
    await setNetwork(OFFLINE);
    expect(shown()).toContain(t.network.offline);
    expect(shown()).not.toContain(MUST_ENABLE);
  });

  test('Copy details gives what was tried and seen', async () => {
    install(inverter(), [], { port: 1502 });
    await connectAndCheck();
    await tap(words.copyDetails);
    expect(phone.clipboard).toMatch(
      holding(HOST, 'port 502, unit 1', 1000, causeText('refused').seen, 1502, 'SunSpec')
    );
  });
});

describe('on Device Detail', () => {
  test('silent-address: SunSpec is found past a base that gets no reply', async () => {
    await launchConnected(inverter({}, { base: 50000 }), [quirks.silentAddress()]);
    await waitToSee('A1001');
    expect(savedDevices()).toMatchObject([{ sunspecBase: 50000 }]);
  });

  test('other-unit: Generic Modbus opens at once, gains the offer, and taking it updates it', async () => {
    const slowOn126 = quirks.refuseWhen(({ request }) => request.unitId === 126, 'silence');
    const device = await launchConnected({ 1: plainRegisters(), 71: inverter() }, [slowOn126]);
    expect([shown().includes('\nGeneric Modbus\n'), controls(OFFER)]).toEqual([true, []]);
    await rename('Barn roof');
    const [{ id }] = savedDevices();
    await pass(3000);
    expect([unitsAsked(device), savedDevices()[0].unitId]).toEqual([[1, 126, 71], 1]);

    await tap(OFFER);
    expect(listedModels()).toEqual([1, 103]);
    expect(savedDevices()).toMatchObject([{ id, name: 'Barn roof', unitId: 71, kind: 'sunspec' }]);
    await openModel(103);
    expect(shownValues().W).toBe('123.4 W');
  });

  test('the user’s own read goes first and ends those checks', async () => {
    const device = await launchConnected(plainRegisters(), [quirks.silentUnit()]);
    await tap(t.device.registers);
    await readRegisters(0, 1);
    expect(shownValues()).toEqual({ 0: '1000' });
    await pass(10000);
    expect(unitsAsked(device)).toEqual([1, 126]);
  });

  test('Look for other units finds a meter on 200, and one serial number is one device', async () => {
    const meter = inverter({ Mn: 'Fronius', SN: 'M7' });
    const device = await launchConnected({ 1: inverter(), 2: inverter(), 200: meter, 240: meter });
    await pass(10000);
    expect(unitsAsked(device)).toEqual([1]);
    await tap(t.device.otherUnits);
    await waitToSee(t.device.otherUnitsState.found);
    await tap(OFFER);
    expect(shown()).toContain('\nM7\n');
    expect(savedDevices()).toMatchObject([{ unitId: 1 }, { unitId: 200, serial: 'M7' }]);
  });

  test('a device that fell silent in Model View is explained on the way back', async () => {
    await launchConnected(inverter());
    await openModel(103);
    phone.network.remove(HOST);
    await tap(t.device.refresh);
    await waitToSee('No response');
    await goBack();
    await waitToSee(MUST_ENABLE);
  });

  test('a device that stops answering leads with when it last did, and is found on its new port', async () => {
    await launchConnected(inverter({ Mn: 'SolarEdge' }));
    await quit();
    jest.setSystemTime(Date.now() + 3 * 3600 * 1000);
    phone.network.remove(HOST);
    install(inverter({ Mn: 'SolarEdge' }), [], { port: 1502 });
    await launch();
    await openSaved();
    const lead = words.lastAnswered('3 hours ago');
    expect(shown()).toMatch(holding(lead, MUST_ENABLE));
    expect(listedModels()).toEqual([1, 103]);

    await tap(words.findCause);
    expect(shown()).toMatch(holding(lead, MUST_ENABLE));
    await tap(words.howToEnable);
    expect(shown()).toMatch(holding('\nSolarEdge\n', '2 minutes'));
    await tap(OFFER);
    await pass(1000);
    expect(savedDevices()).toMatchObject([{ port: 1502 }]);
    expect(pathname()).toBe(`/device/${savedDevices()[0].id}`);
    expect(shown()).not.toContain(MUST_ENABLE);
  });
});
