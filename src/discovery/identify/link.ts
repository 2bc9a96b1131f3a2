import type { ModbusClient } from '@/modbus/client';
import type { DeviceIdentification } from '@/modbus/identification';
import type { Manner } from '@/modbus/manner';
import type { ConnectionPool } from '@/modbus/pool';
import type { ReadWords } from '@/modbus/tables';
import type { Target } from '@/modbus/target';

/** The requests that ask one unit who it is. */
export interface UnitLink {
  read: ReadWords;
  readIdentification(manner?: Manner): Promise<DeviceIdentification>;
}

/** Makes one request of one unit. */
type AskUnit = <T>(request: (client: ModbusClient, unitId: number) => Promise<T>) => Promise<T>;

export function linkOver(ask: AskUnit): UnitLink {
  return {
    read: (address, count, table = 'holding', manner) =>
      ask((client, unitId) => client.read(unitId, { table, address, count }, manner)),
    readIdentification: (manner) =>
      ask((client, unitId) => client.readIdentification(unitId, manner)),
  };
}

/** Within a job that already has the connection. */
export function unitLink(client: ModbusClient, unitId: number): UnitLink {
  return linkOver((request) => request(client, unitId));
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
