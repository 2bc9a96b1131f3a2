import { combine, parseQuantity, type FormProblems } from '@/discovery/input';
import { ADDRESS_SPACE } from '@/modbus/requests';
import { holdsBits, type RegisterRange, type Table } from '@/modbus/tables';
import { fail, ok, type Result } from '@/utils/result';

export function parseRange(
  table: Table,
  addressText: string,
  countText: string
): Result<RegisterRange, FormProblems<keyof RegisterRange>> {
  const range = combine<RegisterRange>({
    table: ok(table),
    address: parseQuantity('address', addressText),
    count: parseQuantity(holdsBits(table) ? 'bitCount' : 'registerCount', countText),
  });
  if (!range.ok) return range;
  const maxCount = ADDRESS_SPACE - range.value.address;
  return range.value.count > maxCount
    ? fail({ count: { kind: 'past-last-address', maxCount } })
    : range;
}
