import type { ConnectFailure } from '@/modbus/socket';
import type { Target } from '@/modbus/target';
import type { LinkEstimate } from './link-estimate';
import type { LinkWatch } from './link-watch';
import type { LookOutcome } from './scan-result';

/** The second wait where the first one heard nothing at all. It is enough for poor Wi-Fi. */
const UNKNOWN_LINK_WAIT_MS = 400;
/** Wi-Fi that loses 5% of packets loses one connect in ten, and so four in a row almost never. */
const CHANCES = { afterLoss: 4, inDoubt: 3 };
/** A "no route" that comes sooner than this sent nothing. An absent host's takes seconds. */
const AT_ONCE_MS = 250;

/** One port of one host, and the connects that a scan has tried on it. */
export class ScannedPort {
  /** `blocked`: the last connect failed on the phone, so that nothing was asked. */
  state: 'unanswered' | 'blocked' | 'refused' | 'open' = 'unanswered';
  /** Why the last connect failed. */
  failure: ConnectFailure | null = null;
  /** When a connect was last given up. */
  abandonedAt = -Infinity;
  /** When the open port was examined. One look that ends in doubt earns a second. */
  readonly looks: { from: number; until: number; outcome: LookOutcome }[] = [];
  private misses: { askedAt: number; waitMs: number; failure: ConnectFailure }[] = [];

  constructor(readonly target: Target) {}

  /** How long each unanswered connect was given. */
  get waits(): number[] {
    return this.misses.map(({ waitMs }) => waitMs);
  }

  get hasAnswered(): boolean {
    return this.state === 'open' || this.state === 'refused';
  }

  /** It has answered, and no look at it is owed. */
  get isSettled(): boolean {
    return this.hasAnswered && this.looks.at(-1)?.outcome !== 'cut-off';
  }

  get isProbed(): boolean {
    return this.hasAnswered || this.fullWaits > 0;
  }

  /** Whether a host may be here after all, should the network have been lost. */
  get isInDoubt(): boolean {
    const wasSilentToTheEnd = this.misses.some(
      ({ failure, waitMs }) => failure === 'timeout' && waitMs === this.target.timeoutMs
    );
    return !this.hasAnswered && !wasSilentToTheEnd;
  }

  private get fullWaits(): number {
    return this.waits.filter((waitMs) => waitMs === this.target.timeoutMs).length;
  }

  noteUnanswered(failure: ConnectFailure, waitMs: number, askedAt: number): void {
    this.failure = failure;
    if (failure !== 'timeout' && Date.now() - askedAt < AT_ONCE_MS) {
      this.state = 'blocked';
      return;
    }
    this.misses.push({ askedAt, waitMs, failure });
    this.abandonedAt = Date.now();
  }

  /** What was sent while the network was away has asked nobody. */
  forgetLost(link: LinkWatch): void {
    this.misses = this.misses.filter(({ askedAt }) => !link.wasLost(askedAt));
    const [look, ...later] = this.looks;
    if (this.state !== 'open' || !look || later.length > 0 || look.outcome === 'named') return;
    if (look.outcome === 'cut-off' || link.wasLost(look.from, look.until))
      this.state = 'unanswered';
  }

  /**
   * The wait for the next connect on the way to a verdict, or null if there is none: first a short
   * one that suits the link, so that devices show at once, and then the full timeout.
   * `othersWait` is false where no other host needs this one's turn, so that haste gains nothing.
   */
  nextWait(link: LinkEstimate, othersWait: boolean): number | null {
    const { timeoutMs } = this.target;
    if (this.state !== 'unanswered' || this.isProbed) return null;
    if (this.waits.length === 0) return Math.min(link.usualWaitMs, timeoutMs);
    if (!othersWait) return timeoutMs;
    if (!link.isKnown && this.waits.length === 1) return Math.min(UNKNOWN_LINK_WAIT_MS, timeoutMs);
    return this.chancesOn(link) === 0 ? Math.min(link.usualWaitMs, timeoutMs) : timeoutMs;
  }

  /** The wait for one more connect to a silent host, or null if it has had enough of them. */
  repeatWait({ estimate: link, isWatched }: LinkWatch, hasFoundDevice: boolean): number | null {
    const { timeoutMs } = this.target;
    if (this.state !== 'unanswered') return null;
    // The only device may be the one at the edge of the Wi-Fi, however fast the router answers.
    if (!hasFoundDevice && this.fullWaits < 2) return timeoutMs;
    const isInDoubt = link.isSlow || !isWatched;
    const wanted = link.sawLoss ? CHANCES.afterLoss : isInDoubt ? CHANCES.inDoubt : 0;
    return this.chancesOn(link) < wanted ? Math.min(link.safeWaitMs, timeoutMs) : null;
  }

  private chancesOn(link: LinkEstimate): number {
    const { timeoutMs } = this.target;
    return this.waits.filter((waitMs) => waitMs === timeoutMs || link.isLongEnough(waitMs)).length;
  }
}
