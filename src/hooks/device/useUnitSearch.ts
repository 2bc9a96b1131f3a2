import { useEffect, useEffectEvent, useRef } from 'react';
import type { Offer } from '@/discovery/checks';
import { checkForSunSpec, checkOtherUnits } from '@/services/device/checks.service';
import type { Device } from '@/types/device.types';
import { useChecks, type Checks } from '../connect/useChecks';
import { useConnect, type Connecting } from '../connect/useConnect';
import { openOutcome } from '../routes';

export interface UnitSearch {
  /** SunSpec on another unit of a generic device, found unasked. */
  upgrade: Offer | null;
  takeUpgrade(offer: Offer): void;
  /** The search that the user starts. */
  others: Checks;
  lookForOthers(): void;
  takeOther(offer: Offer): void;
  connecting: Connecting;
}

export function useUnitSearch(device: Device, hasAnswered: boolean): UnitSearch {
  const sunspec = useChecks();
  const others = useChecks();
  const connecting = useConnect((outcome) => {
    if (outcome.kind === 'failed' || outcome.device.id !== device.id) openOutcome(outcome);
  });

  const isGeneric = device.listing.kind === 'modbus';
  const hasLooked = useRef(false);
  const lookForSunSpec = useEffectEvent(() =>
    sunspec.start((options) => checkForSunSpec(device, options))
  );
  useEffect(() => {
    if (!isGeneric || !hasAnswered || hasLooked.current) return;
    hasLooked.current = true;
    lookForSunSpec();
  }, [isGeneric, hasAnswered]);

  return {
    upgrade: (isGeneric && sunspec.report?.offers[0]) || null,
    takeUpgrade: ({ target }) => connecting.start(target, { upgrades: device }),
    others,
    lookForOthers: () => others.start((options) => checkOtherUnits(device, options)),
    takeOther: ({ target }) => connecting.start(target, { anyUnit: true }),
    connecting,
  };
}
