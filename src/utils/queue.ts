import { cancellable, throwIfCancelled } from './async';

/** How many jobs in a row may pass waiting background work, so that polling cannot starve it. */
const MAX_PASSES = 3;

interface Waiting {
  isBackground: boolean;
  start(): void;
}

/**
 * Runs jobs one at a time, in order, but for background jobs, which let others pass. A job that is
 * cancelled while it waits leaves at once.
 */
export class JobQueue {
  private waiting: Waiting[] = [];
  private running?: Waiting;
  private passes = 0;

  async run<T>(job: () => Promise<T>, signal?: AbortSignal, isBackground = false): Promise<T> {
    const turn: Waiting = { isBackground, start: () => {} };
    try {
      await cancellable<void>(signal, ({ resolve }) => {
        turn.start = () => void Promise.resolve().then(resolve);
        this.waiting.push(turn);
        this.startNext();
        return () => {};
      });
      throwIfCancelled(signal);
      return await job();
    } finally {
      this.waiting = this.waiting.filter((each) => each !== turn);
      if (this.running === turn) this.running = undefined;
      this.startNext();
    }
  }

  private startNext(): void {
    const [first] = this.waiting;
    if (this.running || !first) return;
    const passing = this.waiting.find(({ isBackground }) => !isBackground);
    this.running = this.passes < MAX_PASSES ? (passing ?? first) : first;
    this.passes = this.running === first ? 0 : this.passes + 1;
    this.running.start();
  }
}
