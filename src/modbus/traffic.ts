import { median } from '@/utils/median';
import { EXCEPTION, isException, type Fault } from './errors';
import type { Purpose } from './manner';
import type { Request } from './requests';
import type { Endpoint } from './socket';
import type { FramingName } from './target';

export const MAX_EXCHANGES = 300;
/** A scan meets up to 1024 hosts. */
export const MAX_HOSTS = 64;
/** TCP resends a lost connect after a second (RFC 6298). */
const RESENT_CONNECT_MS = 1000;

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
  purpose: Purpose;
  /** Replies to another client have lately come from this endpoint. */
  isShared: boolean;
  /** When a reply last came to a request that had been given up. */
  lateReplyAt: number | null;
  sent: Uint8Array;
  /** The first bytes that came while it waited, whatever they were. */
  received: Uint8Array;
}

export type TrafficObserver = (exchange: Exchange) => void;

/** Oldest first. */
export type HostTraffic = readonly Exchange[];

export const NO_TRAFFIC: HostTraffic = [];

/** By host. The one that was used longest ago comes first. */
export type Traffic = ReadonlyMap<string, HostTraffic>;

const { illegalFunction, illegalAddress, illegalValue } = EXCEPTION;

/** The device has said, in good time, what it has or that it has no such thing. */
function isAnswered({ outcome }: Exchange): boolean {
  if (outcome.kind !== 'exception') return outcome.kind === 'ok';
  return isException(outcome, illegalFunction, illegalAddress, illegalValue);
}

export function withExchange(traffic: Traffic, exchange: Exchange): Traffic {
  const { host } = exchange;
  const exchanges = traffic.get(host) ?? NO_TRAFFIC;
  const next = new Map(traffic);
  next.delete(host);
  if (next.size >= MAX_HOSTS) {
    // A scan's empty addresses go first, so that they do not push a device's traffic out.
    const hosts = [...next];
    const [oldest = ''] =
      hosts.find(([, each]) => each.every(({ request }) => !request)) ?? hosts[0] ?? [];
    next.delete(oldest);
  }
  return next.set(host, [...exchanges, exchange].slice(-MAX_EXCHANGES));
}

/** `expected` is a probe that found nothing, which is no failure. */
export type Rating = 'ok' | 'failed' | 'expected' | 'cancelled';

export interface RatedExchange extends Exchange {
  rating: Rating;
}

function ratingOf(exchange: Exchange): Rating {
  const { outcome, purpose } = exchange;
  if (outcome.kind === 'ok' || outcome.kind === 'cancelled') return outcome.kind;
  // "No such register" answers the question of who is there.
  const isExpected = purpose === 'probe' || (purpose === 'identify' && isAnswered(exchange));
  return isExpected ? 'expected' : 'failed';
}

export const rateExchanges = (exchanges: HostTraffic): RatedExchange[] =>
  exchanges.map((exchange) => ({ ...exchange, rating: ratingOf(exchange) }));

/** Each time that a unit of the host has answered Modbus. */
export function answersIn(exchanges: HostTraffic): { port: number; unitId: number; at: number }[] {
  return exchanges
    .filter(isAnswered)
    .flatMap(({ port, request, at }) => (request ? { port, unitId: request.unitId, at } : []));
}

/** Whether another client was heard on this port when the app last talked to it. */
export function hasOtherClient(exchanges: HostTraffic, port: number): boolean {
  return exchanges.filter((each) => each.port === port).at(-1)?.isShared ?? false;
}

/** What the failures point to. */
export type Culprit = 'late-replies' | 'link' | 'silent-device' | 'device';

/** A host's network stack answers a connect however busy the device is, so connects test the link. */
function culpritOf(exchanges: readonly RatedExchange[]): Culprit | null {
  const failures = exchanges.filter(({ rating }) => rating === 'failed');
  const timedOutAt = failures.find(({ outcome }) => outcome.kind === 'timeout')?.at ?? Infinity;
  const isCutOff = ({ outcome }: Exchange): boolean =>
    outcome.kind === 'connect' && outcome.reason !== 'refused' && outcome.reason !== 'closed';
  const wasResent = ({ request, rating, durationMs }: RatedExchange): boolean =>
    !request && rating === 'ok' && durationMs >= RESENT_CONNECT_MS;

  if (failures.length === 0) return null;
  if (exchanges.some(({ lateReplyAt }) => (lateReplyAt ?? 0) > timedOutAt)) return 'late-replies';
  if (failures.some(isCutOff) || exchanges.some(wasResent)) return 'link';
  return timedOutAt === Infinity ? 'device' : 'silent-device';
}

export interface TrafficSummary {
  /** The median; null while nothing has answered. */
  typicalReplyMs: number | null;
  /** Requests that were answered or failed. A connect that failed stands for its request. */
  counted: number;
  failed: number;
  culprit: Culprit | null;
}

export function summarise(exchanges: readonly RatedExchange[]): TrafficSummary {
  const replies = exchanges.filter(
    (each) => each.request && each.rating !== 'failed' && isAnswered(each)
  );
  const failed = exchanges.filter(({ rating }) => rating === 'failed').length;
  return {
    typicalReplyMs: median(replies.map(({ durationMs }) => durationMs)) ?? null,
    counted: replies.length + failed,
    failed,
    culprit: culpritOf(exchanges),
  };
}
