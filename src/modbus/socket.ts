export interface Endpoint {
  /** A dotted quad without leading zeros. */
  host: string;
  port: number;
}

/** Why a connection did not open. `denied` is the phone's own refusal, not the device's. */
export const CONNECT_FAILURES = ['refused', 'timeout', 'no-route', 'denied', 'other'] as const;
export type ConnectFailure = (typeof CONNECT_FAILURES)[number];

/** Never called from inside `OpenSocket` itself, after `close()`, or after a failure or end. */
export interface SocketEvents {
  onOpen(): void;
  onFailure(reason: ConnectFailure): void;
  onData(bytes: Uint8Array): void;
  /** The peer closed or reset an open connection. */
  onEnd(): void;
}

/**
 * `orderly` ends with FIN, since some devices free a slot only then. `abortive` ends with a reset
 * and discards what is unsent, which the system would otherwise go on sending for minutes.
 */
export type CloseMode = 'orderly' | 'abortive';

export interface Socket {
  /**
   * Never throws: a connection that is gone reports `onEnd`. `mode` is set before the bytes leave,
   * so that it holds even if the app is killed while they are stuck.
   */
  write(bytes: Uint8Array, mode?: CloseMode): void;
  /**
   * Gives up a pending connect, or ends an open connection, in the mode given last. Safe in any
   * state. Resolves within half a second, once the socket is gone.
   */
  close(mode?: CloseMode): Promise<void>;
}

/** The caller keeps the deadline; `timeoutMs` only stops a native connect from outliving it. */
export type OpenSocket = (endpoint: Endpoint, timeoutMs: number, events: SocketEvents) => Socket;
