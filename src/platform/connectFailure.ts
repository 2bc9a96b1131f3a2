import { Platform } from 'react-native';

import type { ConnectFailure } from '@/modbus/socket';

// iOS has no call that reads the local network permission. Without it, a connect fails with
// errno 65 before a packet is sent; an absent host mostly gives the same errno after seconds.
const IOS_NO_ROUTE = /No route to host/i;
const IOS_DENIAL_WITHIN_MS = 250;

// Android names the errno, and iOS gives its `strerror` text. The first match wins, since
// Android says "after 1000ms" in every failed connect, and nothing else in one that timed out.
const CAUSES: [pattern: RegExp, cause: ConnectFailure][] = [
  [/EPERM|EACCES|Operation not permitted|Permission denied/i, 'denied'],
  [/ECONNREFUSED|Connection refused/i, 'refused'],
  [/EHOSTUNREACH|ENETUNREACH|EHOSTDOWN|ENETDOWN|ENONET/, 'no-route'],
  [/No route to host|(Host|Network) is down|unreachable/i, 'no-route'],
  [/ETIMEDOUT|timed out|after \d+ms$/i, 'timeout'],
];

/** Finds the cause in the text of a native error that came before the connection opened. */
export function classifyConnectFailure(message: string, elapsedMs: number): ConnectFailure {
  if (Platform.OS === 'ios' && IOS_NO_ROUTE.test(message) && elapsedMs < IOS_DENIAL_WITHIN_MS) {
    return 'denied';
  }
  return CAUSES.find(([pattern]) => pattern.test(message))?.[1] ?? 'other';
}
