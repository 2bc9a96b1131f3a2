import type { Target } from '@/modbus/target';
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
}

export interface Device {
  id: string;
  /** The name that the user gave it; without one it goes by its make and model. */
  name: string | null;
  /** Only the user changes this. */
  connection: Target;
  identity: Identity;
  listing: Listing;
  /** Milliseconds since 1970. */
  lastSeen: number;
  createdAt: number;
}

/** Another serial number answers at a saved device's address. */
export class OtherDevice extends Error {
  constructor() {
    super('other device');
  }
}
