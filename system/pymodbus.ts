import { join } from 'node:path';
import type { Endpoint } from '@/modbus/socket';
import type { FramingName } from '@/modbus/target';
import { startServer } from '@tools/sockets/process';
import type { Table } from '@tools/stand-in/registers';

/** Runs of values by their 0-based start address. A table that is left out holds only zeros. */
export type Tables = Partial<Record<Table, Record<number, number[]>>>;

/** What the server answers to function 43/14. */
export const IDENTIFICATION = { vendor: 'Acme Meters', product: 'M-100', revision: '2.11' };

export interface PymodbusServer extends Endpoint {
  unitId: number;
  stop(): Promise<void>;
}

/** Starts Debian's pymodbus, which shares no code with this project, on a free loopback port. */
export async function startPymodbus(
  tables: Tables,
  unitId = 1,
  framing: FramingName = 'tcp'
): Promise<PymodbusServer> {
  // Only the system's Python sees Debian's packages.
  const server = await startServer(['/usr/bin/python3', join(__dirname, 'pymodbus_server.py')]);
  const port = await server.ask<number>({
    tables,
    unitId,
    framing,
    identification: IDENTIFICATION,
  });
  return { host: '127.0.0.1', port, unitId, stop: server.stop };
}
