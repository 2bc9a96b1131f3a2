import { causeOf, kindOf } from '@/discovery/checks/causes';
import { followUp } from '@/discovery/checks/follow-up';
import { isUndecided } from '@/discovery/identify/fingerprint';
import { inspect, type Finding, type Inspection } from '@/discovery/identify/inspect';
import { landmarkOfRows } from '@/discovery/units/landmarks';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { builtInDefinition, builtInLabel } from '@/sunspec/catalog';
import type { PointReading } from '@/points/decode';
import type { ModelRef } from '@/sunspec/definition';
import { fitting } from '@/sunspec/fit';
import { NO_IDENTITY, titleOf } from '@/sunspec/identity';
import { exactValuesOf } from '@/points/exact-values';
import { modelSource } from '@/sunspec/model-source';
import { DeviceSession } from '@/session/device-session';
import { factsFrom } from '@/session/facts';
import { ReadAcross } from '@/snapshot/read-across';
import { WalkReplies } from '@/snapshot/walk-replies';
import { ReadLimit } from '@/points/read-limit';
import { allFeedsOf } from '@/overview/map-feeds';
import { loadMap } from './map';
import { identityOutput, mapOutput } from './map-reading';
import { adding, type Print } from './output';
import { overviewOutput } from './overview';
import { readingLines } from './points';

interface ListedModel extends ModelRef {
  readings?: PointReading[];
  error?: string;
}

function modelData({ id, address, length, readings, error }: ListedModel): object {
  const model = { id, address, length };
  if (!readings) return { ...model, error };
  const values = exactValuesOf(readings);
  return { ...model, ...values, points: fitting(builtInDefinition(id), model) && values.points };
}

function modelLines({ id, address, length, readings = [], error }: ListedModel): string[] {
  return [
    `${String(id).padStart(6)}  ${builtInLabel(id) ?? t.device.unknownModel} (at ${address}, length ${length})`,
    ...(error ? [`        ${error}`] : []),
    ...readingLines(readings),
  ];
}

async function printSunSpec(
  found: Extract<Finding, { kind: 'sunspec' }>,
  readValues: ((model: ModelRef) => Promise<PointReading[]>) | null,
  print: Print
): Promise<void> {
  const { kind, base, partial } = found;
  const identity = found.identity ?? NO_IDENTITY;
  const models: ListedModel[] = [];
  for (const model of found.models) {
    try {
      models.push({ ...model, readings: await readValues?.(model) });
    } catch (error) {
      models.push({ ...model, error: describeError(error) });
    }
  }
  const message = partial ? t.problems.partial(partial) : undefined;
  print(
    {
      kind,
      base,
      partial: partial !== null,
      message,
      ...identity,
      models: models.map(modelData),
      suggestions: [],
    },
    () => [
      `${t.device.kinds.sunspec} at ${base}: ${titleOf(identity)}`,
      `${t.device.serial}: ${identity.serial ?? t.common.none}`,
      `${t.device.firmware}: ${identity.firmware ?? t.common.none}`,
      ...models.flatMap(modelLines),
      ...(message ? [message] : []),
    ]
  );
}

async function printFollowUp(
  pool: ConnectionPool,
  target: Target,
  inspection: Exclude<Inspection, { kind: 'sunspec' }>,
  print: Print
): Promise<void> {
  const { offers, hostIsThere } = await followUp(pool, target, inspection);
  const suggestions = offers.map(({ target: { port, unitId, timeoutMs, pauseMs, framing } }) => ({
    port,
    unitId,
    timeoutMs,
    pauseMs,
    framing,
  }));
  const offerLines = offers.map((offer) => t.explanation.offer(offer, target));
  if (inspection.kind === 'modbus') {
    const message = isUndecided(inspection.fingerprint) ? t.device.undecided : undefined;
    return print({ kind: 'modbus', message, suggestions }, () => [
      t.device.generic,
      ...(message ? [message] : []),
      ...offerLines,
    ]);
  }
  const { fault } = inspection;
  const cause = causeOf(fault, hostIsThere);
  const text = t.explanation.cause(cause, { target, fault, phoneElsewhere: null, hasWifi: true });
  const lines = [`${text.title}. ${text.seen}`, `${text.headline}. ${text.likely}`];
  print({ kind: kindOf(fault), cause, message: lines.join(' '), suggestions }, () => [
    ...lines,
    ...text.next.map((step) => `- ${step}`),
    ...offerLines,
  ]);
}

export async function connectCommand(
  pool: ConnectionPool,
  target: Target,
  wanted: { values: boolean; overview: boolean; map?: string; answer?: string[] },
  print: Print
): Promise<void> {
  const file = wanted.map === undefined ? null : loadMap(wanted.map, wanted.answer);
  const limit = new ReadLimit();
  const walk = new WalkReplies();
  const landmark = landmarkOfRows(file?.rows ?? []);
  const inspection = await inspect(pool, target, {
    depth: 'full',
    limit,
    landmark,
    record: walk.record,
  });
  if (inspection.kind === 'failed') return printFollowUp(pool, target, inspection, print);
  const facts = factsFrom(inspection);
  const session = new DeviceSession(pool, () => ({ connection: target, ...facts }), limit);
  if (inspection.kind === 'sunspec' && walk.trusted)
    session.noteIdentified(walk.trusted.connectionId);

  const listing = file ? { ...facts.listing, map: undefined } : facts.listing;
  const feeds = allFeedsOf({ ...facts, listing }, file?.rows ?? []);
  const printAll = adding(print, [
    inspection.kind === 'modbus' ? identityOutput(facts) : null,
    await mapOutput(session, facts, file, wanted.values),
    wanted.overview ? await overviewOutput(session, facts, feeds) : null,
  ]);
  if (inspection.kind === 'modbus') return printFollowUp(pool, target, inspection, printAll);
  const across = new ReadAcross(inspection.models, walk.trusted?.blocks);
  const readValues = (model: ModelRef): Promise<PointReading[]> => {
    const reader = modelSource(model, builtInDefinition(model.id)).open(session.limit);
    return session.run({}, ({ read }) => reader.read(across.readerOf(model, read, session.limit)));
  };
  return printSunSpec(inspection, wanted.values ? readValues : null, printAll);
}
