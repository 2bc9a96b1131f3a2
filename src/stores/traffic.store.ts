import { NO_TRAFFIC, withExchange } from '@/modbus/traffic';
import type { Exchange, HostTraffic, Traffic } from '@/modbus/traffic';
import { siteStore } from '@/services/site/runtime';

export const useTrafficLog = siteStore<{ traffic: Traffic }>(() => ({ traffic: new Map() }));

export function recordExchange(exchange: Exchange): void {
  // What a change of site cuts off is reported just after it, and is not the new site's.
  if (exchange.outcome.kind === 'cancelled' && trafficWith(exchange.host) === NO_TRAFFIC) return;
  useTrafficLog.current().setState(({ traffic }) => ({ traffic: withExchange(traffic, exchange) }));
}

export function trafficWith(
  host: string,
  { traffic } = useTrafficLog.current().getState()
): HostTraffic {
  return traffic.get(host) ?? NO_TRAFFIC;
}
