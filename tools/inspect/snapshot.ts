import { kindOf } from '@/discovery/checks/causes';
import { inspect, type Finding } from '@/discovery/identify/inspect';
import { t } from '@/i18n';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { NO_TRAFFIC, type Traffic } from '@/modbus/traffic';
import { ReadLimit } from '@/points/read-limit';
import { factsFrom } from '@/services/device/matching';
import { DeviceSession } from '@/session/device-session';
import { recogniseDevice } from '@/session/recognition';
import { readDevice } from '@/snapshot/read-device';
import { snapshotOf } from '@/snapshot/snapshot';
import { WalkReplies } from '@/snapshot/walk-replies';
import { builtInDefinition } from '@/sunspec/catalog';
import type { Print } from './output';

const NOTHING_FOUND: Finding = { kind: 'modbus', isCertain: false };

interface SnapshotOptions {
  isAnonymous: boolean;
  /** What the pool has exchanged so far. */
  traffic(): Traffic;
}

/** A target that does not answer gives a snapshot too, with its traffic and no words. */
export async function snapshotCommand(
  pool: ConnectionPool,
  target: Target,
  { isAnonymous, traffic }: SnapshotOptions,
  print: Print
): Promise<void> {
  const takenAt = Date.now();
  const limit = new ReadLimit();
  const walk = new WalkReplies();
  const inspection = await inspect(pool, target, { limit, record: walk.record });
  const finding = inspection.kind === 'failed' ? NOTHING_FOUND : inspection;
  let device = { connection: target, ...factsFrom(finding) };
  const session = new DeviceSession(pool, () => device, limit);
  if (inspection.kind === 'modbus') {
    const recognised = await recogniseDevice((job) => session.run({}, job)).catch(() => null);
    device = { connection: target, ...factsFrom({ ...inspection, recognised }) };
  }

  const reading = await readDevice(session, { ...device, definitionOf: builtInDefinition, walk });
  const facts = { device, traffic: traffic().get(target.host) ?? NO_TRAFFIC, takenAt, isAnonymous };
  const snapshot = {
    ...snapshotOf(reading, facts),
    ...(inspection.kind === 'failed' && {
      kind: kindOf(inspection.fault),
      message: t.problems.fault(inspection.fault),
    }),
  };
  print(snapshot, () => JSON.stringify(snapshot, null, 2).split('\n'));
}
