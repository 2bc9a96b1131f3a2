import { combine, parseQuantity, type FormProblems } from '@/discovery/input';
import { ADDRESS_SPACE } from '@/modbus/requests';
import { holdsBits, TABLES, type RegisterRange, type Table } from '@/modbus/tables';
import { FORMATS, type Format } from '@/points/range-source';
import type { WordOrder } from '@/points/slot';
import type { Device } from '@/types/device.types';
import { fail, ok, type Result } from '@/utils/result';
import { updateDevice } from './devices.service';

const FIRST_COUNT = 10;

/** The Register Browser's form, with its numbers as they were typed. */
export interface RegisterRequest {
  table: Table;
  address: string;
  count: string;
  format: Format;
  wordOrder: WordOrder;
}

export function parseRange({
  table,
  address,
  count,
}: RegisterRequest): Result<RegisterRange, FormProblems<keyof RegisterRange>> {
  const range = combine<RegisterRange>({
    table: ok(table),
    address: parseQuantity('address', address),
    count: parseQuantity(holdsBits(table) ? 'bitCount' : 'registerCount', count),
  });
  if (!range.ok) return range;
  const maxCount = ADDRESS_SPACE - range.value.address;
  return range.value.count > maxCount
    ? fail({ count: { kind: 'past-last-address', maxCount } })
    : range;
}

/** What was last read from this device, or else the start of its map. */
export function lastRequestOf({ lastRequest, wordOrder, listing }: Device): RegisterRequest {
  const [table, format, address, count] = lastRequest?.split('|') ?? [];
  return {
    table: TABLES.find((each) => each === table) ?? 'holding',
    address: address ?? String(listing.base ?? 0),
    count: count ?? String(FIRST_COUNT),
    format: FORMATS.find((each) => each === format) ?? 'uint16',
    wordOrder: wordOrder === 'low-first' ? wordOrder : 'high-first',
  };
}

export async function rememberRequest(deviceId: string, request: RegisterRequest): Promise<void> {
  const { table, format, address, count } = request;
  await updateDevice(deviceId, () => ({ lastRequest: [table, format, address, count].join('|') }));
}

export async function rememberWordOrder(deviceId: string, wordOrder: WordOrder): Promise<void> {
  await updateDevice(deviceId, () => ({ wordOrder }));
}
