import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { parseRange } from '@/discovery/input';
import { ModbusError } from '@/modbus/errors';
import type { PointReading } from '@/points/decode';
import { manualAddressOf } from '@/points/manual-address';
import { rangeSource, sizeOfFormat, type Format } from '@/points/range-source';
import { refusalOf } from '@/points/refusal';
import type { WordOrder } from '@/points/slot';
import type { PointSource } from '@/points/source';
import { findMonitor } from '@/services/device/monitors.service';
import type { Poll } from '@/services/device/poll';
import {
  lastRequestOf,
  rememberRequest,
  rememberWordOrder,
  type RegisterRequest,
} from '@/services/device/registers.service';
import { HEADER_WORDS } from '@/sunspec/definition';
import type { Device } from '@/types/device.types';
import { reportError } from '../useTask';
import { usePointsPoll } from './usePoll';

export interface RegisterBrowser {
  request: RegisterRequest;
  range: ReturnType<typeof parseRange>;
  /** Null until the form's range has been asked for, so that no row outlives its form. */
  source: PointSource | null;
  poll: Poll<PointReading[]>;
  isFolded: boolean;
  /** The range was refused or ignored, by a device that is not known to be dead. */
  isWithheld: boolean;
  /** What a manual would mean by the address, while it is typed or once it is refused. */
  manualAddress: ReturnType<typeof manualAddressOf>;
  toggleForm(): void;
  change(changes: Partial<RegisterRequest>): void;
  /** Reads what the form says, with these changes. False when the form has a problem. */
  read(changes?: Partial<RegisterRequest>): boolean;
  /** Shows the range in another type, from `address` on if its values would else start elsewhere. */
  showAs(address: number, format: Format, wordOrder: WordOrder): void;
}

const isRefusal = (error: unknown): boolean =>
  error instanceof ModbusError && refusalOf(error.fault) !== null;

export function useRegisterBrowser(device: Device): RegisterBrowser {
  const [request, setRequest] = useState(() => lastRequestOf(device));
  const [isAsked, setAsked] = useState(false);
  const [form, setForm] = useState<'open' | 'folding' | 'folded'>('open');
  const range = parseRange(request);
  const source =
    isAsked && range.ok ? rangeSource(range.value, request.format, request.wordOrder) : null;
  const poll = usePointsPoll(device.id, source);
  const wasRefused = useStore(poll.store, (now) => !now.lastValue && isRefusal(now.lastError));
  const isDead = useStore(poll.store, ({ lastError }) =>
    findMonitor(device.id)?.session.isCheckFailure(lastError)
  );

  // The form folds once its read has worked. After a failure it is needed again.
  useEffect(() => {
    if (form !== 'folding') return;
    return poll.store.subscribe(({ isCurrent, isReading }) => {
      if (isCurrent && !isReading) setForm('folded');
    });
  }, [form, poll]);

  const apply = (changes: Partial<RegisterRequest>, asks: boolean): void => {
    const next = { ...request, ...changes };
    setRequest(next);
    setAsked(asks);
    if (asks) void rememberRequest(device.id, next).catch(reportError);
    else poll.setPolling(false);
    if (changes.wordOrder) void rememberWordOrder(device.id, changes.wordOrder).catch(reportError);
  };

  const change: RegisterBrowser['change'] = (changes) => {
    const { table, address, count } = { ...request, ...changes };
    const isSameRange =
      table === request.table && address === request.address && count === request.count;
    apply(changes, isAsked && isSameRange);
    setForm('open');
  };

  const read: RegisterBrowser['read'] = (changes) => {
    const isValid = parseRange({ ...request, ...changes }).ok;
    apply(changes ?? {}, isValid);
    if (!isValid) return false;
    Keyboard.dismiss();
    if (form === 'open') setForm('folding');
    if (isAsked && !changes) void poll.read();
    return true;
  };

  const showAs: RegisterBrowser['showAs'] = (address, format, wordOrder) => {
    if (!range.ok) return;
    const skipped = address - range.value.address;
    const from = { address: String(address), count: String(range.value.count - skipped) };
    read({ format, wordOrder, ...(skipped % sizeOfFormat(format) !== 0 && from) });
  };

  const isAddressRefused = range.ok ? wasRefused : range.problem.address !== undefined;
  // SunSpec's models really lie above 40000.
  const start = range.ok ? range.value.address : NaN;
  const isInModel = device.listing.models.some(
    ({ address, length }) => start >= address && start < address + HEADER_WORDS + length
  );
  const mayBeManual = isAddressRefused || (form !== 'folded' && !isInModel);
  return {
    request,
    range,
    source,
    poll,
    isFolded: form === 'folded',
    isWithheld: wasRefused && !isDead,
    manualAddress: mayBeManual ? manualAddressOf(request.address) : null,
    toggleForm: () => setForm(form === 'folded' ? 'open' : 'folded'),
    change,
    read,
    showAs,
  };
}
