import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { RegisterRange, Table } from '@/modbus/tables';
import { rangeSource, type Format } from '@/points/range-source';
import type { PointSource } from '@/points/source';
import type { Poll } from '@/services/device/poll';
import { parseRange } from '@/services/device/registers.service';
import type { PointReading } from '@/points/decode';
import type { Device } from '@/types/device.types';
import { useForm, type FieldBinding } from '../useForm';
import { usePointsPoll } from './usePoll';

const FIRST_COUNT = 10;

export interface RegisterBrowser {
  table: Table;
  setTable(table: Table): void;
  format: Format;
  setFormat(format: Format): void;
  bind(field: 'address' | 'count'): FieldBinding;
  /** Reads what the form says. False when the form has a problem. */
  read(): boolean;
  poll: Poll<PointReading[]>;
  /** What was last asked for, which the form may have left since. */
  requested: RegisterRange | null;
  source: PointSource | null;
}

export function useRegisterBrowser(device: Device): RegisterBrowser {
  const [table, setTable] = useState<Table>('holding');
  const [format, setFormat] = useState<Format>('uint16');
  const form = useForm({ address: device.listing.base ?? 0, count: FIRST_COUNT });
  const range = parseRange(table, form.fields.address, form.fields.count);
  const [requested, setRequested] = useState<RegisterRange | null>(null);
  const source = requested && rangeSource(requested, format);
  const poll = usePointsPoll(device.id, source);

  const read = (): boolean => {
    if (!range.ok) return false;
    Keyboard.dismiss();
    if (JSON.stringify(range.value) === JSON.stringify(requested)) void poll.read();
    else setRequested(range.value);
    return true;
  };

  const bind: RegisterBrowser['bind'] = (field) =>
    form.bind(field, range.ok ? undefined : range.problem);
  return { table, setTable, format, setFormat, bind, read, poll, requested, source };
}
