import { t } from '@/i18n';
import type { PointReading } from '@/points/decode';
import { RAW_WORD, type Section, type Slot } from '@/points/slot';

export type PointListRow = { key: string } & (
  | { type: 'group'; title: string; depth: number; isOpen: boolean }
  | { type: 'point'; reading: PointReading }
);

export interface PointFilter {
  search: string;
  hidesUnimplemented: boolean;
  /** The groups that the user has opened or closed, by key. */
  toggled: ReadonlySet<string>;
}

interface Heading {
  key: string;
  title: string;
}

/** With more rows than this, a model's groups start closed, so that its outline fits a screen. */
const LONG_MODEL_ROWS = 60;
const RAW_HEADING: Heading = { key: '@', title: t.model.rawWords };

function headingsAbove(section: Section | null): Heading[] {
  if (!section) return [];
  const { path, group, index, parent } = section;
  return [
    ...headingsAbove(parent),
    { key: `${path}.`, title: t.model.group(group.label ?? group.name, index) },
  ];
}

const headingsOf = ({ point, section }: Slot): Heading[] =>
  point === RAW_WORD ? [RAW_HEADING] : headingsAbove(section);

export const isUnimplemented = ({ value }: PointReading): boolean =>
  value.kind === 'not-implemented';

/** The table's rows: points in the device's order, each group under its heading. */
export function pointRows(
  readings: readonly PointReading[],
  { search, hidesUnimplemented, toggled }: PointFilter
): PointListRow[] {
  const terms = search.toLowerCase().split(/\s+/).filter(Boolean);
  const matches = ({ path, point }: Slot): boolean => {
    const text = `${path} ${point.label ?? ''}`.toLowerCase();
    return terms.every((term) => text.includes(term));
  };
  const hasOwnPoints = readings[0] !== undefined && headingsOf(readings[0].slot).length === 0;
  const startsClosed = terms.length === 0 && hasOwnPoints && readings.length > LONG_MODEL_ROWS;
  const isOpen = ({ key }: Heading, depth: number): boolean =>
    terms.length > 0 || (startsClosed && depth === 0) === toggled.has(key);

  const rows: PointListRow[] = [];
  const listed = new Set<string>();
  for (const reading of readings) {
    if (hidesUnimplemented && isUnimplemented(reading)) continue;
    if (terms.length > 0 && !matches(reading.slot)) continue;
    const isVisible = headingsOf(reading.slot).every((heading, depth) => {
      const open = isOpen(heading, depth);
      if (!listed.has(heading.key)) rows.push({ type: 'group', ...heading, depth, isOpen: open });
      listed.add(heading.key);
      return open;
    });
    if (isVisible) rows.push({ type: 'point', key: reading.slot.path, reading });
  }
  return rows;
}
