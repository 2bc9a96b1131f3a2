import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { t } from '@/i18n';
import { recordingChartsOf } from '@/overview/history/recording';
import { totalsOf } from '@/overview/site/totals';
import { unguarded } from '@/utils/csv';
import { SEEDED, TARGET } from '@testing/protocol';
import { deviceListCsv } from './device-list';
import type { DeviceReport, Report } from './report';
import { reportPage } from './page';
import { reportText } from './text';

const NOW = new Date(2027, 5, 21, 12, 30).getTime();
const TWO_DAYS_AGO = NOW - 2 * 24 * 3600000;

/** A device with `text` wherever a user, a device or an imported file has a say. */
function entryWith(text: string): DeviceReport {
  return {
    device: {
      id: 'one',
      name: text,
      connection: TARGET,
      identity: { manufacturer: text, modelName: text, serial: text, firmware: text },
      listing: { kind: 'sunspec', base: 40000, models: [{ id: 1 }, { id: 103 }], partial: null },
      lastSeen: TWO_DAYS_AGO,
    },
    name: text,
    at: NOW,
    hasAnswered: true,
    finding: null,
    flow: [],
    limits: [],
    charts: [],
    log: {
      deviceIds: ['one'],
      events: [
        {
          condition: { kind: 'alarm', name: `${text}!` },
          startedAt: NOW,
          endedAt: NOW,
          before: {},
        },
      ],
      spells: [],
    },
    summary: {
      role: 'inverter',
      figure: 7580,
      state: 'producing',
      alarms: [],
      readAt: TWO_DAYS_AGO,
    },
    parts: [
      {
        role: 'inverter',
        title: text,
        state: 'producing',
        alarms: [{ id: `${text}!`, input: 1 }],
        notes: [{ id: 'input-idle', inputs: [1] }],
        values: { power: { exact: '7580' }, 'dc1-volts': { exact: '610' } },
        inputNames: { 1: text },
      },
    ],
    namedValues: [{ name: text, value: text }],
    gaps: [text],
    writes: [
      {
        table: 'holding',
        address: 5,
        point: text,
        oldValue: text,
        newValue: text,
        readBack: text,
        result: 'mismatch',
        outcome: 'differs',
        at: NOW,
      },
    ],
  };
}

const reportOf = (siteName: string | null, ...devices: DeviceReport[]): Report => ({
  scope: 'site',
  siteName,
  at: NOW,
  app: 'App 1',
  note: `Seen: ${siteName}`,
  totals: totalsOf([]),
  since: {
    day: '2027-06-19',
    yields: [],
    changes: [{ deviceId: 'one', kind: 'firmware', from: '1', to: siteName }],
  },
  silentHosts: [],
  missing: [{ table: 'devices', name: siteName }],
  devices,
});
const SILENT = { hasAnswered: false, finding: { id: 'no-answer', failure: 'no-answer' } };
const reportWith = (text: string) =>
  reportOf(text, entryWith(text), {
    ...entryWith(text),
    ...SILENT,
  });

const hostileText = fc
  .array(
    fc.constantFrom(...'<>&"\'=+-@,;\n\r\t a'.split(''), '<script>', '</title>', '<!--', '&lt;'),
    { minLength: 1 }
  )
  .map((pieces) => pieces.join(''));

