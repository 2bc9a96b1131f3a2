import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import type { PollSession } from '@/services/device/poll.service';
import {
  parseRange,
  rangeReader,
  rowsOf,
  type Format,
  type RegisterBlock,
} from '@/services/device/registers.service';
import type { Table } from '@/modbus/tables';
import type { PointReading } from '@/points/decode';
import type { Device } from '@/types/device.types';
import { useForm, type FieldBinding } from '../useForm';
import { usePollSession } from './usePollSession';

const FIRST_COUNT = 10;

export interface RegisterBrowser {
  table: Table;
  setTable(table: Table): void;
  format: Format;
  setFormat(format: Format): void;
  bind(field: 'address' | 'count'): FieldBinding;
  /** Reads what the form says. False when the form has a problem. */
  read(): boolean;
  session: PollSession<RegisterBlock>;
  /** What the rows were read from, which the form may have left since. */
  block: RegisterBlock | null;
  rows: PointReading[];
}

export function useRegisterBrowser(device: Device): RegisterBrowser {
  const [table, setTable] = useState<Table>('holding');
  const [format, setFormat] = useState<Format>('uint16');
  const form = useForm({ address: device.listing.base ?? 0, count: FIRST_COUNT });
  const range = parseRange(table, form.fields.address, form.fields.count);
  const [requested, setRequested] = useState('');
  const session = usePollSession<RegisterBlock>(device.id);
  const block = useStore(session.store, (poll) => poll.lastValue);
  const rows = useMemo(() => (block ? rowsOf(block, format) : []), [block, format]);

  const read = (): boolean => {
    if (!range.ok) return false;
    Keyboard.dismiss();
    const request = JSON.stringify(range.value);
    setRequested(request);
    if (request === requested) void session.read();
    else session.setReader(rangeReader(device.id, range.value));
    return true;
  };

  const bind: RegisterBrowser['bind'] = (field) =>
    form.bind(field, range.ok ? undefined : range.problem);
  return { table, setTable, format, setFormat, bind, read, session, block, rows };
}
