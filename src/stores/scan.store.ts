import { create } from 'zustand';
import type { ScanSettings } from '@/discovery/range';
import type { ScanProgress, ScanResult } from '@/discovery/scan';
import type { Target } from '@/modbus/target';

export interface ScanJob {
  state: 'idle' | 'running' | 'cancelled' | 'done';
  /** What stopped the scan, where the user did not. */
  interruption: 'background' | 'network' | 'denied' | null;
  settings: ScanSettings | null;
  progress: ScanProgress;
  /** In address order, as are the refused. */
  results: ScanResult[];
  refused: Target[];
  /** The look at the refusing hosts' other usual ports. */
  otherPorts: 'untried' | 'running' | 'tried';
}

export const useScanJob = create<ScanJob>(() => ({
  state: 'idle',
  interruption: null,
  settings: null,
  progress: { total: 0, glanced: 0, probed: 0 },
  results: [],
  refused: [],
  otherPorts: 'untried',
}));

export const isScanning = ({ state, otherPorts }: ScanJob): boolean =>
  state === 'running' || otherPorts === 'running';
