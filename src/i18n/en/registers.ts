import type { Table } from '@/modbus/tables';

const tables: Record<Table, string> = {
  holding: 'Holding register',
  input: 'Input register',
  coil: 'Coil',
  discrete: 'Discrete input',
};

export const registers = {
  title: 'Raw registers',
  table: 'Table',
  tables,
  address: 'Start address (0-based)',
  echo: (address: number, hex: string): string => `${address} is ${hex} in hex`,
  hexHint: 'An address can be typed in hex too, as in 0x9C40',
  count: 'Count',
  format: 'Format',
  order: 'Word order',
  orders: { 'high-first': 'High word first', 'low-first': 'Low word first' },
  read: 'Read',
  empty: 'Addresses are 0-based, so one less than in a manual that counts from 1.',
  place: (table: Table, address: number): string => `${tables[table]} ${address}`,
  summary: (count: number, more: (string | null)[]): string =>
    [`Count ${count}`, ...more].filter(Boolean).join(' · '),
  change: (summary: string): string => `Change the request. ${summary}`,
  manual: (typed: string, meant: string): string =>
    `In many manuals ${typed} means ${meant}. The first digit names the table, and the rest counts from 1.`,
  readManual: (meant: string): string => `Read ${meant}`,
  types: 'Read these words as',
  readAs: (type: string, value: string): string => `${type}: ${value}`,
};
