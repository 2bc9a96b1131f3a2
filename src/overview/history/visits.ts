import Big from 'big.js';
import { median } from '@/utils/median';
import { standingsOf, type Standing } from '../site/peers';
import type { SiteDevice } from '../site/site-device';

/** Over less than this, a counter's steps decide who looks low. */
const LEAST_COMPARED_WH = 10000;
/** One that was watched hours longer than its peers yesterday has had less sun since. */
const MOST_SPAN_DIFFERENCE = 0.02;

/** A device's last reading of one day. */
export interface Visit {
  /** The phone's own date, such as `2026-12-12`. */
  day: string;
  /** An inverter's lifetime energy, exact and in Wh. */
  energy: string | null;
  energyAt: number | null;
  firmware: string | null;
  hasBattery: boolean;
}

export interface VisitedDevice extends Pick<SiteDevice, 'id' | 'identity' | 'failure'> {
  /** The day on which it was saved. */
  savedOn: string;
  /** The oldest first. */
  visits: readonly Visit[];
}

export type VisitChange = { deviceId: string } & (
  { kind: 'gone' | 'new' } | { kind: 'firmware'; from: string; to: string }
);

export interface Yield {
  deviceId: string;
  /** Exact, in Wh. */
  energy: string;
  standing: Standing | null;
}

export interface SinceVisit {
  day: string;
  /** The low ones first. */
  yields: Yield[];
  changes: VisitChange[];
}

const visitOn = ({ visits }: VisitedDevice, day: string): Visit | undefined =>
  visits.find((visit) => visit.day === day);

/** The latest day that read more than half as many devices as any: a look at one is no visit. */
function lastVisitDay(devices: readonly VisitedDevice[], today: string): string | undefined {
  const counts = new Map<string, number>();
  for (const { day } of devices.flatMap(({ visits }) => visits)) {
    if (day < today) counts.set(day, (counts.get(day) ?? 0) + 1);
  }
  const most = Math.max(...counts.values());
  return [...counts]
    .flatMap(([day, count]) => (count > most / 2 ? day : []))
    .sort()
    .at(-1);
}

/** A counter that fell was reset or replaced. */
function energyBetween(before?: Visit, after?: Visit): string | null {
  if (!before?.energy || !after?.energy) return null;
  const energy = new Big(after.energy).minus(before.energy);
  return energy.lt(0) ? null : energy.toFixed();
}

function yieldsOf(devices: readonly VisitedDevice[], day: string, today: string): Yield[] {
  const all = devices.flatMap((device) => {
    const [before, after] = [visitOn(device, day), visitOn(device, today)];
    const energy = energyBetween(before, after);
    const spanMs = (after?.energyAt ?? 0) - (before?.energyAt ?? 0);
    return energy === null ? [] : { ...device, energy, spanMs, value: Number(energy) };
  });
  const usualMs = median(all.map(({ spanMs }) => spanMs)) ?? 0;
  const alike = all.filter(
    ({ spanMs }) => Math.abs(spanMs - usualMs) <= MOST_SPAN_DIFFERENCE * usualMs
  );
  // Some hybrids count what their battery gave as yield.
  const standings = standingsOf(alike.filter((device) => !visitOn(device, today)?.hasBattery));
  return all
    .map(({ id, energy }) => {
      const standing = standings.get(id);
      const isTelling = standing && standing.median >= LEAST_COMPARED_WH;
      return { deviceId: id, energy, standing: isTelling ? standing : null };
    })
    .sort((a, b) => Number(!!b.standing?.isLow) - Number(!!a.standing?.isLow));
}

function changesOf(device: VisitedDevice, day: string, today: string): VisitChange[] {
  const { id: deviceId, failure, savedOn, visits } = device;
  if (savedOn > day) return [{ deviceId, kind: 'new' }];
  const now = visitOn(device, today);
  if (!now) return failure && failure !== 'unreadable' ? [{ deviceId, kind: 'gone' }] : [];
  const from = visits.filter((visit) => visit.day <= day).at(-1)?.firmware;
  const to = now.firmware;
  return from && to && from !== to ? [{ deviceId, kind: 'firmware', from, to }] : [];
}

/** What has changed since the last visit. Null on a first visit, and until something is read today. */
export function sinceLastVisit(
  devices: readonly VisitedDevice[],
  today: string
): SinceVisit | null {
  const day = lastVisitDay(devices, today);
  if (!day || !devices.some((device) => visitOn(device, today))) return null;
  const yields = yieldsOf(devices, day, today);
  const changes = devices.flatMap((device) => changesOf(device, day, today));
  return yields.length + changes.length > 0 ? { day, yields, changes } : null;
}
