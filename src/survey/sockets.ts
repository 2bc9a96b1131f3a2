import { cancellable, throwIfCancelled } from '@/utils/async';

/** What a socket is wanted for, the most urgent first. */
const USES = ['short-connect', 'look', 'sweep', 'long-connect'] as const;
export type Use = (typeof USES)[number];

interface Turn {
  use: Use;
  isRunning: boolean;
  start(): void;
}

/** Shares out the user's limit on open sockets between a survey's addresses and its hosts. */
export class Sockets {
  private turns: Turn[] = [];
  private hasAddressesLeft = true;

  constructor(private readonly limit: number) {}

  async run<T>(use: Use, signal: AbortSignal | undefined, job: () => Promise<T>): Promise<T> {
    const turn: Turn = { use, isRunning: false, start: () => {} };
    try {
      await cancellable<void>(signal, ({ resolve }) => {
        turn.start = () => void Promise.resolve().then(resolve);
        this.turns.push(turn);
        this.startDue();
        return () => {};
      });
      throwIfCancelled(signal);
      return await job();
    } finally {
      this.turns = this.turns.filter((each) => each !== turn);
      this.startDue();
    }
  }

  noteAddressesDone(): void {
    this.hasAddressesLeft = false;
    this.startDue();
  }

  private startDue(): void {
    for (let turn = this.next(); turn; turn = this.next()) {
      turn.isRunning = true;
      turn.start();
    }
  }

  /** While addresses are left, hosts get half of the sockets, and their long sweeps half of those. */
  private next(): Turn | undefined {
    const { limit, turns } = this;
    const running = turns.filter(({ isRunning }) => isRunning);
    if (running.length >= limit) return undefined;
    const count = (use: Use): number => running.filter((each) => each.use === use).length;
    const hasRoom = (use: Use): boolean => {
      if (!this.hasAddressesLeft || (use !== 'look' && use !== 'sweep')) return true;
      if (use === 'sweep' && count('sweep') + 1 > limit / 4) return false;
      return count('look') + count('sweep') < limit / 2;
    };
    return USES.filter(hasRoom)
      .map((use) => turns.find((each) => each.use === use && !each.isRunning))
      .find((turn) => turn !== undefined);
  }
}
