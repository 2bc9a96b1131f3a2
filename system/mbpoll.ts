import type { Endpoint } from '@/modbus/socket';
import { runChecked, type Finished } from '@tools/sockets/process';

type Unit = Endpoint & { unitId: number };

const DATA_TYPES = {
  coil: '0',
  discrete: '1',
  input: '3',
  holding: '4',
  int32: '4:int',
  float32: '4:float',
};
type DataType = keyof typeof DATA_TYPES;

/** Debian's mbpoll, which is built on libmodbus: one poll, 0-based, high word first. */
function mbpoll(unit: Unit, type: DataType, address: number, rest: string[]): Promise<Finished> {
  const where = ['-p', unit.port, '-a', unit.unitId, '-t', DATA_TYPES[type], '-r', address];
  return runChecked(['mbpoll', '-1', '-0', '-B', '-o', '5', ...where.map(String), ...rest]);
}

export async function mbpollRead(
  unit: Unit,
  type: DataType,
  address: number,
  count = 1
): Promise<number[]> {
  const { lines } = await mbpoll(unit, type, address, ['-c', String(count), unit.host]);
  return lines.flatMap(({ text }) => /^\[\d+\]:\s+(\S+)/.exec(text)?.[1] ?? []).map(Number);
}

export async function mbpollWrite(
  unit: Unit,
  type: DataType,
  address: number,
  values: number[]
): Promise<void> {
  await mbpoll(unit, type, address, [unit.host, '--', ...values.map(String)]);
}
