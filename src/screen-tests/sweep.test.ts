import {
  answer,
  choose,
  controls,
  enter,
  goBack,
  holding,
  launch,
  OFFLINE,
  pass,
  pathname,
  phone,
  relaunch,
  setAppState,
  setNetwork,
  shown,
  tap,
  waitToSee,
} from '@testing/app';
import { t } from '@/i18n';
import {
  connect,
  goHome,
  HOST,
  install,
  inverter,
  launchConnected,
  plainRegisters,
  range,
  rename,
  SAVE_ALL,
  savedDevices,
} from '@testing/journeys';
import { huawei } from '@testing/maps';
import * as quirks from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';

const words = t.sweep;
const on = (ids, serialOf = (unitId) => `A${unitId}`) =>
  Object.fromEntries(ids.map((unitId) => [unitId, inverter({ SN: serialOf(unitId) })]));
const listed = () =>
  controls(/, Unit \d+/).map(({ props }) => Number(/Unit (\d+)/.exec(props.accessibilityLabel)[1]));
const savedUnits = () =>
  savedDevices()
    .map(({ unitId }) => unitId)
    .sort((a, b) => a - b);
const slowly = () => [quirks.slowGateway({ absentMs: 1000 })];

async function openFromDevice(units, ways = []) {
  const device = await launchConnected(units, ways);
  await pass(500);
  await tap(words.open);
  return device;
}

async function saveAll() {
  await tap(SAVE_ALL);
  await pass(1000);
}

test('Save all keeps every unit, though the gateway stamps one serial number on them', async () => {
  const device = await openFromDevice({ ...on([1, 2, 3, 31], () => 'GW1'), 45: plainRegisters() });
  await waitToSee(words.states.done);
  expect([listed(), shown().includes('247/247')]).toEqual([[1, 2, 3, 31, 45], true]);
  await saveAll();
  expect(savedUnits()).toEqual([1, 2, 3, 31, 45]);
  expect(shown()).toContain(t.scan.saved(4));
  expect(savedDevices().filter(({ partial }) => JSON.parse(partial ?? 'null'))).toEqual([]);
  expect(controls(holding('Unit ', t.scan.isSaved))).toHaveLength(5);
  expect(controls(SAVE_ALL)).toEqual([]);
  expect(device.writes).toEqual([]);
});

test('Stop keeps the rows and lets the screen sleep, and Keep searching carries on', async () => {
  const device = await openFromDevice(on([1, 2, 126]), slowly());
  await waitToSee(t.scan.found(2));
  expect(phone.awakeLocks.size).toBe(1);
  await tap(words.stop);
  const asked = device.requests.length;
  await pass(3000);
  expect([listed(), device.requests.length, phone.awakeLocks.size]).toEqual([[1, 2], asked, 0]);
  await tap(words.resume);
  await waitToSee(t.scan.found(3), 5000);
});

test('it goes on while a device that it found is open, and ends on Back', async () => {
  const device = await openFromDevice(on([1, 2, 126]), slowly());
  await waitToSee(t.scan.found(2));
  await tap(/, Unit 2 /);
  await waitToSee(t.device.registers);
  await pass(4000);
  await goBack();
  expect([listed(), savedUnits()]).toEqual([
    [1, 2, 126],
    [1, 2],
  ]);
  await goBack();
  await pass(1500);
  const absent = () => device.requests.filter(({ unitId }) => unitId !== 1).length;
  const asked = absent();
  await pass(3000);
  expect(absent()).toBe(asked);
});

test('Back ends the naming of its units too', async () => {
  const plain = Object.fromEntries(range(20, 2).map((unitId) => [unitId, plainRegisters()]));
  const device = await openFromDevice({ ...on([1]), ...plain }, [
    quirks.slowGateway({ replyMs: 20 }),
  ]);
  await waitToSee(t.scan.found(3));
  await goHome();
  const toOthers = () => device.requests.filter(({ unitId }) => unitId !== 1).length;
  const asked = toOthers();
  await pass(3000);
  expect(toOthers()).toBe(asked);
});

test('a typed list is checked, and asked in place of the whole range', async () => {
  await openFromDevice(on([1, 200, 254]), slowly());
  await waitToSee(t.scan.found(1));
  await enter(words.list, '12-1');
  await tap(words.start);
  expect(shown()).toContain('“12-1” runs backwards');
  await enter(words.list, '199-200, 254');
  await tap(words.start);
  await waitToSee(words.states.done, 5000);
  expect([listed(), shown().includes('3/3')]).toEqual([[1, 200, 254], true]);
});

test.each([
  ['the background', () => setAppState('background'), words.interrupted],
  ['going offline', () => setNetwork(OFFLINE), words.interrupted],
  ['a host that has gone', async () => phone.network.remove(HOST), 'have not been asked'],
])('%s interrupts it, and it says so', async (_, interrupt, text) => {
  await openFromDevice(on([1, 2]), slowly());
  await waitToSee(t.scan.found(2));
  await interrupt();
  await waitToSee(text);
  expect([listed(), shown().includes(`\n${words.states.done}\n`)]).toEqual([[1, 2], false]);
});

