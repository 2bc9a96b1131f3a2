import {
  answer,
  control,
  controls,
  enter,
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
import { eastron, goodwe } from '@testing/maps';
import * as quirks from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';

const words = t.explanation;
const OFFER = /answers on .*Connect$/;
const TARGET = { host: HOST, port: 502, unitId: 1, timeoutMs: 1000, pauseMs: 0, framing: 'tcp' };
const causeText = (cause: string, fault = { kind: 'timeout' }, context = {}) =>
  words.cause(cause, { target: TARGET, fault, phoneElsewhere: null, hasWifi: true, ...context });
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
    expect(shown()).toMatch(holding(title, headline, seen, likely, ...next));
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
    await waitToSee(MUST_ENABLE, 3100);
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
    [
      'a transparent bridge',
      { 1: inverter() },
      [quirks.rtuBridge()],
      { port: 502, unitId: 1, framing: 'rtu' },
    ],
    [
      'slow-gateway',
      { 2: inverter() },
      [quirks.slowGateway({ absentMs: 3000 })],
      { port: 502, unitId: 2 },
    ],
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
    expect(shown()).toContain(label);
    await openModel(103);
    await waitToSee('123.4 W');
  });

  test('the offer leads, names the model, and takes the place of the headline', async () => {
    install(inverter(), [], { port: 1502 });
    await connectAndCheck();
    expect(shown()).toMatch(
      holding(words.found, '\nAcme S5\n', 'port 1502', causeText('refused').seen)
    );
    expect(shown()).not.toContain(MUST_ENABLE);
    expect(phone.spoken).toContain('Acme S5 answers on port 1502, unit 1.');
  });

  test('Connect uses a kept framing again', async () => {
    install(inverter(), [quirks.rtuBridge()]);
    await connectAndCheck();
    await takeOffer();
    await relaunch();
    await connect();
    await waitToSee('A1001', 1000);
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
    expect(unitsAsked(device).sort()).toEqual(
      [1, 126, 71, 3, 2, 247, 100, 200, 240, 254, 255].sort()
    );
  });

  test.each([
    ['on Cancel', () => tap(words.stopChecks)],
    ['on Back', () => goBack()],
    ['in the background', () => setAppState('background')],
    ['on a network change', () => setNetwork(OTHER_SITE_WIFI)],
  ])('show as they run, and stop %s', async (_, interrupt) => {
    await launch();
    await connect();
    await waitToSee(words.checksState.running);
    await pass(1100);
    await tap(words.tried);
    const silent = words.brief({ kind: 'connect', reason: 'timeout' });
    expect(shown()).toMatch(holding('1502', silent, words.result(null)));
    await interrupt();
    const attempts = phone.network.attempts.length;
    await pass(25000);
    expect(phone.network.attempts).toHaveLength(attempts);
    expect(shown()).not.toContain(words.checksState.done);
  });

  test('wait while the phone is offline', async () => {
    install(inverter(), [quirks.switchedOff()]);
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
    await pass(3000);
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

  test('the text follows a gateway that refuses only after Connect has timed out', async () => {
    install({}, [quirks.slow(1500)]);
    await launch();
    await connect();
    await waitToSee(MUST_ENABLE);
    await waitToSee(causeText('no-unit', { kind: 'exception', code: 0x0b }).headline, 10000);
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

test.each([
  ['silence', quirks.silentAddress()],
  ['a gateway’s 0B', quirks.refuseWhen(({ request }) => request.address !== 300, 0x0b)],
])('a device that meets all three bases with %s is found by its own register', async (_, quirk) => {
  install(new RegisterMap().set('holding', 300, [4711, 0]), [quirk]);
  await launch();
  await connect();
  await waitToSee(t.sweep.open);
  await tap(t.sweep.open);
  await enter(t.sweep.list, '1');
  await tap(t.sweep.register.open);
  await enter(t.registers.address, '300');
  await tap(t.sweep.start);
  await waitToSee(t.sweep.states.done);
  await tap(holding('Unit 1'));
  expect(savedDevices()).toMatchObject([{ host: HOST, unitId: 1, kind: 'modbus' }]);
  await tap(t.device.registers);
  await readRegisters(300, 1);
  await waitToSee('4711');
});

test('offline, a tap on an offer says why nothing happens', async () => {
  install(inverter(), [], { port: 1502 });
  await launch();
  await connect();
  await waitToSee(words.found);
  await setNetwork(OFFLINE);
  phone.spoken.length = 0;
  await tap(OFFER);
  expect([phone.spoken, savedDevices()]).toEqual([[t.network.offline], []]);
});

test.each([
  [
    'a GoodWe on 247',
    { 247: goodwe() },
    [quirks.silentUnit()],
    { port: 502, unitId: 247 },
    'GoodWe',
  ],
  [
    'a meter behind a bridge',
    { 1: eastron() },
    [quirks.rtuBridge()],
    { port: 8899, framing: 'rtu' },
    'Eastron',
  ],
])('the offer names %s, and works', async (_, units, ways, cure, make) => {
  install(units, ways, { port: cure.port });
  await launch();
  await connect();
  await waitToSee(make);
  await takeOffer();
  expect(savedDevices()).toMatchObject([{ ...cure, manufacturer: make }]);
});

describe('a device that answered a moment ago', () => {
  test.each([
    ['is mute', quirks.mute()],
    ['refuses', quirks.switchedOff()],
  ])('and now %s is not told to enable Modbus', async (_, quirk) => {
    const device = await launchConnected(inverter());
    await goBack();
    device.quirks = [quirk];
    device.hangUpAll();
    await connect();
    await waitToSee('It has stopped answering');
    expect(shown()).not.toContain(MUST_ENABLE);
  });

  test('is not offered its neighbour as the cure, and is found at its new address', async () => {
    const gateway = await launchConnected({ 1: inverter(), 2: inverter({ SN: 'B2002' }) });
    await rename('Barn roof');
    await goBack();
    delete gateway.units[1];
    install(inverter(), [], { host: '10.0.0.9' });
    await connect();
    await waitToSee('Acme S5 (B2002) answers on port 502, unit 2. That is not Barn roof (A1001).');
    expect([controls(OFFER), shown().includes(words.found)]).toEqual([[], false]);

    await tap(words.lookForIt);
    await waitToSee(t.scan.movedFrom(HOST));
    await tap(holding('Barn roof', '10.0.0.9'));
    await answer(t.conflict.moved.move);
    expect(savedDevices()).toMatchObject([{ name: 'Barn roof', host: '10.0.0.9' }]);
  });
});

describe('on Device Detail', () => {
  test('silent-address: SunSpec is found past a base that gets no reply', async () => {
    await launchConnected(inverter({}, { base: 50000 }), [quirks.silentAddress()]);
    await waitToSee('A1001');
    expect(savedDevices()).toMatchObject([{ sunspecBase: 50000 }]);
  });

  test('other-unit: Generic Modbus opens at once, gains the offer, and taking it saves that unit too', async () => {
    const slowOn126 = quirks.refuseWhen(({ request }) => request.unitId === 126, 'silence');
    const device = await launchConnected({ 1: plainRegisters(), 71: inverter() }, [slowOn126]);
    expect([shown().includes('\nGeneric Modbus\n'), controls(OFFER)]).toEqual([true, []]);
    await rename('Barn roof');
    const [{ id }] = savedDevices();
    await pass(3000);
    expect([unitsAsked(device), savedDevices()[0].unitId]).toEqual([[1, 126, 71], 1]);

    await tap(OFFER);
    expect(listedModels()).toEqual([1, 103]);
    expect(savedDevices()).toMatchObject([
      { id, name: 'Barn roof', unitId: 1, kind: 'modbus' },
      { name: null, unitId: 71, kind: 'sunspec' },
    ]);
    await openModel(103);
    expect(shownValues().W).toBe('123.4 W');
  });

  test('the user’s own read goes first, and those checks wait', async () => {
    const device = await launchConnected(plainRegisters(), [quirks.silentUnit()]);
    await tap(t.device.registers);
    await readRegisters(0, 1);
    await pass(1000);
    expect(shownValues()).toEqual({ 0: '1000' });
    await pass(10000);
    expect(unitsAsked(device)).toEqual([1, 126]);
  });

  test('an offer for a unit that is saved already opens it, and deletes nothing', async () => {
    await launchConnected({ 1: plainRegisters(), 126: inverter() }, [], { unitId: 126 });
    const [{ id }] = savedDevices();
    await goBack();
    await connect(HOST, { unitId: 1 });
    await pass(1000);
    await tap(OFFER);
    await pass(1000);
    expect(savedDevices()).toMatchObject([{ id }, { unitId: 1 }]);
    expect(pathname()).toBe(`/device/${id}`);
    await goBack();
    expect(pathname()).toBe('/');
  });

  test('a device that fell silent in Model View is explained on the way back', async () => {
    await launchConnected(inverter());
    await openModel(103);
    phone.network.remove(HOST);
    await tap(t.device.refresh);
    await waitToSee('No response');
    await goBack();
    await waitToSee(words.findCause);
    await tap(words.findCause);
    await waitToSee('It has stopped answering');
  });

  test('a device that stops answering says when it last did, and is found on its new port', async () => {
    await launchConnected(inverter({ Mn: 'SolarEdge' }));
    await quit();
    jest.setSystemTime(Date.now() + 3 * 3600 * 1000);
    phone.network.remove(HOST);
    install(inverter({ Mn: 'SolarEdge' }), [], { port: 1502 });
    await launch();
    await openSaved();
    const lead = words.lastAnswered('3 hours ago');
    expect(shown()).toMatch(holding(MUST_ENABLE, lead));
    expect(listedModels()).toEqual([1, 103]);

    await tap(words.findCause);
    await waitToSee(words.found);
    await tap(OFFER);
    await pass(1000);
    expect(savedDevices()).toMatchObject([{ port: 1502 }]);
    expect(pathname()).toBe(`/device/${savedDevices()[0].id}`);
    expect(shown()).not.toContain(MUST_ENABLE);
  });
});
