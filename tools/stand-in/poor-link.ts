import type { OpenSocket } from '@/modbus/socket';
import { seededRandom } from './random';

export interface PoorLink {
  roundTripMs: number;
  /** The most by which a round trip is longer or shorter. */
  jitterMs: number;
  /** The share of packets that is lost, in each direction. */
  loss: number;
}

export const POOR_WIFI: PoorLink = { roundTripMs: 200, jitterMs: 100, loss: 0.05 };

// RFC 6298: a SYN is resent after 1 s, and a new connection's data after three round trips.
const SYN_RESEND_MS = 1000;
const RESEND_IN_ROUND_TRIPS = 3;

/** Delays what an in-memory socket sends and hears as TCP would on `link`. */
export function overPoorLink(openSocket: OpenSocket, link: PoorLink, seed: number): OpenSocket {
  const random = seededRandom(seed);
  /** One way, with the wait for each lost packet twice the one before. */
  const travelMs = (resendMs: number): number =>
    random() < link.loss
      ? resendMs + travelMs(2 * resendMs)
      : (link.roundTripMs + link.jitterMs * (2 * random() - 1)) / 2;

  return (endpoint, timeoutMs, events) => {
    const timers = new Set<ReturnType<typeof setTimeout>>();
    const after = (ms: number, action: () => void): void => void timers.add(setTimeout(action, ms));
    const connectMs = travelMs(SYN_RESEND_MS) + travelMs(SYN_RESEND_MS);
    const resendMs = RESEND_IN_ROUND_TRIPS * (connectMs % SYN_RESEND_MS);
    const socket = openSocket(endpoint, timeoutMs, {
      onOpen: () => after(connectMs, events.onOpen),
      onFailure: (reason) => after(connectMs, () => events.onFailure(reason)),
      onData: (bytes) => after(travelMs(resendMs), () => events.onData(bytes)),
      onEnd: () => after(travelMs(resendMs), events.onEnd),
    });
    return {
      ...socket,
      write: (...sent) => after(travelMs(resendMs), () => socket.write(...sent)),
      close: (...how) => {
        timers.forEach(clearTimeout);
        return socket.close(...how);
      },
    };
  };
}
