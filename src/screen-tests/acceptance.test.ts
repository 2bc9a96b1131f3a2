import {
  control,
  goBack,
  holding,
  launch,
  pass,
  pathname,
  phone,
  shown,
  tap,
  toggle,
  waitToSee,
} from '@testing/app';
import { t } from '@/i18n';
import {
  confirmWrite,
  connect,
  controllable,
  HOST,
  importFile,
  install,
  inverter,
  launchConnected,
  listedModels,
  openCustomModels,
  openModel,
  plainRegisters,
  proposeWrite,
  readRegisters,
  savedDevices,
  saveDefaults,
  shownValues,
  startScan,
  unlockPlus,
  writeLog,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';

test('check 1: a fresh install shows the empty state and has no saved devices', async () => {
  await launch();
  expect(shown()).toContain('No devices yet. Connect to an IP or scan your network.');
  expect(savedDevices()).toEqual([]);
});

test('check 2: Connect shows a SunSpec device’s maker, serial number and models', async () => {
  await launchConnected(inverter({ Mn: 'Acme', SN: 'A1001' }));
  expect(pathname()).toBe(`/device/${savedDevices()[0].id}`);
  expect(shown()).toContain(`${t.device.manufacturer}\nAcme\n`);
  expect(shown()).toContain(`${t.device.serial}\nA1001\n`);
  expect(listedModels()).toEqual([1, 103]);
});

test('check 3: a device without SunS is Generic Modbus and has a Register Browser', async () => {
  await launchConnected(plainRegisters());
  expect(shown()).toContain('\nGeneric Modbus\n');
  await tap('Raw registers');
  await readRegisters(0, 2);
  expect(shownValues()).toEqual({ 0: '1000', 1: '1001' });
});

test('check 4: a scan of a /24 lists both hosts and ends done at 254/254', async () => {
  install(inverter(), [], { host: '10.0.0.10' });
  install(plainRegisters(), [], { host: '10.0.0.20' });
  await launch();
  await startScan('10.0.0.1', '10.0.0.254', { timeoutMs: 300 });
  await waitToSee(t.scan.states.done);
  expect(shown()).toMatch(holding('254/254', '\n10.0.0.10\n', '\n10.0.0.20\n'));
  expect(shown()).toContain(t.scan.found(2));
});

test('check 5: a range of 2048 hosts is too large and disables Start', async () => {
  await launch();
  await startScan('10.0.0.0', '10.0.7.255');
  expect(shown()).toContain('Range too large (max 1024)');
  expect(control(t.scan.begin)).toBeDisabled();
  expect(phone.network.attempts).toEqual([]);
});

test('check 6: a device on port 1502 is detected there, and 502 gives No response', async () => {
  install(inverter(), [], { port: 1502 });
  await launch();
  await connect(HOST, { port: 1502 });
  expect(listedModels()).toEqual([1, 103]);

  await goBack();
  await connect(HOST, { port: 502 });
  await pass(30000);
  expect(shown()).toContain('\nNo response\n');
  expect(savedDevices()).toMatchObject([{ port: 1502 }]);
});

test('check 7: W = 1234 with W_SF = -1 shows as 123.4 W', async () => {
  await launchConnected(inverter());
  await openModel(103);
  expect(shownValues().W).toBe('123.4 W');
});

test('check 8: in the free version the pencil opens Upgrade and sends nothing', async () => {
  const device = await launchConnected(controllable());
  await openModel(123);
  device.requests.length = 0;
  await tap(t.model.edit('WMaxLimPct'));
  await pass(10000);
  expect(pathname()).toBe('/upgrade');
  expect(device.requests).toEqual([]);
});

test('check 9: writing 7 over 5 reads back 7 and is logged as ok', async () => {
  const device = install(plainRegisters().set('holding', 40100, [5]));
  await launch();
  await unlockPlus();
  await connect();
  await tap('Raw registers');
  await readRegisters(40100, 1);
  await proposeWrite(40100, 7);
  expect(shown()).toContain('Write 1 register to 10.0.0.5 unit 1?');
  await confirmWrite();
  expect(shown()).toContain(`\n${t.write.readBack('7')}\n`);
  expect(device.writes).toMatchObject([{ functionCode: 6, address: 40100, values: [7] }]);
  expect(writeLog()).toMatchObject([
    { table: 'holding', address: 40100, oldValue: '5', newValue: '7', result: 'ok' },
  ]);
});

test('check 10: polling at 1000 ms stops with a message after 3 failures', async () => {
  install(inverter());
  await launch();
  await saveDefaults({ pollIntervalMs: 1000 });
  await connect();
  await openModel(103);
  await toggle(t.polling.poll);
  await pass(2500);

  phone.network.remove(HOST);
  await waitToSee(t.polling.stopped(3, 'No response'));
  expect(control(t.polling.poll, 'switch')).not.toBeChecked();
  const attempts = phone.network.attempts.length;
  await pass(30000);
  expect(phone.network.attempts).toHaveLength(attempts);
});

test('check 11: a model file with no id is rejected with Missing model id', async () => {
  await launch();
  await unlockPlus();
  await openCustomModels();
  await importFile({ group: { points: [{ name: 'W', type: 'uint16' }] } });
  expect(shown()).toContain('\nMissing model id\n');
  expect(phone.database.rows('customModels')).toEqual([]);
});

test('check 12: replies 1500 ms late time out at 1000 ms and succeed at 2000 ms', async () => {
  install(inverter(), [quirks.slow(1500)]);
  await launch();
  await connect(HOST, { timeoutMs: 1000 });
  await waitToSee('\nTimeout\n');
  expect(savedDevices()).toEqual([]);

  await goBack();
  await connect(HOST, { timeoutMs: 2000 });
  await waitToSee('A1001');
  expect(listedModels()).toEqual([1, 103]);
});
