// A browser has no TCP, so the preview's server opens each socket on the page's behalf.
import type { CloseMode, ConnectFailure, OpenSocket, SocketEvents } from '@/modbus/socket';

import { BRIDGE_PATH } from './preview.web';

export type BridgeCommand = { id: number } & (
  | { type: 'open'; host: string; port: number; timeoutMs: number }
  | { type: 'write'; bytes: number[]; mode?: CloseMode }
  | { type: 'close'; mode?: CloseMode }
);

/** `failure`, `end` and `closed` are each a socket's last report. */
export type BridgeReport = { id: number } & (
  | { type: 'open' | 'end' | 'closed' }
  | { type: 'failure'; reason: ConnectFailure }
  | { type: 'data'; bytes: number[] }
);

const CLOSE_WITHIN_MS = 400;

interface Channel {
  /** Null once the caller has closed the socket. */
  events: SocketEvents | null;
  isOpen: boolean;
  release(): void;
}

/** One WebSocket for all sockets: browsers open theirs in turn, far too slowly for a scan. */
class Bridge {
  isLost = false;
  private readonly webSocket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}`);
  private readonly channels = new Map<number, Channel>();
  private readonly unsent: string[] = [];
  private lastId = 0;

  constructor() {
    this.webSocket.onopen = () =>
      this.unsent.splice(0).forEach((message) => this.webSocket.send(message));
    this.webSocket.onmessage = ({ data }: MessageEvent<string>) => this.receive(JSON.parse(data));
    this.webSocket.onclose = () => {
      this.isLost = true;
      this.channels.forEach(({ isOpen }, id) =>
        this.receive(isOpen ? { id, type: 'end' } : { id, type: 'failure', reason: 'other' })
      );
    };
  }

  readonly openSocket: OpenSocket = ({ host, port }, timeoutMs, events) => {
    const id = ++this.lastId;
    let closeTimer: ReturnType<typeof setTimeout> | undefined;
    let announceRelease: () => void;
    const whenReleased = new Promise<void>((resolve) => (announceRelease = resolve));
    const channel: Channel = {
      events,
      isOpen: false,
      release: () => {
        channel.events = null;
        clearTimeout(closeTimer);
        this.channels.delete(id);
        announceRelease();
      },
    };
    this.channels.set(id, channel);
    this.send({ id, type: 'open', host, port, timeoutMs });

    return {
      write: (bytes, mode) => {
        if (channel.events && channel.isOpen)
          this.send({ id, type: 'write', bytes: [...bytes], mode });
      },
      close: (mode) => {
        if (channel.events) {
          channel.events = null;
          closeTimer = setTimeout(channel.release, CLOSE_WITHIN_MS);
          this.send({ id, type: 'close', mode });
        }
        return whenReleased;
      },
    };
  };

  private send(command: BridgeCommand): void {
    const message = JSON.stringify(command);
    if (this.webSocket.readyState === WebSocket.CONNECTING) this.unsent.push(message);
    if (this.webSocket.readyState === WebSocket.OPEN) this.webSocket.send(message);
  }

  private receive(report: BridgeReport): void {
    const channel = this.channels.get(report.id);
    if (!channel) return;
    const { events } = channel;
    switch (report.type) {
      case 'open':
        channel.isOpen = true;
        return events?.onOpen();
      case 'data':
        return events?.onData(Uint8Array.from(report.bytes));
      case 'failure':
        channel.release();
        return events?.onFailure(report.reason);
      case 'end':
        channel.release();
        return events?.onEnd();
      case 'closed':
        return channel.release();
    }
  }
}

// Opened with the page, so that its handshake does not count against the first connect's deadline.
let bridge = new Bridge();

export const openSocket: OpenSocket = (endpoint, timeoutMs, events) => {
  if (bridge.isLost) bridge = new Bridge();
  return bridge.openSocket(endpoint, timeoutMs, events);
};
