import { create } from 'zustand';
import { NO_TRAFFIC, withExchange } from '@/modbus/traffic';
import type { Exchange, HostTraffic, Traffic } from '@/modbus/traffic';

export const useTrafficLog = create<{ traffic: Traffic }>(() => ({ traffic: new Map() }));

export function recordExchange(exchange: Exchange): void {
  useTrafficLog.setState(({ traffic }) => ({ traffic: withExchange(traffic, exchange) }));
}

export function forgetTraffic(): void {
  useTrafficLog.setState({ traffic: new Map() });
}

export function trafficWith(host: string, { traffic } = useTrafficLog.getState()): HostTraffic {
  return traffic.get(host) ?? NO_TRAFFIC;
}
