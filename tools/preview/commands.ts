import { isIPv4 } from 'node:net';
import { LIMITS } from '@/discovery/input';
import type { BridgeCommand } from '@/platform/socket.web';

function isIntegerIn(value: unknown, { min = 0, max = Number.MAX_SAFE_INTEGER }): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
}

function fieldsOf(message: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(message));
  } catch {
    return {};
  }
}

/** Null for anything but a well-formed command. */
export function parseCommand(message: string): BridgeCommand | null {
  const { id, type, host, port, timeoutMs, bytes, mode: named } = fieldsOf(message);
  if (!isIntegerIn(id, {})) return null;
  const mode = named === 'abortive' || named === 'orderly' ? named : undefined;
  if (type === 'close') return { id, type, mode };
  if (type === 'write' && Array.isArray(bytes)) {
    return bytes.every((byte) => isIntegerIn(byte, { max: 255 }))
      ? { id, type, bytes, mode }
      : null;
  }
  // A name or an octal address could resolve to another host than the one that was checked.
  const isAddress = typeof host === 'string' && isIPv4(host);
  if (type === 'open' && isAddress && isIntegerIn(port, LIMITS.port)) {
    return typeof timeoutMs === 'number' ? { id, type, host, port, timeoutMs } : null;
  }
  return null;
}
