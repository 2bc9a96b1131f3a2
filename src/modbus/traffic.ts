import { EXCEPTION, isException, isWrongSize, type Fault } from './errors';
import { functionOf } from './functions';
import type { Request } from './requests';
import type { Endpoint } from './socket';
import type { FramingName, Target } from './target';

export const MAX_EXCHANGES = 300;
/** A scan meets up to 1024 hosts. */
export const MAX_HOSTS = 64;
/** Enough for the usual requests of a hundred units behind a gateway. */
const MAX_ANSWERS = 1000;

/** One request and its outcome, or one attempt to connect. */
export interface Exchange extends Endpoint {
  id: number;
  /** When it began, in milliseconds since 1970. */
  at: number;
  durationMs: number;
  framing: FramingName;
  /** Null for a connect. */
  request: Request | null;
  outcome: { kind: 'ok' } | { kind: 'cancelled' } | Fault;
  /** It had a short deadline of its own, as in a scan or a search of units. */
  isHurried: boolean;
  sent: Uint8Array;
  /** The first bytes that came while it waited, whatever they were. */
  received: Uint8Array;
}

export type TrafficObserver = (exchange: Exchange) => void;

export interface HostTraffic {
  /** Oldest first. */
  exchanges: readonly Exchange[];
  /**
   * The best answer that each request has had. It outlasts the exchanges: after minutes of polling,
   * they no longer hold the connect and the identity check that are sent once the device is gone.
   */
  answers: ReadonlyMap<string, 'given' | 'refused'>;
}

export const NO_TRAFFIC: HostTraffic = { exchanges: [], answers: new Map() };

/** By host. The one that was used longest ago comes first. */
export type Traffic = ReadonlyMap<string, HostTraffic>;

const { illegalFunction, illegalAddress, illegalValue, busy } = EXCEPTION;

/** The device has said, in good time, what it has or that it has no such thing. */
function isAnswered({ outcome }: Exchange): boolean {
  if (outcome.kind !== 'exception') return outcome.kind === 'ok';
  return isException(outcome, illegalFunction, illegalAddress, illegalValue);
}

const questionOf = ({ port, framing, request }: Exchange): string =>
  JSON.stringify([port, request && framing, request]);

function withAnswer(answers: HostTraffic['answers'], exchange: Exchange): HostTraffic['answers'] {
  const question = questionOf(exchange);
  const answer = exchange.outcome.kind === 'ok' ? 'given' : 'refused';
  const known = answers.get(question);
  if (!isAnswered(exchange) || known === 'given' || known === answer) return answers;
  return new Map([...answers].slice(1 - MAX_ANSWERS)).set(question, answer);
}

export function withExchange(traffic: Traffic, exchange: Exchange): Traffic {
  const { host } = exchange;
  const { exchanges, answers } = traffic.get(host) ?? NO_TRAFFIC;
  const next = new Map(traffic);
  next.delete(host);
  if (next.size >= MAX_HOSTS) {
    // A scan's empty addresses go first, so that they do not push a device's traffic out.
    const hosts = [...next];
    const [oldest = ''] =
      hosts.find(([, each]) => each.exchanges.every(({ request }) => !request)) ?? hosts[0] ?? [];
    next.delete(oldest);
  }
  return next.set(host, {
    exchanges: [...exchanges, exchange].slice(-MAX_EXCHANGES),
    answers: withAnswer(answers, exchange),
  });
}

/** `expected` is a refusal or a silence that the app has provoked, which is no failure. */
export type Rating = 'ok' | 'failed' | 'expected' | 'cancelled';

export interface RatedExchange extends Exchange {
  rating: Rating;
}

const isFor = ({ port, unitId, framing }: Target, exchange: Exchange): boolean =>
  exchange.port === port &&
  (!exchange.request || (exchange.request.unitId === unitId && exchange.framing === framing));

/** Faults that no choice of port, unit or address brings about. */
function isAlwaysFailure(outcome: Exchange['outcome']): boolean {
  if (outcome.kind === 'bad-reply') return !isWrongSize(outcome);
  return outcome.kind === 'exception' && outcome.code === busy;
}

/**
 * The app probes, searches and reads ahead, so it often asks for what is not there. A request has
 * failed only if the same one got a better answer at another time, or if `target` answers nothing.
 */
export function rateExchanges(
  { exchanges, answers }: HostTraffic,
  target: Target
): RatedExchange[] {
  const isTargetSilent = !exchanges.some(
    (each) => each.request && isFor(target, each) && isAnswered(each)
  );

  function ratingOf(exchange: Exchange): Rating {
    const { request, outcome, isHurried } = exchange;
    if (outcome.kind === 'ok' || outcome.kind === 'cancelled') return outcome.kind;
    if (request && functionOf(request).kind === 'write') return 'failed';
    if (isHurried) return 'expected';
    const best = answers.get(questionOf(exchange));
    const hasFailed = isAnswered(exchange)
      ? best === 'given'
      : best !== undefined ||
        (isFor(target, exchange) && (isTargetSilent || isAlwaysFailure(outcome)));
    return hasFailed ? 'failed' : 'expected';
  }
  return exchanges.map((exchange) => ({ ...exchange, rating: ratingOf(exchange) }));
}

export interface TrafficSummary {
  /** The median; null while nothing has answered. */
  typicalReplyMs: number | null;
  /** Requests that were answered or failed. A connect that failed stands for its request. */
  counted: number;
  failed: number;
}

export function summarise(exchanges: readonly RatedExchange[]): TrafficSummary {
  const replies = exchanges.filter(
    (each) => each.request && each.rating !== 'failed' && isAnswered(each)
  );
  const times = replies.map(({ durationMs }) => durationMs).sort((a, b) => a - b);
  const failed = exchanges.filter(({ rating }) => rating === 'failed').length;
  return {
    typicalReplyMs: times[times.length >> 1] ?? null,
    counted: times.length + failed,
    failed,
  };
}
