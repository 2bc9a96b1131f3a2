import { ROUND_TRIPS_TO_RECOVER } from '../identify/repeating-reader';
import { LIMITS } from '../input';

/** Good Wi-Fi needs 80 ms for a connect; the rest covers a timer that fires early. */
export const GOOD_CONNECT_MS = 82;
const REMEMBERED_CONNECTS = 32;
/** How far a connect may exceed the usual time, or the slowest one, through jitter alone. */
const JITTER = 1.5;

/** What the hosts that opened or refused a connection have shown of the link to them. */
export class LinkEstimate {
  /** Whether a host answered in less time than an earlier connect had waited for it in vain. */
  sawLoss = false;
  private count = 0;
  private latest: number[] = [];
  private medianMs = 0;
  private slowestMs = 0;
  private hasOpened = false;

  /** `missedWaits` are the waits of the earlier connects to that host, none of them answered. */
  note(connectMs: number, isOpen: boolean, missedWaits: readonly number[]): void {
    this.count++;
    this.hasOpened ||= isOpen;
    this.sawLoss ||= missedWaits.some((waitMs) => waitMs > connectMs);
    this.slowestMs = Math.max(this.slowestMs, connectMs);
    this.latest = [connectMs, ...this.latest].slice(0, REMEMBERED_CONNECTS);
    this.medianMs = [...this.latest].sort((a, b) => a - b)[this.latest.length >> 1] ?? 0;
  }

  /** A lone refusal may come from the phone's own address, and so says nothing of the link. */
  get isKnown(): boolean {
    return this.hasOpened || this.count > 1;
  }

  /** By the median, so that one dozing Wi-Fi dongle does not slow down the whole scan. */
  get isSlow(): boolean {
    return this.medianMs > GOOD_CONNECT_MS;
  }

  /** A wait in which most hosts answer. */
  get usualWaitMs(): number {
    return this.isSlow ? 2 * this.medianMs : GOOD_CONNECT_MS;
  }

  /** A wait in which every host so far would have answered. */
  get safeWaitMs(): number {
    return Math.max(this.usualWaitMs, JITTER * this.slowestMs);
  }

  /** A wait in which TCP replaces a lost packet. */
  get resendWaitMs(): number {
    return Math.min(ROUND_TRIPS_TO_RECOVER * this.medianMs, LIMITS.timeoutMs.max);
  }

  /** Whether a host had a fair chance to answer within `waitMs`. */
  isLongEnough(waitMs: number): boolean {
    return !this.isSlow || waitMs >= JITTER * this.medianMs;
  }
}
