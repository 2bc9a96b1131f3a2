import { USUAL_MARKER } from '@/discovery/units/landmarks';
import { Sweep } from '@/discovery/units/sweep';
import { ALL_UNITS } from '@/discovery/units/unit-list';
import { clocked, inverter, range, TARGET } from './protocol';

export const DOZEN = range(12, 1);
export const PARK = [...DOZEN, 31, 45];
export const on = (ids, registersOf = (unitId) => inverter({ SN: `A${unitId}` })) =>
  Object.fromEntries(ids.map((unitId) => [unitId, registersOf(unitId)]));
export const everywhere = (registers) => on(range(256), () => registers);

export function sweepOf(
  site,
  { units = ALL_UNITS, landmark = USUAL_MARKER, ownLandmark, neighbourLandmarks, ...changes } = {}
) {
  const startedAt = Date.now();
  const found = [];
  const onFound = (device) => found.push({ ...device, atMs: Date.now() - startedAt });
  const recognised = { atMs: Infinity };
  const onProgress = ({ ignoresUnitId }) => {
    if (ignoresUnitId) recognised.atMs = Math.min(recognised.atMs, Date.now() - startedAt);
  };
  const sweep = new Sweep(
    site.pool,
    { ...TARGET, ...changes },
    { units, landmark, ownLandmark, neighbourLandmarks, onFound, onProgress }
  );
  const ids = () => [...new Set(found.map(({ target }) => target.unitId))].sort((a, b) => a - b);
  return { sweep, found, ids, recognised };
}

/** `allPasses` takes the passes that a sweep offers at its end. */
export async function swept(site, { allPasses = false, ...options } = {}) {
  const { sweep, found, ids, recognised } = sweepOf(site, options);
  const [, elapsedMs] = await clocked(sweep.run());
  while (allPasses && sweep.progress.passesLeft > 0) await clocked(sweep.run());
  expect(site.device.writes).toEqual([]);
  expect(site.device.counts.mostAtOnce).toBe(1);
  return { found, ids: ids(), elapsedMs, recognisedAtMs: recognised.atMs, ...sweep.progress };
}