const tagsOf = (page: string) => page.match(/<[^>]*>/g);
const textOf = (page: string) =>
  page
    .replace(/<style>[^]*<\/style>|<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

test('no name adds markup to the page, and each reads as it was given', () => {
  const plain = tagsOf(reportPage(reportWith('plain')));
  fc.assert(
    fc.property(hostileText, (text) => {
      const page = reportPage(reportWith(text));
      expect(tagsOf(page)).toEqual(plain);
      expect(textOf(page)).toContain(text);
    }),
    SEEDED
  );
});

test('no name adds a line to the short text', () => {
  const lineCount = (text: string) => reportText(reportWith(text)).split(/[\r\n]/).length;
  fc.assert(
    fc.property(hostileText, (text) => lineCount(text) === lineCount('plain')),
    SEEDED
  );
});

test('no name adds a cell or a formula to the device list', () => {
  fc.assert(
    fc.property(hostileText, (text) => {
      const { data } = parse<string[]>(deviceListCsv(text, [entryWith(text)]), {
        delimiter: ',',
        newline: '\r\n',
        skipEmptyLines: true,
      });
      expect(data.map((cells) => cells.length)).toEqual([19, 19]);
      expect(data[1].filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      expect(unguarded(data[1][1])).toBe(text);
    }),
    SEEDED
  );
});

test('the page needs no other file', () => {
  expect(reportPage(reportWith('plain'))).not.toMatch(
    /<script|<link|<img|src=|url\(|@import|href="[^#]/
  );
});

test('what is known of a silent device has its age, and is never given as its reading', () => {
  const report = reportOf(null, {
    ...entryWith('Roof'),
    ...SILENT,
    parts: [],
    gaps: [],
    writes: [],
  });
  const page = textOf(reportPage(report));
  expect(page.match(/7\.58/g)).toHaveLength(1);
  expect(page).toContain(
    'Last reading: 7.58\u00a0kW, Producing, 2 days before this report (19 Jun 2027, 12:30:00).'
  );
  expect(reportText(report)).toContain('Roof: No answer · last seen 2 days earlier\n');
});

test('a device that answered only in part is not reported as well', () => {
  expect(reportText(reportOf(null, entryWith('Roof')))).toContain(t.report.partlyRead);
});

test('a limit from this phone needs attention, and is drawn across the recorded power', () => {
  const setAt = NOW - 30000;
  const limit = {
    percent: 70,
    fullWatts: 10000,
    seconds: 0,
    setAt,
    stage: 'set',
    proof: { kind: 'power-fell', at: NOW - 28000 },
    end: null,
  };
  const points = [
    [NOW - 60000, 10000],
    [setAt, 7000],
    [NOW, 7000],
  ];
  const charts = recordingChartsOf([{ watchedFrom: 0, role: 'power', points }], {
    barCount: 4,
    events: [],
    ceilings: [{ from: setAt, to: null, value: 7000 }],
  });
  const page = reportPage(
    reportOf(null, { ...entryWith('Roof'), gaps: [], limits: [limit], charts })
  );
  expect(textOf(page)).toMatch(
    /1 needs attention[^]*70% \(7.00\skW\)[^]*12:29:30[^]*Power limits[^]*12:29:00[^]*12:30:00/
  );
  expect(page.match(/(?<=height:|<b style="bottom:)\d+%/g)).toEqual([
    '100%',
    '100%',
    ...Array(4).fill('70%'),
  ]);
});

test('the hosts that gave no Modbus answer are listed by what they did', () => {
  const refused = { kind: 'connect', reason: 'refused' };
  const silentHosts = [refused, { kind: 'timeout' }, refused].map((fault, index) => ({
    target: { host: `10.0.0.${index + 1}` },
    fault,
  }));
  expect(textOf(reportPage({ ...reportOf(null, entryWith('Roof')), silentHosts }))).toMatch(
    /Refused the connection:\s+10.0.0.1, 10.0.0.3\s+Gave no answer:\s+10.0.0.2/
  );
});

test('a battery’s charge and a meter’s negative power are numbers, each in its own column', () => {
  const listed = (role, figure) => ({
    ...entryWith('x'),
    summary: { role, figure, state: null, alarms: [], readAt: NOW },
  });
  const csv = deviceListCsv('Site', [listed('battery', 67), listed('meter', -1340.5)]);
  expect(parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { 'Power (W)': '', 'Charge (%)': '67', 'Last read': '2027-06-21 12:30:00' },
    { 'Power (W)': '-1340.5', 'Charge (%)': '', 'SunSpec models': '1 103' },
  ]);
});
