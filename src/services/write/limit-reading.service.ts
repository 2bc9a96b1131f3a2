import { limitControlsOf } from '@/limit/controls';
import { isInForce } from '@/limit/proof';
import { follow, hasFinishedAfterAll, openLimitIn, prove, type PowerLimits } from '@/limit/record';
import { readLimitState, readWitness, type LimitState } from '@/limit/state';
import { numberOf, type Part } from '@/overview/part';
import type { DeviceLink } from '@/session/device-session';
import { limitsOf, liveLimitOf, showLiveLimit } from '@/stores/limits.store';
import { readFullWatts } from '@/sunspec/setpoints';
import { liveStateOf } from '../device/monitors.service';
import { requireDevice, withDevice } from '../device/session.service';
import { noteLimits } from './stored-limits.service';
import { readForPlan } from './write.service';

/** Neither a newcomer's registers nor the zeros of an inverter going to sleep end or prove a limit. */
async function noteNews(
  id: string,
  link: DeviceLink,
  change: (limits: PowerLimits) => PowerLimits
): Promise<void> {
  if (change(limitsOf(id)) === limitsOf(id)) return;
  await link.confirm();
  if (!liveLimitOf(id).isWriting) await noteLimits(id, change);
}

/** Reads the registers that hold this phone's limit, or would, and notes what has become of it. */
export async function readState(id: string, link: DeviceLink): Promise<LimitState | null> {
  const open = openLimitIn(limitsOf(id));
  const controls = limitControlsOf(requireDevice(id)).filter(
    ({ key }) => !open || key === open.control
  );
  const state = await readLimitState(controls, link.readPoints);
  // A poll can come between two writes, when the registers are neither as they were nor as they will be.
  if (liveLimitOf(id).isWriting) return state;
  if (state) await noteNews(id, link, (limits) => follow(limits, state, Date.now()));
  showLiveLimit(id, { state, inDoubt: undefined });
  if (open && hasFinishedAfterAll(open, limitsOf(id))) showLiveLimit(id, { setback: undefined });
  return state;
}

/** The inverter that a limit applies to, unless its figures are old. */
export function liveInverterOf(id: string): Part | undefined {
  const inverter = liveStateOf(id).overview.parts.find(({ role }) => role === 'inverter');
  return inverter?.isOld ? undefined : inverter;
}

/** Looks at a device's limit, and at what its live power proves about it. */
export function lookAtLimit(id: string, signal: AbortSignal): Promise<void> {
  return withDevice(id, { signal, isBackground: true }, async (link) => {
    const state = await readState(id, link);
    const [open, inverter] = [openLimitIn(limitsOf(id)), liveInverterOf(id)];
    if (!state || !open || !inverter) return;
    const sighting = {
      watts: numberOf(inverter.values.power),
      isThrottled: inverter.state === 'limited',
      namesLimit: !isInForce(open.proof) && (await readWitness(state.control, link.readPoints)),
      at: Date.now(),
    };
    await noteNews(id, link, (limits) => prove(limits, state, sighting));
  });
}

/** Follows a limit from this phone after a poll. If it cannot be read, it stands as last known. */
export async function followLimit(id: string, signal: AbortSignal): Promise<void> {
  if (openLimitIn(limitsOf(id))) await lookAtLimit(id, signal).catch(() => {});
}

/** What a limit is planned from. */
export interface LimitSetup {
  state: LimitState;
  fullWatts: number | null;
}

/** Null where the device implements no limit. */
export function readLimitSetup(id: string, signal?: AbortSignal): Promise<LimitSetup | null> {
  return readForPlan(id, signal, async (link) => {
    const state = await readState(id, link);
    return (
      state && { state, fullWatts: await readFullWatts(state.control.ratings, link.readPoints) }
    );
  });
}
