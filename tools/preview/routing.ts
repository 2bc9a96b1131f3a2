import { isOnSubnet, type Subnet } from '@/discovery/subnet';
import type { OpenSocket, Socket } from '@/modbus/socket';
import { SITE_SUBNET } from '@/platform/preview.web';

const LOOPBACK: Subnet = { address: '127.0.0.1', netmask: '255.0.0.0' };
const SILENT: Socket = { write: () => {}, close: async () => {} };

export interface Routes {
  site: OpenSocket;
  tcp: OpenSocket;
  allowsOtherHosts?: boolean;
  /** Called for the first host that is held back, and not for the rest of a scan. */
  onFirstBlocked?(host: string): void;
}

/** The site is in memory, loopback is real TCP, and other hosts are silent unless allowed. */
export function routeSockets({ site, tcp, allowsOtherHosts, onFirstBlocked }: Routes): OpenSocket {
  let hasBlocked = false;
  return (endpoint, timeoutMs, events) => {
    const { host } = endpoint;
    if (isOnSubnet(host, SITE_SUBNET)) return site(endpoint, timeoutMs, events);
    if (allowsOtherHosts || isOnSubnet(host, LOOPBACK)) return tcp(endpoint, timeoutMs, events);
    if (!hasBlocked) onFirstBlocked?.(host);
    hasBlocked = true;
    return SILENT;
  };
}
