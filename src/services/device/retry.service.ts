import { isDenial } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { canReachOut } from '@/stores/environment.store';
import { ignoreCancelled, sleep, throwIfCancelled, withController } from '@/utils/async';
import { connect, withSavedSettings, type ConnectOutcome } from './connect.service';
import { until, withinEpoch } from '../app/network.service';

const RETRY_INTERVAL_MS = 3000;
const KEEP_TRYING_MS = 5 * 60 * 1000;

async function untilAnswered(targets: Target[], signal: AbortSignal): Promise<ConnectOutcome> {
  for (;;) {
    for (const target of targets) {
      const outcome = await connect(withSavedSettings(target), { signal }, { anyUnit: true });
      if (outcome.kind !== 'failed' || isDenial(outcome.fault)) return outcome;
    }
    await sleep(RETRY_INTERVAL_MS, signal);
  }
}

function untilAnsweredWithin(
  ms: number,
  targets: Target[],
  signal: AbortSignal
): Promise<ConnectOutcome | undefined> {
  return withController(signal, (controller) => {
    const deadline = setTimeout(() => controller.abort(), ms);
    return untilAnswered(targets, controller.signal)
      .catch(ignoreCancelled)
      .finally(() => clearTimeout(deadline));
  });
}

/** Tries `targets` in turn until one answers. Null after five minutes, not counting pauses. */
export async function keepTrying(
  targets: Target[],
  signal: AbortSignal
): Promise<ConnectOutcome | null> {
  for (let leftMs = KEEP_TRYING_MS; leftMs > 0;) {
    await until(canReachOut, signal);
    const endsAt = Date.now() + leftMs;
    const answered = await withinEpoch(signal, (spell) =>
      untilAnsweredWithin(leftMs, targets, spell)
    );
    leftMs = endsAt - Date.now();
    throwIfCancelled(signal);
    if (answered) return answered;
  }
  return null;
}
