import type { PointReading } from '@/points/decode';
import { isUnread, type Figure, type RoleReading } from '@/points/roles';
import type { PointSource } from '@/points/source';
import type { ModelRef } from '@/sunspec/definition';
import type { Part } from './part';

export interface DcInput {
  name?: string;
  volts?: Figure;
  amps?: Figure;
  watts?: Figure;
  alarms?: string[];
  /** Left out for a string of panels. */
  use?: 'battery' | 'other';
  /** Its power could not be read. */
  isUnread?: boolean;
  isNameUnread?: boolean;
}

/** What one source says about one part. Several sources may describe the same part. */
export interface PartFacts
  extends
    Pick<Part, 'key' | 'role' | 'title'>,
    Partial<Pick<Part, 'state' | 'values' | 'isSinglePhase' | 'positiveGrid' | 'positiveBattery'>>,
    Pick<Part, 'isAtGrid' | 'hasBatteryOnDcSide' | 'runsAllNight'> {
  /** False for ratings and inputs, and for a storage model that reports no battery. */
  provesPart: boolean;
  /** The source was read, and says that there is no such part. */
  isAbsent?: boolean;
  /** Its values count before those of earlier sources. */
  comesFirst?: boolean;
  alarms?: string[];
  unread?: RoleReading['unread'];
  /** Each input by itself. */
  inputs?: DcInput[];
  /** In their place, on a device that turns out to have no battery. */
  inputsWithoutBattery?: DcInput[];
  /** All inputs as one, which is shown where none is given by itself. */
  dcTotal?: DcInput;
  /** Inputs share a tracker, so one with voltage and no current is normal. */
  hasPairedInputs?: boolean;
}

export type ModelFacts = Omit<PartFacts, 'key' | 'role' | 'title'>;
export type DatedFacts = PartFacts & { modelId?: number; isOld: boolean };

/** Something that the overview reads, and what its readings mean. */
export interface Feed {
  source: PointSource;
  /** Null for a register map. */
  model: ModelRef | null;
  /** Ratings do not change, so they are read once. */
  isFixed: boolean;
  /** Each of its values is shown with a trend, not only a part's main figure. */
  hasTrends?: boolean;
  describe(readings: readonly PointReading[]): PartFacts[];
}

export interface FeedReading {
  feed: Feed;
  readings: readonly PointReading[];
  /** The latest read failed, so these come from an earlier one. */
  isOld?: boolean;
  /** `readings`, with what each refused point gave when it last answered. */
  lastKnown?: readonly PointReading[];
}

type KeptReading = Omit<FeedReading, 'feed'>;

/** What to keep of a feed after a read, so that a refused register does not pass for a cleared alarm. */
export function keptAfter(
  before: KeptReading | undefined,
  readings: readonly PointReading[]
): KeptReading {
  if (!before || !readings.some(isUnread)) return { readings };
  const known = (before.lastKnown ?? before.readings).filter((reading) => !isUnread(reading));
  const byPath = new Map(known.map((reading) => [reading.slot.path, reading]));
  const lastKnown = readings.map(
    (reading) => (isUnread(reading) && byPath.get(reading.slot.path)) || reading
  );
  return { readings, lastKnown };
}
