import {
  answer,
  choose,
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
import { router } from 'expo-router';
import { act } from '@testing-library/react-native';
import { t } from '@/i18n';
import { trafficWith } from '@/stores/traffic.store';
import { fleet } from '@testing/fleet';
import {
  addSite,
  confirmWrite,
  connect,
  goHome,
  HOST,
  install,
  inverter,
  launchConnected,
  openSaved,
  openSites,
  plainRegisters,
  proposeWrite,
  readRegisters,
  rename,
  SAVE_ALL,
  savedDevices,
  startScan,
  switchTo,
  unlockPlus,
  writeLog,
} from '@testing/journeys';
import { goodwe } from '@testing/maps';
import { saveUnits } from '@testing/site-journeys';
import { gateway } from '@tools/stand-in/quirks';

const FIRST = t.sites.numbered(1);
const SECOND = t.sites.numbered(2);

const devicesBySite = () =>
  phone.database
    .query(
      'SELECT sites.name AS site, serial FROM devices JOIN sites ON siteId = sites.id ORDER BY devices.rowid'
    )
    .map(({ site, serial }) => `${site ?? FIRST} ${serial}`);

/** Ends on Home, with a generic meter that has one write in its log. */
async function launchWithLoggedMeter() {
  install(plainRegisters());
  await launch();
  await unlockPlus();
  await connect();
  await rename('Barn meter');
  await tap(t.device.registers);
  await readRegisters(0, 1);
  await proposeWrite(0, 7);
  await confirmWrite();
  await goHome();
  expect(writeLog()).toHaveLength(1);
}

test('with one site, Home keeps its title and a device has nowhere to move', async () => {
  await launchConnected(inverter());
  expect(controls(t.sites.move.title)).toEqual([]);
  await goBack();
  expect(shown()).toContain(t.common.appName);
  await openSites();
  expect(controls(t.sites.delete(FIRST))).toEqual([]);
});

test('generic meters at one address in two sites stay two, each with its own log', async () => {
  await launchWithLoggedMeter();
  await addSite('Mill Lane');
  expect(shown()).toMatch(holding('Mill Lane', t.home.empty));
  await connect();
  await tap(t.write.log);
  expect(shown()).toContain(t.write.emptyLog);

  await relaunch();
  expect(shown()).toContain('Mill Lane');
  expect(shown()).not.toContain('Barn meter');
  await switchTo(FIRST);
  await openSaved('Barn meter');
  await tap(t.write.log);
  expect(shown()).toContain('→ 7');
  expect(savedDevices()).toHaveLength(2);
});

test('"another device" starts a new site in one step, and later leads back to the old one', async () => {
  await launchConnected(inverter({ SN: 'A1' }));
  await goBack();
  await pass(6000);
  install(inverter({ SN: 'B1' }));
  await connect();
  await answer(t.sites.newSite);
  expect(shown()).toContain('\nB1\n');
  expect(devicesBySite()).toEqual([`${FIRST} A1`, `${SECOND} B1`]);

  await goHome();
  await pass(6000);
  install(inverter({ SN: 'A1' }));
  await connect();
  expect(controls(t.sites.newSite)).toEqual([]);
  await answer(t.sites.knownAt(FIRST));
  expect(shown()).toContain('\nA1\n');
  expect(devicesBySite()).toEqual([`${FIRST} A1`, `${SECOND} B1`]);
});

test('a device with a built-in map leads back to its site too', async () => {
  const arriveAt = async (serial: string) => {
    await goHome();
    await pass(6000);
    install(goodwe({ 'Serial number': serial }));
    await connect();
  };
  await launchConnected(goodwe({ 'Serial number': '98000ETU000W0001' }));
  await arriveAt('98000ETU000W0002');
  await answer(t.sites.newSite);
  await arriveAt('98000ETU000W0001');
  await answer(t.sites.knownAt(FIRST));
  expect(devicesBySite()).toEqual([`${FIRST} 98000ETU000W0001`, `${SECOND} 98000ETU000W0002`]);
});

test('a new site can be started from the screen of the device that was expected', async () => {
  await launchConnected(inverter({ SN: 'A1' }));
  await goBack();
  await pass(6000);
  install(inverter({ SN: 'B1' }));
  await openSaved();
  await pass(1000);
  if (controls(t.device.resolve).length > 0) await tap(t.device.resolve);
  await answer(t.sites.newSite);
  expect(shown()).toContain('\nB1\n');
  await goBack();
  expect([pathname(), controls(t.sites.switchFrom(SECOND)).length]).toEqual(['/', 1]);
});

test('Save all asks about a new site once, and leaves nothing in the old one', async () => {
  const meter = plainRegisters();
  install({ ...fleet(3, 'A'), 1: meter }, [gateway(0x0b)]);
  await launch();
  await saveUnits([1, 2, 3]);
  install({ ...fleet(4, 'B'), 1: meter }, [gateway(0x0b)]);
  await tap(holding('unit\u00a01,'));
  await tap(t.sweep.open);
  await waitToSee(t.sweep.states.done);
  await tap(SAVE_ALL);
  await answer(t.sites.newSite);
  await pass(100);

  expect(devicesBySite().sort()).toEqual([
    ...['A2', 'A3', null].map((serial) => `${FIRST} ${serial}`),
    ...['B2', 'B3', 'B4', null].map((serial) => `${SECOND} ${serial}`),
  ]);
  expect(pathname()).toBe('/');
});

test('a scan, a link and the traffic log know nothing of another site’s devices', async () => {
  const device = await launchConnected(inverter());
  await rename('Garage');
  const path = pathname();
  await goBack();
  await addSite('Mill Lane');

  expect(trafficWith(HOST)).toEqual([]);
  const asked = device.requests.length;
  await act(() => router.navigate(path));
  await pass(3000);
  expect(shown()).toContain(t.common.notFound);
  expect(device.requests).toHaveLength(asked);

  await goHome();
  await startScan(HOST, HOST);
  await pass(1000);
  expect(shown()).toContain(HOST);
  expect(shown()).not.toContain('Garage');
});

test('a site’s name must be given and be its own, and a double tap adds it once', async () => {
  await launch();
  await openSites();
  await tap(t.sites.rename(FIRST));
  await enter(t.sites.name, '  ');
  await tap(t.common.save);
  expect(shown()).toContain(t.sites.nameProblems.empty);
  await enter(t.sites.name, ` O'Brien "farm" `);
  await tap(t.common.save);
  expect(control(`O'Brien "farm"`, 'radio')).toBeChecked();

  await tap(t.sites.add);
  await enter(t.sites.name, `o'brien "FARM"`);
  await tap(t.common.save);
  expect(shown()).toContain(t.sites.nameProblems.taken);
  await enter(t.sites.name, 'Quarry');
  await doubleTap(t.common.save);
  expect(phone.database.rows('sites')).toMatchObject([
    { name: `O'Brien "farm"`, isCurrent: 0 },
    { name: 'Quarry', isCurrent: 1 },
  ]);
});

test('deleting a site asks first, says what goes with it, and spares the others', async () => {
  await launchWithLoggedMeter();
  await addSite('Mill Lane');
  await connect();
  await goBack();
  await switchTo(FIRST);

  await openSites();
  await tap(t.sites.delete(FIRST));
  expect(shown()).toContain('1 device and 1 logged write.');
  await answer(t.common.cancel);
  expect(savedDevices()).toHaveLength(2);

  await tap(t.sites.delete(FIRST));
  await answer(t.common.delete);
  expect([devicesBySite(), writeLog()]).toEqual([['Mill Lane null'], []]);
  await choose('Mill Lane');
  expect(controls(holding(HOST))).toHaveLength(1);
});

test.each([
  [t.common.cancel, [`${FIRST} null`, 'Mill Lane null']],
  [t.sites.move.keepBoth, ['Mill Lane null', 'Mill Lane null']],
  [t.sites.move.replace, ['Mill Lane null']],
])('a move to a site where the address is taken asks: %s', async (label, after) => {
  await launchWithLoggedMeter();
  await addSite('Mill Lane');
  await connect();
  await goBack();
  await switchTo(FIRST);
  await openSaved();
  await tap(t.sites.move.title);
  await tap('Mill Lane');
  expect(shown()).toMatch(holding(t.sites.move.takenTitle, t.sites.move.alike));
  await answer(label);
  expect(devicesBySite()).toEqual(after);
  expect(writeLog()).toMatchObject([{ deviceId: savedDevices()[0].id }]);
});

test('a device moves to a site that is added on the spot, and the user stays where they are', async () => {
  await launchConnected(inverter({ SN: 'A1' }));
  await goBack();
  await addSite('Mill Lane');
  await switchTo(FIRST);
  await openSaved();
  await tap(t.sites.move.title);
  await tap(t.sites.add);
  await enter(t.sites.name, 'Quarry');
  await tap(t.common.save);
  expect([pathname(), devicesBySite()]).toEqual(['/', ['Quarry A1']]);
  expect(shown()).toMatch(holding(FIRST, t.home.empty));
});

test('a switch that cannot be stored is reported and changes nothing', async () => {
  await launchConnected(inverter());
  await goBack();
  await addSite('Mill Lane');
  await openSites();
  phone.database.beforeStatement = (sql) =>
    sql.startsWith('UPDATE') && Promise.reject(new Error('disk is full'));
  await choose(FIRST);
  expect(shown()).toContain('disk is full');
  expect(control('Mill Lane', 'radio')).toBeChecked();
});
