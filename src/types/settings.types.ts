export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Defaults {
  port: number;
  unitId: number;
  timeoutMs: number;
  concurrency: number;
  pollIntervalMs: number;
}

export interface Settings extends Defaults {
  appearance: Appearance;
}

/** How Model View was left. */
export interface ModelViewChoices {
  isPolling: boolean;
  hidesUnimplemented: boolean;
  /** By model ID. */
  searches: Record<number, string>;
}

export interface Entitlement {
  plus: boolean;
  purchaseId: string | null;
  unlockToken: string | null;
  verifiedAt: number | null;
}
