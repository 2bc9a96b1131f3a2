import type { MapRow } from '@/maps/map-row';
import { hexBytes } from '@/modbus/requests';
import type { RegisterRange, Table } from '@/modbus/tables';
import { rateExchanges, type HostTraffic, type RatedExchange } from '@/modbus/traffic';
import type { PointReading } from '@/points/decode';
import { exactValuesOf, type ExactValues } from '@/points/exact-values';
import { hexWord } from '@/points/point-types';
import type { ModelRef } from '@/sunspec/definition';
import { fitting } from '@/sunspec/fit';
import type { Identity } from '@/sunspec/identity';
import type { KnownDevice, Listing } from '@/types/device.types';
import { anonymise } from './anonymise';
import type { DeviceReading, Part, PartProblem } from './read-device';

export const SNAPSHOT_VERSION = 1;

/** Hex words with spaces between, from the 0-based address `start`. */
export interface WordBlock {
  start: number;
  words: string;
}

export interface PartData extends Omit<ExactValues, 'points'> {
  /** Null for a model that is read as raw words, and for a part that has a `problem`. */
  points: ExactValues['points'] | null;
  /** Points whose words were set to zero, to leave serial numbers and addresses out. */
  withheld?: string[];
  problem?: PartProblem;
}

type TrafficLine = Pick<RatedExchange, 'port' | 'framing' | 'outcome' | 'rating' | 'durationMs'> & {
  at: string;
  request: object | null;
  sent?: string;
  received?: string;
};

/** What the phone saw of one device. `docs/COMMAND_LINE.md` describes the file. */
export interface DeviceSnapshot extends Identity, Pick<Listing, 'kind' | 'base' | 'partial'> {
  snapshotVersion: typeof SNAPSHOT_VERSION;
  takenAt: string;
  isAnonymous: boolean;
  /** In an anonymous one: how many words are zero because their meaning is unknown. */
  unknownWordsWithheld?: number;
  name: string | null;
  host: string | null;
  port: number;
  unitId: number;
  /** Holding registers. What could not be read lies between two blocks. */
  blocks: WordBlock[];
  otherBlocks: (WordBlock & { table: Table })[];
  models: (Omit<ModelRef, 'title'> & PartData)[];
  map: ({ id: string } & PartData) | null;
  namedValues: ({ rows: readonly MapRow[] } & PartData) | null;
  /** Where a device with no known map was asked for raw words, and how many it gave. */
  ranges: (RegisterRange & Pick<Part, 'problem'>)[];
  traffic: TrafficLine[];
}

export interface SnapshotFacts {
  device: KnownDevice & { name?: string | null };
  traffic: HostTraffic;
  takenAt: number;
  isAnonymous: boolean;
}

function partData({ readings, problem }: Part, withheld?: ReadonlySet<PointReading>): PartData {
  if (problem) return { points: null, problem };
  const paths = readings.flatMap((reading) => (withheld?.has(reading) ? reading.slot.path : []));
  return { ...exactValuesOf(readings), ...(paths.length > 0 && { withheld: paths }) };
}

/** The bytes can hold any unit's serial number in any part, so an anonymous line has none. */
function trafficLine(exchange: RatedExchange, isAnonymous: boolean): TrafficLine {
  const { at, port, framing, request, outcome, rating, durationMs, sent, received } = exchange;
  const line = { at: new Date(at).toISOString(), port, framing, outcome, rating, durationMs };
  if (!request) return { ...line, request };
  if (isAnonymous) return { ...line, request: { ...request, words: undefined } };
  return { ...line, request, sent: hexBytes(sent), received: hexBytes(received) };
}

export function snapshotOf(
  reading: DeviceReading,
  { device, traffic, takenAt, isAnonymous }: SnapshotFacts
): DeviceSnapshot {
  const { host, ...settings } = device.connection;
  const { kind, base, partial } = device.listing;
  const anonymous = isAnonymous ? anonymise(reading, device) : undefined;
  const { image, models, map, namedValues } = anonymous ?? reading;
  const dataOf = (part: Part): PartData => partData(part, anonymous?.withheld);
  const blocks = image
    .blocks()
    .map((block) => ({ ...block, words: block.words.map(hexWord).join(' ') }));
  return {
    snapshotVersion: SNAPSHOT_VERSION,
    takenAt: new Date(takenAt).toISOString(),
    isAnonymous,
    ...(anonymous && { unknownWordsWithheld: anonymous.unknownWords }),
    name: isAnonymous ? null : (device.name ?? null),
    host: isAnonymous ? null : host,
    ...settings,
    ...(anonymous ?? device).identity,
    kind,
    base,
    partial,
    models: models.map(({ model, definition, ...part }) => {
      const { id, address, length } = model;
      const points = fitting(definition, model) ? {} : { points: null };
      return { id, address, length, ...dataOf(part), ...points };
    }),
    map: map && { id: map.id, ...dataOf(map) },
    namedValues: namedValues && {
      // A note is the user's own, and may say anything.
      rows: namedValues.rows.map((row) => ({ ...row, notes: isAnonymous ? '' : row.notes })),
      ...dataOf(namedValues),
    },
    ranges: reading.ranges.map(({ range, problem }) => ({ ...range, problem })),
    blocks: blocks.flatMap(({ table, ...block }) => (table === 'holding' ? block : [])),
    otherBlocks: blocks.filter(({ table }) => table !== 'holding'),
    traffic: rateExchanges(traffic).map((each) => trafficLine(each, isAnonymous)),
  };
}
