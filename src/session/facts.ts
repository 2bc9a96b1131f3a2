import {
  foundIn,
  identityBy,
  isUndecided,
  UNASKED,
  withEvidence,
} from '@/discovery/identify/fingerprint';
import { findingOf, type Finding, type SunSpecFinding } from '@/discovery/identify/inspect';
import { NO_IDENTITY } from '@/sunspec/identity';
import type { Device, KnownDevice, Listing } from '@/types/device.types';

export type Facts = Omit<KnownDevice, 'connection'>;

/** A list that may have been cut short gives way to a fuller stored one that begins the same. */
function keepsStoredList(stored: Listing, found: SunSpecFinding): boolean {
  const agrees = found.models.every(({ id, address, length }, index) => {
    const model = stored.models[index];
    return model?.id === id && model.address === address && model.length === length;
  });
  if (stored.base !== found.base || !agrees) return false;
  const isLonger = stored.models.length > found.models.length;
  if (!found.partial) return isLonger && found.endsInZeros === true;
  return isLonger || stored.partial === null || found.partial.kind === 'not-listed';
}

function sunSpecListing(found: SunSpecFinding, stored?: Listing): Listing {
  const { kind, base, models, partial } = found;
  return stored && keepsStoredList(stored, found) ? stored : { kind, base, models, partial };
}

/** What a finding says of a device, added to what was stored of the same device. */
export function factsFrom(finding: Finding, saved: Partial<Device> = {}): Facts {
  const fingerprint = withEvidence(saved.fingerprint ?? UNASKED, finding.fingerprint);
  if (saved.isMapOff) fingerprint.map = 'unasked';
  const partial = isUndecided(fingerprint) ? ({ kind: 'not-listed' } as const) : null;
  // A finding that did not ask for SunSpec leaves the stored models as they are.
  const whole = finding.kind === 'sunspec' ? finding : findingOf(fingerprint);
  const listing: Listing =
    whole.kind === 'sunspec'
      ? sunSpecListing(whole, saved.listing)
      : { kind: 'modbus', base: null, models: [], partial };
  return {
    fingerprint,
    identity: identityBy(fingerprint) ?? NO_IDENTITY,
    listing: { ...listing, map: foundIn(fingerprint.map)?.map },
  };
}
