import { t } from '@/i18n';
import { describePoint, describeSection } from '@/i18n/describe-points';
import type { PointReading } from '@/points/decode';
import { RAW_WORD, sectionsOf, type Slot } from '@/points/slot';

export type PointListRow = { key: string; isOpen: boolean } & (
  { type: 'group'; title: string; depth: number } | { type: 'point'; reading: PointReading }
);

export interface PointFilter {
  search?: string;
  hidesUnimplemented?: boolean;
  /** The path of a point that starts opened, whatever would hide it. */
  focus?: string;
}

interface Heading {
  key: string;
  title: string;
}

/** With more rows than this, a model's groups start closed, so that its outline fits a screen. */
const LONG_MODEL_ROWS = 60;
const RAW_HEADING: Heading = { key: '@', title: t.model.rawWords };
const FACTOR_HEADING: Heading = { key: '×', title: t.model.scaleFactors };
const ALARM_POINT = /^(Evt\d?|Alrm|DCEvt|DCAlrm|PrtAlrms)$/;
/** What a visitor looks for first. SunSpec puts an inverter's alarms in its 38th point. */
const LEADING_PATHS = ['W', 'SoC', 'ChaState', 'St', 'InvSt', 'ChaSt', 'Evt1', 'Evt', 'Alrm'];

export const isUnimplemented = ({ value }: PointReading): boolean =>
  value.kind === 'not-implemented';

export const isRaisedAlarm = ({ slot, value }: PointReading): boolean =>
  ALARM_POINT.test(slot.point.name) && value.kind === 'present' && value.exact !== '0';

const isFactor = ({ point, section }: Slot): boolean => point.type === 'sunssf' && !section;

function headingsOf(slot: Slot): Heading[] {
  // Only a model marks its raw words, which are those that its definition does not describe.
  if (slot.point === RAW_WORD && slot.path.startsWith(RAW_HEADING.key)) return [RAW_HEADING];
  if (isFactor(slot)) return [FACTOR_HEADING];
  return sectionsOf(slot).map((each) => ({ key: `${each.path}.`, title: describeSection(each) }));
}

function rankOf({ slot }: PointReading): number {
  const place = LEADING_PATHS.indexOf(slot.path);
  return place >= 0 ? place - LEADING_PATHS.length : Number(isFactor(slot));
}

function searchTextOf(slot: Slot): string {
  const titles = headingsOf(slot).map(({ title }) => title);
  return [slot.path, describePoint(slot.point), slot.point.label, ...titles]
    .join(' ')
    .toLowerCase();
}

/**
 * The table's rows: the main values, the other points in the device's order with each group under
 * its heading, and the scale factors. `toggled` holds the keys that the user has opened or closed.
 */
export function pointRows(
  readings: readonly PointReading[],
  toggled: ReadonlySet<string>,
  { search = '', hidesUnimplemented, focus }: PointFilter = {}
): PointListRow[] {
  const terms = search.toLowerCase().split(/\s+/).filter(Boolean);
  const isListed = (reading: PointReading): boolean =>
    (reading.slot.path === focus || !hidesUnimplemented || !isUnimplemented(reading)) &&
    terms.every((term) => searchTextOf(reading.slot).includes(term));

  const ordered = [...readings].sort((a, b) => rankOf(a) - rankOf(b));
  const focused = readings.find(({ slot }) => slot.path === focus);
  const aboveFocus = focused ? headingsOf(focused.slot).map(({ key }) => key) : [];
  const hasOwnPoints = ordered[0] !== undefined && headingsOf(ordered[0].slot).length === 0;
  const isLong = hasOwnPoints && readings.length > LONG_MODEL_ROWS;
  const startsOpen = ({ key }: Heading, depth: number): boolean =>
    aboveFocus.includes(key) || (key !== FACTOR_HEADING.key && !(isLong && depth === 0));

  const rows: PointListRow[] = [];
  const listed = new Set<string>();
  for (const reading of ordered.filter(isListed)) {
    const isVisible = headingsOf(reading.slot).every((heading, depth) => {
      const isOpen = terms.length > 0 || startsOpen(heading, depth) !== toggled.has(heading.key);
      if (!listed.has(heading.key)) rows.push({ type: 'group', ...heading, depth, isOpen });
      listed.add(heading.key);
      return isOpen;
    });
    const key = reading.slot.path;
    const isOpen = (key === focus) !== toggled.has(key);
    if (isVisible) rows.push({ type: 'point', key, reading, isOpen });
  }
  return rows;
}
