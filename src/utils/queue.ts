import { cancellable, throwIfCancelled } from './async';

/** Runs jobs one at a time, in order. A job cancelled while it waits leaves at once. */
export class JobQueue {
  private tail: Promise<unknown> = Promise.resolve();

  async run<T>(job: () => Promise<T>, signal?: AbortSignal): Promise<T> {
    const ahead = this.tail;
    let finish = (): void => {};
    const finished = new Promise<void>((resolve) => (finish = resolve));
    this.tail = ahead.then(() => finished);
    try {
      await cancellable<unknown>(signal, ({ resolve }) => {
        void ahead.then(resolve);
        return () => {};
      });
      throwIfCancelled(signal);
      return await job();
    } finally {
      finish();
    }
  }
}
