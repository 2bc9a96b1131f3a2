// The steps that many tests through the screens begin with.
import {
  answer,
  choose,
  controls,
  enter,
  field,
  goBack,
  holding,
  launch,
  openTab,
  pass,
  pathname,
  phone,
  shown,
  tap,
} from './app';
import { t } from '@/i18n';
import { StandInDevice, type Quirk } from '@tools/stand-in/device';
import { RegisterMap } from '@tools/stand-in/registers';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { HOST } from './protocol';

export { HOST, inverter, plainRegisters, range } from './protocol';

export const MUST_ENABLE = 'Modbus TCP must be enabled';

/** Puts a device on the site's network, in place of any at that address. */
export function install(
  registers: RegisterMap | Record<number, RegisterMap>,
  quirks: Quirk[] = [],
  { host = HOST, port = 502 } = {}
): StandInDevice {
  const units = registers instanceof RegisterMap ? { 1: registers } : registers;
  return phone.network.add(host, port, new StandInDevice(units, quirks));
}

/** An inverter whose power limit, in model 123, is 100.00 %. */
export const controllable = (common = {}, before = []) =>
  new SunSpecImage([
    commonModel(common),
    ...before,
    { id: 103, values: { W: 1234, W_SF: -1 } },
    {
      id: 123,
      values: { WMaxLimPct: 10000, WMaxLimPct_SF: -2, OutPFSet: 1000, OutPFSet_SF: -3, Conn: 1 },
    },
  ]);

/** Fills in the Connect card and taps Connect. */
export async function connect(host = HOST, settings = {}): Promise<void> {
  await enter(t.fields.host, host);
  if (!shown().includes(t.fields.unitId))
    await tap(holding(...t.home.settings('\0', '').split('\0')));
  for (const [name, value] of Object.entries(settings)) await enter(t.fields[name], value);
  await tap(t.home.connect);
}

/** Starts the app and ends on the Device Detail of a new device. */
export async function launchConnected(registers, quirks: Quirk[] = [], settings = {}) {
  const device = install(registers, quirks);
  await launch();
  await connect(HOST, settings);
  return device;
}

export async function goHome(): Promise<void> {
  while (controls(t.common.back).length > 0) await goBack();
  if (pathname() !== '/') await openTab('index');
}

export const savedDevices = () => phone.database.rows('devices');
export const writeLog = () => phone.database.rows('writeLog');

export const openSaved = (name = HOST) => tap(holding(name));

export async function rename(name: string): Promise<void> {
  await tap(t.device.rename);
  await enter(t.device.name, name);
  await tap(t.common.save);
}

const modelRow = (id: number | string) => holding(...t.device.modelRow(id, '\0').split('\0'));

export async function openModel(id: number): Promise<void> {
  await tap(modelRow(id));
  await pass(100);
}

/** The IDs on Device Detail, top to bottom. */
export const listedModels = () =>
  controls(holding(...t.device.modelRow('\0', '\0').split('\0'))).map(({ props }) =>
    Number(/\d+/.exec(props.accessibilityLabel)[0])
  );

const ROW = /(?:^|, )([\w[\]]+): (.*)/s;

/** The rows of Model View or the Register Browser, as value by SunSpec name or address. */
export const shownValues = (): Record<string, string> =>
  Object.fromEntries(
    controls(ROW)
      .filter(({ props }) => props.accessibilityState?.expanded !== undefined)
      .map(({ props }) => ROW.exec(props.accessibilityLabel).slice(1))
  );

export const openRow = (name: string | number) => tap(new RegExp(`(^|, )${name}: `));

/** Opens the Register Browser's form where a read has folded it. */
export async function unfoldRequest(): Promise<void> {
  const summary = holding(t.registers.change(''));
  if (controls(summary).length > 0) await tap(summary);
}

export async function readRegisters(address: number | string, count: number, table = 'holding') {
  await unfoldRequest();
  await choose(t.registers.tables[table]);
  await enter(t.registers.address, address);
  await enter(t.registers.count, count);
  await tap(t.registers.read);
  await pass(100);
}

export async function unlockPlus(): Promise<void> {
  await openTab('settings');
  await tap(t.upgrade.restore);
  await openTab('index');
}

export async function saveDefaults(defaults: Record<string, number>): Promise<void> {
  await openTab('settings');
  for (const [name, value] of Object.entries(defaults)) await enter(t.settings.fields[name], value);
  await tap(t.common.save);
  await openTab('index');
}

export const NEW_VALUE = holding(t.write.newValue(''));

/** Goes from a row's pencil as far as the confirmation. */
export async function proposeWrite(row: string | number, value: string | number): Promise<void> {
  await tap(t.model.edit(String(row)));
  await enter(NEW_VALUE, value);
  await tap(t.write.write);
}

/** Confirms, and waits out the second for which a written value has to hold. */
export async function confirmWrite(): Promise<void> {
  await answer(t.write.write);
  await pass(1000);
}

export async function importFile(content: object | string): Promise<void> {
  const bytes = Buffer.from(typeof content === 'string' ? content : JSON.stringify(content));
  phone.file = { name: 'model.json', size: bytes.length, bytes: async () => bytes };
  await tap(t.models.import);
}

export async function openCustomModels(): Promise<void> {
  await openTab('settings');
  await tap(t.models.title);
}

export async function startScan(start?: string, end?: string, settings = {}): Promise<void> {
  if (pathname() !== '/scan') await openTab('scan');
  if (!shown().includes(t.scan.start)) await tap(t.scan.range);
  if (start) await enter(t.scan.start, start);
  if (end) await enter(t.scan.end, end);
  for (const [name, value] of Object.entries(settings)) await enter(t.fields[name], value);
  await tap(t.scan.begin);
}

export const SAVE_ALL = /^Save( all \d+| \d+ more)?$/;

/** The Scan row of the device at this address, such as `10.0.0.5` or `10.0.0.5:1502`. */
export const foundAt = (address = HOST, unitId = 1) =>
  new RegExp(`, ${address}${unitId === 1 ? '' : ` · unit.${unitId}`}( · saved)?(,|$)`);

export const typedIn = (...labels: string[]) => labels.map((label) => field(label).props.value);

export const openSites = () => tap(holding(t.sites.switchFrom('')));

/** From Home, to the Home of the new site. */
export async function addSite(name: string): Promise<void> {
  await openSites();
  await tap(t.sites.add);
  await enter(t.sites.name, name);
  await tap(t.common.save);
}

export async function switchTo(site: string): Promise<void> {
  await openSites();
  await choose(site);
}
