import { useState } from 'react';
import type { Target } from '@/modbus/target';
import { rateExchanges, summarise } from '@/modbus/traffic';
import type { RatedExchange, TrafficSummary } from '@/modbus/traffic';
import { trafficWith, useTrafficLog } from '@/stores/traffic.store';

interface TrafficView {
  /** Newest first. */
  lines: RatedExchange[];
  summary: TrafficSummary;
  openId: number | null;
  toggle(id: number): void;
}

/** An open line keeps its place while new ones pass it, or they would push its bytes off the screen. */
export function useTraffic({ host }: Target): TrafficView {
  const rated = rateExchanges(useTrafficLog((log) => trafficWith(host, log)));
  const [open, setOpen] = useState<{ line: RatedExchange; index: number } | null>(null);
  const openId = open?.line.id ?? null;
  const others = rated.filter(({ id }) => id !== openId).reverse();
  const lines = open
    ? [...others.slice(0, open.index), open.line, ...others.slice(open.index)]
    : others;

  function toggle(id: number): void {
    const index = lines.findIndex((each) => each.id === id);
    const line = lines[index];
    setOpen(line && id !== openId ? { line, index } : null);
  }
  return { lines, summary: summarise(rated), openId, toggle };
}
