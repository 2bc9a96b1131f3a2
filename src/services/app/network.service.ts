import { isDenial, ModbusError } from '@/modbus/errors';
import { ConnectionPool } from '@/modbus/pool';
import { openSocket } from '@/platform/socket';
import { setDenied, useEnvironment, type Environment } from '@/stores/environment.store';
import { recordExchange } from '@/stores/traffic.store';
import { cancellable, sleep, throwIfCancelled, withController } from '@/utils/async';
import { siteRuntime } from '../site/runtime';

/** iOS fails the first connect a moment before its prompt covers the app. */
const PROMPT_DELAY_MS = 700;

export const pool = new ConnectionPool(openSocket, recordExchange);

export async function until(
  holds: (environment: Environment) => boolean,
  signal?: AbortSignal
): Promise<void> {
  if (holds(useEnvironment.getState())) return;
  await cancellable<void>(signal, ({ resolve }) =>
    useEnvironment.subscribe((environment) => holds(environment) && resolve())
  );
}

/** Cancels `work` when the network changes, the app goes to the background or the site is left. */
export function withinEpoch<T>(
  signal: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<T>
): Promise<T> {
  return withController(signal, (controller) => {
    const abort = (): void => controller.abort();
    const site = siteRuntime().signal;
    const unsubscribe = useEnvironment.subscribe((now, before) => {
      if (now.epoch !== before.epoch) abort();
    });
    site.addEventListener('abort', abort);
    return work(controller.signal).finally(() => {
      unsubscribe();
      site.removeEventListener('abort', abort);
    });
  });
}

export const denial = (): ModbusError => new ModbusError({ kind: 'connect', reason: 'denied' });

export const wasDenied = (error: unknown): boolean =>
  error instanceof ModbusError && isDenial(error.fault);

async function onceMoreAfterPrompt<T>(attempt: () => Promise<T>, signal?: AbortSignal): Promise<T> {
  let sawPrompt = useEnvironment.getState().isCovered;
  const unsubscribe = useEnvironment.subscribe(({ isCovered }) => (sawPrompt ||= isCovered));
  try {
    return await attempt();
  } catch (error) {
    if (!wasDenied(error)) throw error;
    if (!sawPrompt) await sleep(PROMPT_DELAY_MS, signal);
    if (!sawPrompt) throw error;
    await until(({ isCovered, isForeground }) => isForeground && !isCovered, signal);
    return await attempt();
  } finally {
    unsubscribe();
  }
}

/** Repeats an attempt that failed under iOS's permission prompt, and notes a refusal. */
export async function onLocalNetwork<T>(
  attempt: () => Promise<T>,
  signal?: AbortSignal
): Promise<T> {
  try {
    throwIfCancelled(signal);
    const result = await onceMoreAfterPrompt(attempt, signal);
    setDenied(false);
    return result;
  } catch (error) {
    if (wasDenied(error)) setDenied(true);
    throw error;
  }
}
