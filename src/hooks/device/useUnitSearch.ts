import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FoundDevice } from '@/discovery/checks/checks';
import { checkForSunSpec } from '@/services/device/checks.service';
import { deleteIfEmpty } from '@/services/device/connection.service';
import type { Device } from '@/types/device.types';
import { useChecks } from '../connect/useChecks';
import { useConnect, type Connecting } from '../connect/useConnect';
import { openExplanation } from '../routes';
import { reportError } from '../useTask';

export interface UnitSearch {
  /** SunSpec on another unit of a generic device, found unasked. */
  upgrade: FoundDevice | null;
  takeUpgrade(offer: FoundDevice): void;
  connecting: Connecting;
}

export function useUnitSearch(device: Device, hasAnswered: boolean): UnitSearch {
  const sunspec = useChecks();
  const connecting = useConnect((outcome) => {
    if (outcome.kind === 'failed') return openExplanation(outcome);
    if (outcome.device.id === device.id) return;
    // That unit was saved already.
    router.replace(`/device/${outcome.device.id}`);
    deleteIfEmpty(device.id, outcome.device).catch(reportError);
  });

  const isGeneric = device.listing.kind === 'modbus';
  const hasLooked = useRef(false);
  const lookForSunSpec = useEffectEvent(() =>
    sunspec.start((options) => checkForSunSpec(device, options))
  );
  useEffect(() => {
    if (!isGeneric || !hasAnswered || hasLooked.current) return;
    hasLooked.current = true;
    void lookForSunSpec();
  }, [isGeneric, hasAnswered]);

  return {
    upgrade: (isGeneric && sunspec.report?.offers[0]) || null,
    takeUpgrade: ({ target }) => connecting.start(target, { upgrades: device }),
    connecting,
  };
}
