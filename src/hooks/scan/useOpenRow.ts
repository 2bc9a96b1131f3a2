import { useState } from 'react';
import type { Stage } from '@/discovery/identify/inspect';
import { isGateway } from '@/discovery/scan/scan-result';
import { connectionFor, noteFailure, type ResultRow } from '@/services/scan/scan-rows';
import { useConnect } from '../connect/useConnect';
import { openExplanation, openOutcome } from '../routes';
import { openSweep } from '../sweep/openSweep';

export interface RowOpener {
  /** How far the tapped row's attempt has come; null for the others. */
  stageOf(key: string): Stage | null;
  open(row: ResultRow): void;
}

/** A tapped device is asked again, as Connect would: it may have gone since the scan. */
export function useOpenRow(): RowOpener {
  const [tappedKey, setTappedKey] = useState<string | null>(null);
  const { stage, start, cancel } = useConnect((outcome) => {
    if (outcome.kind === 'failed') noteFailure(outcome);
    openOutcome(outcome);
  });
  return {
    stageOf: (key) => (key === tappedKey ? stage : null),
    open: (row) => {
      const { key, target, inspection } = row;
      if (isGateway(row)) return openSweep(target);
      if (inspection.kind === 'failed') return openExplanation({ target, fault: inspection.fault });
      if (key !== tappedKey && stage) cancel();
      setTappedKey(key);
      start(...connectionFor(row));
    },
  };
}
