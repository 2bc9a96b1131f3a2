import type { Fingerprint } from '@/discovery/identify/fingerprint';
import type { Target } from '@/modbus/target';
import type { WordOrder } from '@/points/slot';
import type { ModelRef } from '@/sunspec/definition';
import type { Identity } from '@/sunspec/identity';
import type { PartialReason } from '@/sunspec/walk';

/** What a device offers to read. */
export interface Listing {
  kind: 'modbus' | 'sunspec';
  /** The address of the "SunS" marker. */
  base: number | null;
  models: ModelRef[];
  partial: PartialReason | null;
  /** The built-in map that recognised the device, alone or beside SunSpec. */
  map?: string;
}

export interface KnownDevice {
  /** Only the user changes this. */
  connection: Target;
  /** All that it has said of who it is. `identity` is the most telling part. */
  fingerprint: Fingerprint;
  identity: Identity;
  listing: Listing;
}

export interface Device extends KnownDevice {
  id: string;
  /** The name that the user gave it; without one it goes by its make and model. */
  name: string | null;
  /** The function that writes a single register. Some devices take only 16. */
  writeFunction: WriteFunction;
  /** The user has taken its built-in map off. */
  isMapOff: boolean;
  /** What the Register Browser was last set to. */
  wordOrder: WordOrder | null;
  lastRequest: string | null;
  /** Milliseconds since 1970. */
  lastSeen: number;
  createdAt: number;
}

export type WriteFunction = 6 | 16;
