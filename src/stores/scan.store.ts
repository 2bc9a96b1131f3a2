import { create } from 'zustand';
import type { ScanSettings } from '@/discovery/scan/range';
import type { ScanProgress } from '@/discovery/scan/scan';
import type { ScanResult } from '@/discovery/scan/scan-result';
import { addressToNumber } from '@/discovery/subnet';
import type { Target } from '@/modbus/target';

/** What stopped a scan, where the user did not. */
export type Interruption = 'background' | 'network' | 'no-route' | 'denied';

export interface DatedResult extends ScanResult {
  at: number;
}

export interface ScanJob {
  state: 'idle' | 'running' | 'cancelled' | 'done';
  interruption: Interruption | null;
  settings: ScanSettings | null;
  /** What the hosts that refuse are tried on as well. */
  otherPorts: readonly number[];
  startedAt: number;
  progress: ScanProgress;
  /** In address order, as are the refused. */
  results: DatedResult[];
  refused: Target[];
}

export const useScanJob = create<ScanJob>(() => ({
  state: 'idle',
  interruption: null,
  settings: null,
  otherPorts: [],
  startedAt: 0,
  progress: { total: 0, reached: 0, probed: 0, repeat: null },
  results: [],
  refused: [],
}));

export const isScanning = ({ state }: ScanJob): boolean => state === 'running';

export const addressOrder = ({ host, port }: Target): number =>
  addressToNumber(host) * 0x10000 + port;

/** A newer item takes the place of an older one at its address. */
function merged<Item>(older: Item[], newer: Item[], targetOf: (item: Item) => Target): Item[] {
  if (newer.length === 0) return older;
  const items = new Map([...older, ...newer].map((item) => [addressOrder(targetOf(item)), item]));
  return [...items].sort(([a], [b]) => a - b).map(([, item]) => item);
}

export function beginScanJob(
  settings: ScanSettings,
  otherPorts: readonly number[],
  total: number
): void {
  const blank = useScanJob.getInitialState();
  const progress = { ...blank.progress, total };
  const startedAt = Date.now();
  useScanJob.setState({ ...blank, state: 'running', settings, otherPorts, startedAt, progress });
}

/** `results` and `refused` are added to those that the job has. */
export type ScanUpdate = Partial<
  Pick<ScanJob, 'state' | 'interruption' | 'progress' | 'results' | 'refused'>
>;

export function updateScanJob({ results = [], refused = [], ...change }: ScanUpdate): void {
  useScanJob.setState((job) => ({
    ...change,
    results: merged(job.results, results, ({ target }) => target),
    refused: merged(job.refused, refused, (target) => target),
  }));
}
