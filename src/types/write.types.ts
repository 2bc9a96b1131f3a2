import type { Fault } from '@/modbus/errors';
import type { PointReading } from '@/points/decode';
import type { ValueProblem, WantedReading } from '@/points/encode';
import type { PointSource } from '@/points/source';
import type { ModelRef } from '@/sunspec/definition';
import type { Device, WriteFunction } from './device.types';

/** A point as it was read, with what it takes to read it again. */
export interface WritablePoint {
  source: PointSource;
  reading: PointReading;
  /** The model that the point is part of, if any. */
  model: ModelRef | null;
  /** What a write-only point may give in place of its value. */
  blank?: number;
}

/** What the user saw when they chose to write. */
export interface WriteSubject extends WritablePoint {
  deviceId: string;
}

/** One write, which goes out only while the point still holds `reading`. */
export interface WriteStep extends WritablePoint {
  wanted: WantedReading;
  functionCode: WriteFunction | 5;
}

/** What the user is asked to confirm: writes to one device, in their order. */
export interface WritePlan {
  device: Device;
  steps: WriteStep[];
  /** It has no serial number, and the phone may be on another network than when it was connected. */
  mayBeAnotherDevice: boolean;
}

/** Why the user is asked again: the next step's point no longer holds what they confirmed. */
export interface ValueChange {
  confirmed: PointReading;
  now: PointReading;
  /** It changed after the second question too, as a clock does. A yes now holds for any value. */
  isRestless: boolean;
}

export type ConfirmPlan = (plan: WritePlan, change?: ValueChange) => Promise<boolean>;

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
  'changed',
  'not-logged',
  'interrupted',
] as const;
export type WriteStop = (typeof WRITE_STOPS)[number];

export interface WriteLogEntry {
  id: string;
  deviceId: string;
  /** Shared by the writes of one confirmation. This and `oldWords` are null before release 0.3. */
  planId: string | null;
  table: 'coil' | 'holding';
  address: number;
  /** The model and the point, for a write from Model View. */
  point: string | null;
  oldValue: string;
  newValue: string;
  /** In hex; null too where the device would not give them. */
  oldWords: string | null;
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

export interface LoggedStep {
  step: WriteStep;
  entry: WriteLogEntry;
  /** The point's latest reading, from after the write if it was sent. */
  seen: PointReading | null;
}

/** A plan ends at the first step that is not stored. Its last step speaks for it. */
export interface LoggedPlan extends LoggedStep {
  kind: 'logged';
  plan: WritePlan;
  /** Every step that was tried, the last one included. */
  tried: LoggedStep[];
}

export type WriteResult =
  | { kind: 'needs-plus' }
  | { kind: 'cancelled' }
  | { kind: 'invalid'; problem: ValueProblem }
  /** Nothing was sent: it did not get as far as the confirmation, or could not be logged. */
  | { kind: 'failed'; error: unknown }
  | LoggedPlan;

/** A result that the user must be told of. */
export type WriteReport = Extract<WriteResult, { kind: 'failed' | 'logged' }>;
