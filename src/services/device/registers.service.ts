import type { RangeText } from '@/discovery/input';
import { TABLES, type RegisterRange } from '@/modbus/tables';
import { FORMATS, type Format } from '@/points/range-source';
import type { WordOrder } from '@/points/slot';
import type { Device } from '@/types/device.types';
import { updateDevice } from './devices.service';

const FIRST_COUNT = 10;

/** The Register Browser's form, with its numbers as they were typed. */
export interface RegisterRequest extends RangeText {
  format: Format;
  wordOrder: WordOrder;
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

/** As a device's `lastRequest` holds it. */
export function storedRequest(
  { table, address, count }: RangeText | RegisterRange,
  format: Format = 'uint16'
): string {
  return [table, format, address, count].join('|');
}

export async function rememberRequest(deviceId: string, request: RegisterRequest): Promise<void> {
  await updateDevice(deviceId, () => ({ lastRequest: storedRequest(request, request.format) }));
}

export async function rememberWordOrder(deviceId: string, wordOrder: WordOrder): Promise<void> {
  await updateDevice(deviceId, () => ({ wordOrder }));
}
