import type { ModbusClient } from '@/modbus/client';
import type { DeviceIdentification } from '@/modbus/identification';
import type { Manner } from '@/modbus/manner';
import type { ConnectionPool } from '@/modbus/pool';
import type { Line } from '@/modbus/shared-bridge';
import type { ReadWords } from '@/modbus/tables';
import type { Target } from '@/modbus/target';
import { ignoreCancelled } from '@/utils/async';

/** The requests that ask one unit who it is. */
export interface UnitLink extends Line {
  read: ReadWords;
  readIdentification(manner?: Manner): Promise<DeviceIdentification>;
}

/** Makes one request of one unit. */
type AskUnit = <T>(request: (client: ModbusClient, unitId: number) => Promise<T>) => Promise<T>;

export function linkOver(askUnit: AskUnit, line?: Line): UnitLink {
  const ask: AskUnit = (request) => askUnit((client, unitId) => request((line = client), unitId));
  return {
    isShared: () => line?.isShared() ?? false,
    // The connection may be another job's by now, whose end is not this one's.
    listenForRival: async () => line?.listenForRival().catch(ignoreCancelled),
    read: (address, count, table = 'holding', manner) =>
      ask((client, unitId) => client.read(unitId, { table, address, count }, manner)),
    readIdentification: (manner) =>
      ask((client, unitId) => client.readIdentification(unitId, manner)),
  };
}

/** Within a job that already has the connection. */
export function unitLink(client: ModbusClient, unitId: number): UnitLink {
  return linkOver((request) => request(client, unitId), client);
}

/** Each request is a job of its own, so that the user's work waits for one at most. */
export function backgroundLink(
  pool: ConnectionPool,
  target: Target,
  signal?: AbortSignal
): UnitLink {
  return linkOver((request) =>
    pool.run(target, { signal, isBackground: true }, (client) => request(client, target.unitId))
  );
}
