import type { Fault } from '@/modbus/errors';
import type { PointReading } from '@/points/decode';
import type { ModelDefinition, ModelRef } from '@/sunspec/definition';
import type { ValueProblem } from '@/points/encode';

/** What the user saw when they chose to write. */
export interface WriteSubject {
  deviceId: string;
  serial: string | null;
  table: 'coil' | 'holding';
  reading: PointReading;
  /** Null in the Register Browser. */
  model: { ref: ModelRef; definition: ModelDefinition } | null;
}

export type WriteOutcome =
  'stored' | 'stored-unacknowledged' | 'differs' | 'refused' | 'unknown' | 'not-sent';

export interface WriteLogEntry {
  id: string;
  deviceId: string;
  table: WriteSubject['table'];
  address: number;
  /** The point's path, for a write from Model View. */
  point: string | null;
  oldValue: string;
  newValue: string;
  result: 'ok' | 'mismatch' | 'error';
  outcome: WriteOutcome;
  readBack: string | null;
  at: number;
}

/** Why a confirmed write was held back. */
export type WriteStop = 'other-device' | 'moved' | 'rescaled' | 'interrupted';

/** What became of a confirmed write. */
export type WriteReport =
  | { kind: 'stopped'; reason: WriteStop }
  | { kind: 'failed'; error: unknown }
  | { kind: 'logged'; entry: WriteLogEntry; fault: Fault | null };

export type WriteResult =
  | { kind: 'needs-plus' }
  | { kind: 'cancelled' }
  | { kind: 'invalid'; problem: ValueProblem }
  | WriteReport;
