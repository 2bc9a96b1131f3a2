import { kindOf } from '@/discovery/checks/causes';
import { UNASKED } from '@/discovery/identify/fingerprint';
import { findingOf, inspect } from '@/discovery/identify/inspect';
import { t } from '@/i18n';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { NO_TRAFFIC, type Traffic } from '@/modbus/traffic';
import { ReadLimit } from '@/points/read-limit';
import { DeviceSession } from '@/session/device-session';
import { factsFrom } from '@/session/facts';
import { readDevice } from '@/snapshot/read-device';
import { snapshotOf } from '@/snapshot/snapshot';
import { WalkReplies } from '@/snapshot/walk-replies';
import { builtInDefinition } from '@/sunspec/catalog';
import type { Print } from './output';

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
  const inspection = await inspect(pool, target, { depth: 'full', limit, record: walk.record });
  const finding = inspection.kind === 'failed' ? findingOf(UNASKED) : inspection;
  const device = { connection: target, ...factsFrom(finding) };
  const session = new DeviceSession(pool, () => device, limit);

  const reading = await readDevice(session, {
    ...device,
    definitionOf: builtInDefinition,
    walk,
    ...(inspection.kind === 'failed' && { rawRanges: [] }),
  });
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
