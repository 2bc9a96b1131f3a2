/** Thrown by any work whose `AbortSignal` fired. */
export class Cancelled extends Error {
  constructor() {
    super('cancelled');
  }
}

export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Cancelled();
}

export function ignoreCancelled(error: unknown): undefined {
  if (!(error instanceof Cancelled)) throw error;
}

export interface Settle<T> {
  resolve(value: T): void;
  reject(error: unknown): void;
}

/**
 * A promise that `signal` rejects. `begin` returns its clean-up, which runs however the promise
 * settles; it must not settle before it has returned.
 */
export function cancellable<T>(
  signal: AbortSignal | undefined,
  begin: (settle: Settle<T>) => () => void
): Promise<T> {
  return new Promise<T>((resolve, reject) => {
    throwIfCancelled(signal);
    const after =
      <Value>(settle: (value: Value) => void) =>
      (value: Value): void => {
        signal?.removeEventListener('abort', cancel);
        cleanUp();
        settle(value);
      };
    const cancel = (): void => after(reject)(new Cancelled());
    const cleanUp = begin({ resolve: after(resolve), reject: after(reject) });
    signal?.addEventListener('abort', cancel);
  });
}

export function sleep(ms: number, signal?: AbortSignal): Promise<void> {
  return cancellable<void>(signal, ({ resolve }) => {
    const timer = setTimeout(resolve, ms);
    return () => clearTimeout(timer);
  });
}

/** Runs `work` with a controller of its own, which `parent` aborts too. */
export async function withController<T>(
  parent: AbortSignal | undefined,
  work: (controller: AbortController) => Promise<T>
): Promise<T> {
  throwIfCancelled(parent);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  parent?.addEventListener('abort', abort);
  try {
    return await work(controller);
  } finally {
    parent?.removeEventListener('abort', abort);
  }
}
