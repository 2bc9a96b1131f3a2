import { SUNS } from '@/discovery/identify/probe';
import { familyOf } from '@/maps/families';
import type { RegisterMap } from '@/maps/family';
import type { MapRow } from '@/maps/map-row';
import { mapSource, wholeMapOf } from '@/maps/map-source';
import { faultOf, isDenial, type Fault } from '@/modbus/errors';
import { undisturbed, type Line } from '@/modbus/shared-bridge';
import type { ReadWords, RegisterRange } from '@/modbus/tables';
import type { PointReading } from '@/points/decode';
import { ReadUnsettled } from '@/points/fetcher';
import type { PointReader } from '@/points/source';
import { scaleFactorOf } from '@/points/values';
import type { DeviceSession } from '@/session/device-session';
import { NotReady, OtherDevice } from '@/session/errors';
import type { ModelDefinition, ModelRef } from '@/sunspec/definition';
import { ModelMoved } from '@/sunspec/header';
import { modelSource } from '@/sunspec/model-source';
import type { Listing } from '@/types/device.types';
import { readWhileGiven, USUAL_RANGES } from './raw-ranges';
import { ReadAcross } from './read-across';
import { RegisterImage } from './register-image';
import type { WalkReplies } from './walk-replies';

const STEADY_TRIES = 3;
/** A device that has gone would otherwise cost several timeouts for each of its models. */
const MAX_FAILURES_IN_A_ROW = 2;

export type PartProblem =
  Fault | { kind: 'moved' | 'unsettled' | 'not-ready' | 'other-device' | 'not-asked' };

/** What was read of one model or one map. */
export interface Part {
  readings: PointReading[];
  problem: PartProblem | null;
}

export interface ModelPart extends Part {
  model: ModelRef;
  definition: ModelDefinition | null;
}

export interface DeviceReading {
  /** The words that the readings were decoded from, and those between them. */
  image: RegisterImage;
  models: ModelPart[];
  /** `recognisedBy` holds the words that showed which map fits. */
  map: (Part & { id: string; recognisedBy: RegisterImage }) | null;
  namedValues: (Part & { rows: readonly MapRow[] }) | null;
  /** Of a device with no known map. Their words are in the image. */
  ranges: (Part & { range: RegisterRange })[];
}

export interface ReadingPlan {
  listing: Listing;
  definitionOf(modelId: number): ModelDefinition | null;
  namedRows?: readonly MapRow[];
  /** Where a device with no known map is asked for raw words. */
  rawRanges?: readonly RegisterRange[];
  /** Of the walk that gave `listing`, where it has only just ended. */
  walk?: WalkReplies;
  signal?: AbortSignal;
  onProgress?(done: number, total: number): void;
}

export function partsOf({ models, map, namedValues, ranges }: DeviceReading): Part[] {
  return [...models, map, namedValues, ...ranges].filter((part) => part !== null);
}

function problemOf(error: unknown): PartProblem {
  if (error instanceof ModelMoved) return { kind: 'moved' };
  if (error instanceof ReadUnsettled) return { kind: 'unsettled' };
  if (error instanceof NotReady) return { kind: 'not-ready' };
  if (error instanceof OtherDevice) return { kind: 'other-device' };
  const fault = faultOf(error);
  if (isDenial(fault)) throw error;
  return fault;
}

/** Two requests of a long model can each hold one scale factor, but an image has room for one. */
function isOfOtherMoment({ slot, words, sf, value }: PointReading, image: RegisterImage): boolean {
  const word = slot.sfAddress === null ? undefined : image.wordAt(slot.table, slot.sfAddress);
  if (!words || word === undefined || value.kind === 'unreadable') return false;
  return value.kind === 'unsteady' || scaleFactorOf(word) !== sf;
}

/** Adds the words to `image`, but for values that would meet another moment's scale factor there. */
async function readSteadily(
  reader: PointReader,
  read: ReadWords,
  image: RegisterImage
): Promise<PointReading[]> {
  for (let tries = 1; ; tries++) {
    const own = new RegisterImage();
    const readings = await reader.read(own.recording(read));
    for (const { slot, words } of readings) if (words) own.set(slot.table, slot.start, words);
    const unsteady = new Set(readings.filter((reading) => isOfOtherMoment(reading, own)));
    if (unsteady.size > 0 && tries < STEADY_TRIES) continue;
    unsteady.forEach(({ slot }) => own.remove(slot));
    image.addAll(own);
    return readings.map((reading) =>
      unsteady.has(reading)
        ? { slot: reading.slot, words: null, sf: null, value: { kind: 'unsteady' } }
        : reading
    );
  }
}

