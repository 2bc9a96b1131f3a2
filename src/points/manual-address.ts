import { ADDRESS_SPACE } from '@/modbus/requests';
import type { RegisterRange, Table } from '@/modbus/tables';

const TABLE_BY_DIGIT: Record<string, Table> = { 1: 'discrete', 3: 'input', 4: 'holding' };

/**
 * What a manual in the old Modicon style means by a number such as 30001 or 400001: its first
 * digit names the table, and the rest counts from 1. Null for any other text.
 */
export function manualAddressOf(text: string): Omit<RegisterRange, 'count'> | null {
  const [, digit = '', number] = /^(\d)(\d{4,5})$/.exec(text.replace(/[\s.,']/g, '')) ?? [];
  const table = TABLE_BY_DIGIT[digit];
  const address = Number(number) - 1;
  return table && address >= 0 && address < ADDRESS_SPACE ? { table, address } : null;
}
