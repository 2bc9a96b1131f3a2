import type { Endpoint } from '@/modbus/socket';
import type { ModelRef } from '@/sunspec/definition';
import type { Identity } from '@/sunspec/identity';
import type { PartialReason } from '@/sunspec/walk';

export interface Device extends Endpoint, Identity {
  id: string;
  /** The name that the user gave it; without one it goes by its make and model. */
  name: string | null;
  unitId: number;
  /** A timeout that this device needs; null follows the default. */
  timeoutMs: number | null;
  pauseMs: number;
  kind: 'modbus' | 'sunspec';
  sunspecBase: number | null;
  models: ModelRef[];
  partial: PartialReason | null;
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
