import { create } from 'zustand';
import { withExchange, type Exchange, type Traffic } from '@/modbus/traffic';

const NO_EXCHANGES: readonly Exchange[] = [];

export const useTrafficLog = create<{ traffic: Traffic }>(() => ({ traffic: new Map() }));

export function recordExchange(exchange: Exchange): void {
  useTrafficLog.setState(({ traffic }) => ({ traffic: withExchange(traffic, exchange) }));
}

export function forgetTraffic(): void {
  useTrafficLog.setState({ traffic: new Map() });
}

export function exchangesWith(host: string): readonly Exchange[] {
  return useTrafficLog.getState().traffic.get(host) ?? NO_EXCHANGES;
}

export function useExchanges(host: string): readonly Exchange[] {
  return useTrafficLog(({ traffic }) => traffic.get(host) ?? NO_EXCHANGES);
}
