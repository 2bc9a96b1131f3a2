import type { OpenSocket } from '@/modbus/socket';

/**
 * Connects once more before it reports a denial. On iOS the sixth packet to an absent host fails
 * just as a denied one does, but the next says "Host is down", and a denial repeats itself.
 */
export function confirmingDenials(open: OpenSocket): OpenSocket {
  return (endpoint, timeoutMs, events) => {
    let firstClosed: Promise<void> | undefined;
    let socket = open(endpoint, timeoutMs, {
      ...events,
      onFailure(cause) {
        if (cause !== 'denied') return events.onFailure(cause);
        firstClosed = socket.close();
        socket = open(endpoint, timeoutMs, events);
      },
    });
    return {
      write: (bytes, mode) => socket.write(bytes, mode),
      close: async (mode) => void (await Promise.all([socket.close(mode), firstClosed])),
    };
  };
}
