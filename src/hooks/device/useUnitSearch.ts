import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FoundDevice } from '@/discovery/checks/checks';
import { checkForSunSpec } from '@/services/device/checks.service';
import type { Device } from '@/types/device.types';
import { useChecks } from '../connect/useChecks';
import { useConnect, type Connecting } from '../connect/useConnect';
import { openExplanation } from '../routes';

export interface UnitSearch {
  /** SunSpec on another unit of a generic device, found unasked. It is saved beside this one. */
  upgrade: FoundDevice | null;
  takeUpgrade(offer: FoundDevice): void;
  connecting: Connecting;
}

export function useUnitSearch(device: Device, hasAnswered: boolean): UnitSearch {
  const sunspec = useChecks();
  const connecting = useConnect((outcome) => {
    if (outcome.kind === 'failed') return openExplanation(outcome);
    router.replace(`/device/${outcome.device.id}`);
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
    takeUpgrade: ({ target }) => connecting.start(target),
    connecting,
  };
}
