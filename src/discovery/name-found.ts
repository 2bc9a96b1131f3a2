import { faultOf } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import type { FoundDevice } from './checks/checks';
import { isUndecided, namedBy, UNASKED, type Fingerprint } from './identify/fingerprint';
import { identify } from './identify/identify';
import { findingOf } from './identify/inspect';
import { backgroundLink } from './identify/link';
import { longerTimeout } from './longer-timeout';

/** Puts the questions that listing a device left out. One that no longer answers stays as it is. */
export async function nameFound(
  pool: ConnectionPool,
  { target, finding }: FoundDevice,
  signal?: AbortSignal
): Promise<FoundDevice> {
  const landmark = finding.kind === 'modbus' ? finding.landmark : undefined;
  const complete = (at: Target, known: Fingerprint): Promise<Fingerprint> =>
    identify(backgroundLink(pool, at, signal), { depth: 'full', known, landmark }).catch(
      (error: unknown) => faultOf(error) && known
    );
  const foundAt = (at: Target, fingerprint: Fingerprint): FoundDevice => {
    const named = findingOf(fingerprint);
    return { target: at, finding: named.kind === 'modbus' ? { ...named, landmark } : named };
  };

  const first = await complete(target, finding.fingerprint);
  if (namedBy(first) || (first.map === 'absent' && !isUndecided(first)))
    return foundAt(target, first);
  // Poor Wi-Fi may have lost its replies. One that gave no data may be quick only with refusals.
  const patient = first.gaveData
    ? target
    : { ...target, timeoutMs: longerTimeout(target.timeoutMs) };
  const second = await complete(
    patient,
    isUndecided(first) ? UNASKED : { ...first, map: 'unasked' }
  );
  return namedBy(second)
    ? foundAt(patient, second)
    : foundAt(target, { ...first, map: second.map });
}
