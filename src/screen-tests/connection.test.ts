import {
  answer,
  choose,
  enter,
  goBack,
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
  connect,
  goHome,
  HOST,
  install,
  inverter,
  launchConnected,
  MUST_ENABLE,
  openModel,
  openSaved,
  rename,
  savedDevices,
  typedIn,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';

const words = t.connection;
const NEW_HOST = '10.0.0.9';

async function savedAsGarage() {
  await launchConnected(inverter());
  await rename('Garage');
  const [{ id }] = savedDevices();
  phone.database.query(
    `INSERT INTO writeLog (id, deviceId, "table", address, oldValue, newValue, result, outcome, at) VALUES ('w', '${id}', 'holding', 1, '5', '7', 'ok', 'stored', 0)`
  );
  return id;
}

test('every setting can be changed, and the device keeps its name and its log', async () => {
  const id = await savedAsGarage();
  phone.network.remove(HOST);
  const ways = [quirks.rtuBridge(), quirks.deafAtFirst()];
  install({ 7: inverter() }, ways, { host: NEW_HOST, port: 4196 });
  await tap(words.edit);
  expect(typedIn(t.fields.host, t.fields.port, words.pause)).toEqual([HOST, '502', '0']);
  await enter(t.fields.host, `${NEW_HOST}:4196`);
  await enter(t.fields.unitId, 7);
  await enter(t.fields.timeoutMs, 400);
  await enter(words.pause, 2000);
  await choose(words.framings.rtu);
  await tap(t.common.save);
  expect(pathname()).toBe(`/device/${id}`);

  await relaunch();
  const connection = { host: NEW_HOST, port: 4196, unitId: 7, timeoutMs: 400, pauseMs: 2000 };
  await openSaved('Garage');
  await openModel(103);
  await waitToSee('123.4 W');
  expect(savedDevices()).toMatchObject([{ id, name: 'Garage', framing: 'rtu', ...connection }]);
  expect(phone.database.rows('writeLog')).toHaveLength(1);
});

test('another device at the new address is not shown under the name', async () => {
  await savedAsGarage();
  install(inverter({ SN: 'B2' }), [], { host: NEW_HOST });
  await tap(words.edit);
  await enter(t.fields.host, NEW_HOST);
  await tap(t.common.save);
  await waitToSee(t.device.otherDevice, 3000);
  expect(savedDevices()).toMatchObject([{ serial: 'A1001' }]);
});

test('bad input is named, and nothing typed is lost without a question', async () => {
  const id = await savedAsGarage();
  await tap(words.edit);
  await enter(words.pause, 99999);
  await tap(t.common.save);
  expect(shown()).toContain(t.problems.input({ kind: 'out-of-range', quantity: 'pauseMs' }));
  await goBack();
  await answer(t.common.cancel);
  expect(typedIn(words.pause)).toEqual(['99999']);
  await goBack();
  await answer(words.discard.confirm);
  expect([pathname(), savedDevices()[0].pauseMs]).toEqual([`/device/${id}`, 0]);
});

test('the explanation of a saved device leads to its connection', async () => {
  const id = await savedAsGarage();
  await goHome();
  phone.network.remove(HOST);
  install(inverter(), [], { host: NEW_HOST });
  await pass(3000);
  await openSaved('Garage');
  await waitToSee(t.explanation.findCause);
  await tap(t.explanation.findCause);
  await tap(words.edit);
  await enter(t.fields.host, NEW_HOST);
  await tap(t.common.save);
  await pass(1000);
  expect([pathname(), shown().includes(MUST_ENABLE)]).toEqual([`/device/${id}`, false]);
});

test('a serial number that answers at a new address is offered the move', async () => {
  const id = await savedAsGarage();
  await goHome();
  install(inverter(), [], { host: NEW_HOST });
  await connect(NEW_HOST);
  await answer(t.conflict.moved.move);
  expect(savedDevices()).toMatchObject([{ id, name: 'Garage', host: NEW_HOST }]);
  expect(phone.database.rows('writeLog')).toHaveLength(1);
});
