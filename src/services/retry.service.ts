import { isDenial } from '@/modbus/errors';
import type { Target } from '@/modbus/pool';
import { canReachOut, useEnvironment } from '@/stores/environment.store';
import { ignoreCancelled, sleep, throwIfCancelled, withController } from '@/utils/async';
import {
  conclude,
  visit,
  withSavedPause,
  type ConnectOutcome,
  type Visit,
} from './connect.service';
import { until } from './network.service';

const RETRY_INTERVAL_MS = 3000;
const KEEP_TRYING_MS = 5 * 60 * 1000;

async function untilAnswered(targets: Target[], signal: AbortSignal): Promise<Visit> {
  for (;;) {
    for (const target of targets) {
      const seen = await visit(withSavedPause(target), { signal });
      if (seen.inspection.kind !== 'failed' || isDenial(seen.inspection.fault)) return seen;
    }
    await sleep(RETRY_INTERVAL_MS, signal);
  }
}

/** Tries `targets` in turn until one answers. Null after five minutes, not counting pauses. */
export async function keepTrying(
  targets: Target[],
  signal: AbortSignal
): Promise<ConnectOutcome | null> {
  for (let leftMs = KEEP_TRYING_MS; leftMs > 0;) {
    await until(canReachOut, signal);
    const answered = await withController(signal, async (spell) => {
      const endsAt = Date.now() + leftMs;
      const deadline = setTimeout(() => {
        leftMs = 0;
        spell.abort();
      }, leftMs);
      const unsubscribe = useEnvironment.subscribe((now, before) => {
        if (now.epoch === before.epoch || spell.signal.aborted) return;
        leftMs = endsAt - Date.now();
        spell.abort();
      });
      try {
        return await untilAnswered(targets, spell.signal).catch(ignoreCancelled);
      } finally {
        clearTimeout(deadline);
        unsubscribe();
      }
    });
    throwIfCancelled(signal);
    if (answered) return conclude(answered, { anyUnit: true });
  }
  return null;
}
