import { useState } from 'react';
import type { Target } from '@/modbus/target';
import { rateExchanges, summarise } from '@/modbus/traffic';
import type { HostTraffic, RatedExchange, TrafficSummary } from '@/modbus/traffic';
import { trafficWith, useTrafficLog } from '@/stores/traffic.store';

interface TrafficView {
  /** Newest first. */
  lines: RatedExchange[];
  summary: TrafficSummary;
  openId: number | null;
  toggle(id: number): void;
}

/** While a line is open the list stands still, or new lines would push its bytes off the screen. */
export function useTraffic(target: Target): TrafficView {
  const live = useTrafficLog((log) => trafficWith(target.host, log));
  const [open, setOpen] = useState<{ id: number; traffic: HostTraffic } | null>(null);
  const traffic = open?.traffic ?? live;
  const rated = rateExchanges(traffic);
  return {
    lines: [...rated].reverse(),
    summary: summarise(rated),
    openId: open?.id ?? null,
    toggle: (id) => setOpen(open?.id === id ? null : { id, traffic }),
  };
}