/**
 * Reads every model and map of a device, each as a job of its own so that a poll is not held up.
 * What fails is marked. Rejects only when it is cancelled or denied.
 */
export async function readDevice(
  session: DeviceSession,
  {
    listing,
    definitionOf,
    namedRows = [],
    rawRanges = USUAL_RANGES,
    walk,
    signal,
    onProgress,
  }: ReadingPlan
): Promise<DeviceReading> {
  const family = familyOf(listing.map);
  const namedValues = namedRows.length > 0 ? { rows: namedRows } : null;
  const image = new RegisterImage();
  const isUnmapped = listing.kind === 'modbus' && !family;
  const wanted = isUnmapped ? rawRanges : [];
  const total =
    listing.models.length + wanted.length + [family, namedValues].filter(Boolean).length;
  let done = 0;
  let failuresInARow = 0;

  async function readPart(
    job: (read: ReadWords, line: Line) => Promise<PointReading[]>
  ): Promise<Part> {
    let part: Part = { readings: [], problem: { kind: 'not-asked' } };
    if (failuresInARow < MAX_FAILURES_IN_A_ROW) {
      part = await session
        .run({ signal }, (link) => job(link.read, link.line))
        .then(
          (readings) => ({ readings, problem: null }),
          (error: unknown) => ({ readings: [], problem: problemOf(error) })
        );
      const kind = part.problem?.kind;
      const isOwnProblem = kind === undefined || kind === 'moved' || kind === 'unsettled';
      failuresInARow = isOwnProblem ? 0 : failuresInARow + 1;
    }
    onProgress?.(++done, total);
    return part;
  }

  /** Unlike a model, these words have no header to tell them from a logger's, so they may be read twice. */
  function readBareWords(
    job: (read: ReadWords, draft: RegisterImage) => Promise<PointReading[]>
  ): Promise<Part> {
    let draft = new RegisterImage();
    const attempt = (read: ReadWords): Promise<PointReading[]> => {
      draft = new RegisterImage();
      draft.addAll(image);
      return job(read, draft);
    };
    return readPart((read, line) => undisturbed(line, () => attempt(read))).finally(() =>
      image.addAll(draft)
    );
  }

  const readMap = (
    map: RegisterMap,
    read: ReadWords,
    draft: RegisterImage
  ): Promise<PointReading[]> => readSteadily(mapSource(map).open(session.limit), read, draft);

  const walked = listing.kind === 'sunspec' ? walk?.trusted : null;
  if (walked) session.noteIdentified(walked.connectionId);
  const across = new ReadAcross(listing.models, walked?.blocks);
  const models: ModelPart[] = [];
  for (const model of listing.models) {
    const definition = definitionOf(model.id);
    const part = await readPart((read) => {
      const reader = modelSource(model, definition).open(session.limit);
      return readSteadily(reader, across.readerOf(model, read, session.limit), image);
    });
    models.push({ ...part, model, definition });
  }
  if (listing.base !== null && models.some(({ problem }) => !problem)) {
    image.set('holding', listing.base, SUNS);
  }

  const recognisedBy = new RegisterImage();
  const map = family && {
    id: family.id,
    recognisedBy,
    ...(await readBareWords(async (read, draft) => {
      // With these words in it, the snapshot is recognised when it is served again.
      await family.recognise(recognisedBy.recording(draft.recording(read)));
      return readMap(wholeMapOf(family), read, draft);
    })),
  };
  const named = namedValues && {
    ...namedValues,
    ...(await readBareWords((read, draft) => readMap(namedValues, draft.overlaying(read), draft))),
  };
  const ranges: DeviceReading['ranges'] = [];
  for (const asked of wanted) {
    const range = { ...asked, count: 0 };
    const part = await readBareWords(async (read, draft) => {
      range.count = await readWhileGiven(draft.recording(draft.overlaying(read)), asked);
      return [];
    });
    ranges.push({ ...part, range });
  }
  return { image, models, map: map ?? null, namedValues: named, ranges };
}
