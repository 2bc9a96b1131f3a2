import type { Fault } from '@/modbus/errors';
import type { PointReading } from '@/points/decode';
import type { ValueProblem, WantedReading } from '@/points/encode';
import type { PointSource } from '@/points/source';
import type { ModelRef } from '@/sunspec/definition';
import type { Device, WriteFunction } from './device.types';

/** What the user saw when they chose to write. */
export interface WriteSubject {
  deviceId: string;
  source: PointSource;
  reading: PointReading;
  /** The model that the point is part of, if any. */
  model: ModelRef | null;
}

/** What the user is asked to confirm. */
export interface WriteProposal {
  device: Device;
  /** Read just now. */
  current: PointReading;
  wanted: WantedReading;
  functionCode: WriteFunction | 5;
  /** It has no serial number, and the phone may be on another network than when it was connected. */
  mayBeAnotherDevice: boolean;
}

export const WRITE_OUTCOMES = [
  'stored',
  'stored-unacknowledged',
  'write-only',
  'differs',
  'refused',
  'unknown',
  'not-sent',
] as const;
export type WriteOutcome = (typeof WRITE_OUTCOMES)[number];

/** Why a confirmed write was held back or its read-back ended, other than by a fault on the wire. */
export const WRITE_STOPS = [
  'other-device',
  'not-ready',
  'moved',
  'rescaled',
  'interrupted',
] as const;
export type WriteStop = (typeof WRITE_STOPS)[number];

export interface WriteLogEntry {
  id: string;
  deviceId: string;
  table: 'coil' | 'holding';
  address: number;
  /** The model and the point, for a write from Model View. */
  point: string | null;
  oldValue: string;
  newValue: string;
  /** In hex. This and the next two are null in rows from release 0.1. */
  words: string | null;
  functionCode: number | null;
  /** 0 or 1; null too where the app ended before it knew. */
  isAcknowledged: number | null;
  fault: Fault | null;
  stop: WriteStop | null;
  result: 'ok' | 'mismatch' | 'error';
  outcome: WriteOutcome;
  readBack: string | null;
  at: number;
}

export type WriteResult =
  | { kind: 'needs-plus' }
  | { kind: 'cancelled' }
  | { kind: 'invalid'; problem: ValueProblem }
  /** It did not get as far as the confirmation, or its log row could not be stored. */
  | { kind: 'failed'; error: unknown }
  | { kind: 'logged'; entry: WriteLogEntry; proposal: WriteProposal };
