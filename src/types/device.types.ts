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
  /** The built-in map that recognised a device without SunSpec. */
  map?: string;
}

export interface KnownDevice {
  /** Only the user changes this. */
  connection: Target;
  identity: Identity;
  listing: Listing;
}

export interface Device extends KnownDevice {
  id: string;
  /** The name that the user gave it; without one it goes by its make and model. */
  name: string | null;
  /** The function that writes a single register. Some devices take only 16. */
  writeFunction: WriteFunction;
  /** `asked` once function 43 has been tried; `off` after the user took its map off. */
  recognition: 'new' | 'asked' | 'off';
  /** What the Register Browser was last set to. */
  wordOrder: WordOrder | null;
  lastRequest: string | null;
  /** Milliseconds since 1970. */
  lastSeen: number;
  createdAt: number;
}

export type WriteFunction = 6 | 16;
