import type { Finding, GenericFinding, SunSpecFinding } from '@/discovery/identify/inspect';
import { NO_IDENTITY } from '@/sunspec/identity';
import type { Device, Listing } from '@/types/device.types';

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

type Facts = Pick<Device, 'identity' | 'listing'>;

type SavedFacts = Facts & Partial<Pick<Device, 'recognition'>>;

function genericFacts({ recognised, isCertain }: GenericFinding, saved?: SavedFacts): Facts {
  const earlier = saved?.listing.kind === 'modbus' ? saved : undefined;
  const isSettled = isCertain || earlier?.listing.partial === null;
  const partial = isSettled ? null : ({ kind: 'not-listed' } as const);
  const listing: Listing = { kind: 'modbus', base: null, models: [], partial };
  if (recognised && saved?.recognition !== 'off') {
    const { map, identity } = recognised;
    const firmware = identity.firmware ?? earlier?.identity.firmware ?? null;
    return { identity: { ...identity, firmware }, listing: { ...listing, map } };
  }
  if (!earlier || (earlier.listing.map && recognised === null))
    return { identity: NO_IDENTITY, listing };
  return { identity: earlier.identity, listing: { ...earlier.listing, partial } };
}

/** What a finding says of a device, beside what was stored of the same device. */
export function factsFrom(finding: Finding, saved?: SavedFacts): Facts {
  if (finding.kind === 'modbus') return genericFacts(finding, saved);
  const { kind, base, models, partial } = finding;
  const keepsList = saved !== undefined && keepsStoredList(saved.listing, finding);
  return {
    identity: finding.identity ?? saved?.identity ?? NO_IDENTITY,
    listing: keepsList ? saved.listing : { kind, base, models, partial },
  };
}
