import { inspect } from '@/discovery/identify/inspect';
import type { MapRow } from '@/maps/map-row';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { allFeedsOf } from '@/overview/map-feeds';
import { OverviewReader, type Overview } from '@/overview/reader';
import { DeviceSession } from '@/session/device-session';
import { factsFrom } from '@/session/facts';

/** Identifies a device in full, and gives a function that polls its overview once. */
export async function openOverview(
  pool: ConnectionPool,
  connection: Target,
  namedValues: readonly MapRow[] = []
): Promise<() => Promise<Overview>> {
  const found = await inspect(pool, connection, { depth: 'full' });
  if (found.kind === 'failed') throw new Error(`No device: ${found.fault.kind}`);
  const device = { connection, ...factsFrom(found) };
  const [session, reader] = [new DeviceSession(pool, () => device), new OverviewReader()];
  const feeds = allFeedsOf(device, namedValues);
  return () => reader.read(feeds, (source) => session.read(source));
}