test('a host that ignores the unit ID is one device', async () => {
  await openFromDevice(
    on(range(256), () => 'A1'),
    [quirks.slow(20)]
  );
  await waitToSee(words.states.done, 5000);
  expect([listed(), shown().includes(words.ignoresUnitId)]).toEqual([[1], true]);
});

test('one that answers only 04 is told at once, while the other units are asked', async () => {
  const device = await launchConnected({ 1: plainRegisters() });
  device.quirks = [quirks.refuseWhen(() => true, 4), quirks.slow(100)];
  await pass(3000);
  await tap(words.open);
  await waitToSee(`${words.ignoresUnitId} ${words.mayDiffer}`, 5000);
  expect(shown()).toContain(words.states.running);
});

describe('behind a gateway whose units answer only their own registers', () => {
  const gateway = () => [quirks.slowGateway({ absentMs: 100, silentAddress: true })];
  const counter = () => new RegisterMap().set('input', 3000, [7, 8]);

  async function searchToTheEnd() {
    await tap(words.start);
    await waitToSee(words.states.running);
    await waitToSee(words.states.done, 40000);
  }

  test('a register is typed, and the device that has it goes on answering', async () => {
    await openFromDevice({ ...on([1]), 80: counter() }, gateway());
    await enter(words.list, '78-81');
    await tap(words.register.open);
    await choose(t.registers.tables.input);
    await enter(t.registers.address, '70000');
    await tap(words.start);
    expect(shown()).toContain(t.problems.input({ kind: 'out-of-range', quantity: 'address' }));
    await enter(t.registers.address, '3000');
    await searchToTheEnd();
    await tap(SAVE_ALL);
    await waitToSee(t.scan.saved(1));

    await relaunch();
    await tap(holding('Device at'));
    await pass(5000);
    expect(shown()).toContain(t.device.genericHint);
    expect(savedDevices()[1].lastSeen).toBeGreaterThan(Date.now() - 5000);
  });

  test('a recognised device finds the others of its make without a choice', async () => {
    const device = await launchConnected({ 1: huawei(), 16: huawei({ 'Serial number': 'HV2' }) });
    await waitToSee('HV2100000001');
    device.quirks = gateway();
    await tap(words.open);
    await waitToSee(t.scan.found(2), 10000);
    expect(listed()).toEqual([1, 16]);
  });
});

test('SunSpec units that ignore 40000 are saved through a gateway that waits 2 s', async () => {
  const atZero = (SN) => inverter({ SN }, { base: 0 });
  const device = await launchConnected({ 1: atZero('A1'), 2: atZero('A2'), 3: atZero('A3') });
  device.quirks = [quirks.slowGateway({ absentMs: 2000, silentAddress: true })];
  await tap(words.open);
  await waitToSee(t.scan.found(3));
  await tap(SAVE_ALL);
  await waitToSee(t.scan.saved(2));
});

test('Stop shows the one device of a generic host that ignores the unit ID', async () => {
  const meter = plainRegisters();
  await openFromDevice(Object.fromEntries(range(256).map((id) => [id, meter])), [quirks.slow(50)]);
  await waitToSee(words.ignoresUnitId);
  await tap(words.stop);
  expect(listed()).toEqual([1]);
});

test('the rows stay while another register is searched for', async () => {
  const device = await openFromDevice({ ...on([1]), 40: plainRegisters() });
  await waitToSee(words.states.done);
  device.quirks = slowly();
  await tap(words.register.open);
  await enter(t.registers.address, '0');
  await tap(words.start);
  await tap(words.stop);
  expect(listed()).toEqual([1, 40]);
});

test('the explanation leads to it when no usual unit answers', async () => {
  install(on([17]));
  await launch();
  await connect();
  await waitToSee(t.explanation.checksState.done);
  await tap(words.open);
  await waitToSee(words.states.done);
  await tap(holding('Unit 17'));
  expect(pathname()).toBe(`/device/${savedDevices()[0].id}`);
});

test('a transparent bridge with no usual unit is found in the other framing', async () => {
  install(on([5]), [quirks.rtuBridge()]);
  await launch();
  await connect();
  await waitToSee(words.open);
  await tap(words.open);
  await tap(words.otherFraming.tcp);
  await waitToSee(t.scan.found(1), 15000);
  await saveAll();
  expect(savedDevices()).toMatchObject([{ unitId: 5, framing: 'rtu' }]);
});

test('a gateway at a new address is one question, and each device keeps its name', async () => {
  const units = on([1, 2, 3], () => 'GW1');
  await openFromDevice(units);
  await waitToSee(words.states.done);
  await saveAll();
  await tap(/, Unit 2 /);
  await rename('Barn');
  await goHome();
  phone.network.remove(HOST);
  install(units, [], { host: '10.0.0.9' });
  await connect('10.0.0.9', { unitId: 9 });
  await tap(words.open);
  await waitToSee(words.states.done);
  await saveAll();
  await answer(t.conflict.many.move);
  await pass(100);
  const places = savedDevices().map(({ host, unitId, name }) => `${host} ${unitId} ${name}`);
  expect(places.sort()).toEqual([
    '10.0.0.9 1 null',
    '10.0.0.9 2 Barn',
    '10.0.0.9 3 Acme S5 unit 3',
  ]);
});
