import { describeAlarms, describeFacts, describeMain, describeTables } from './describe-overview';
import { describeSummary } from './describe-summary';

const partWith = (values, more = {}) => ({
  role: 'inverter',
  title: null,
  alarms: [],
  notes: [],
  inputNames: {},
  values: Object.fromEntries(Object.entries(values).map(([role, exact]) => [role, { exact }])),
  ...more,
});
const rowsOf = (part) =>
  describeTables(part).flatMap(({ rows }) =>
    rows.map(({ name, cells }) => [name, ...cells.map((cell) => cell?.number)])
  );

test('a single-phase inverter that repeats its values under three phases shows one', () => {
  const values = { 'l1-volts': '230', 'l2-volts': '230', 'l3-volts': '230' };
  expect(rowsOf(partWith(values, { isSinglePhase: true }))).toEqual([['L1', '230.0']]);
  expect(rowsOf(partWith(values))).toHaveLength(3);
});

test('a device without a neutral shows its line voltages, and a missing cell stays empty', () => {
  const part = partWith({ 'l1-line-volts': '400', 'l2-line-volts': '401', 'l2-amps': '3' });
  expect(describeTables(part)[0].units).toEqual(['V L–L', 'A']);
  expect(rowsOf(part)).toEqual([
    ['L1', '400.0', undefined],
    ['L2', '401.0', '3.00'],
  ]);
});

test('a direction is named only where a map states the sign', () => {
  const meter = (more) => describeMain(partWith({ power: '-900' }, { role: 'meter', ...more }));
  expect(meter({})).toMatchObject({ number: '−900', label: 'Power' });
  expect(meter({ positiveGrid: 'import' }).label).toBe('Power · Exporting');
  expect(meter({ positiveGrid: 'export' }).label).toBe('Power · Importing');
  const battery = partWith({ 'battery-power': '-50' }, { positiveBattery: 'discharging' });
  expect(describeFacts(battery)[0].label).toBe('Charging');
});

test('an alarm of several inputs is named once, with the inputs', () => {
  const alarms = [
    { id: 'GROUND_FAULT', input: 1 },
    { id: 'GROUND_FAULT', input: 3 },
    { id: 'BIT_20' },
  ];
  expect(describeAlarms(partWith({}, { alarms, inputNames: { 1: 'South' } }))).toEqual([
    { title: 'Ground fault', detail: 'South and Input 3 report GROUND_FAULT.' },
    { title: 'Alarm flag 20', detail: 'The inverter reports BIT_20.' },
  ]);
});

test('an old summary loses its green, and keeps its red', () => {
  const summary = { role: 'inverter', figure: 0, state: 'producing', alarms: [], readAt: 0 };
  const hour = 3600000;
  expect(describeSummary(summary, null, 0)).toMatchObject({ health: 'good', isOld: false });
  expect(describeSummary(summary, null, hour)).toMatchObject({ health: 'idle', isOld: true });
  expect(describeSummary({ ...summary, state: 'fault' }, null, hour).health).toBe('bad');
});
