import { useEffect } from 'react';
import { limitIn, NO_LIMIT } from '@/limit/state';
import { withinEpoch } from '@/services/app/network.service';
import { useLiveState } from '@/services/device/monitors.service';
import { lookAtLimit } from '@/services/write/limit-reading.service';
import { useLiveLimit, useOpenLimit } from '@/stores/limits.store';
import { useLiveEpoch } from '../useTask';

/** How often another controller's limit is read while it shows. */
const FOREIGN_STEP_MS = 10000;

/**
 * Looks for another controller's limit as the overview goes live, and when the inverter's state
 * changes. Each poll follows this phone's own limit by itself.
 */
export function useLimitWatch(deviceId: string): void {
  const epoch = useLiveEpoch();
  const isOurs = useOpenLimit(deviceId) !== null;
  const { state } = useLiveLimit(deviceId);
  const isLimited = state && (limitIn(state) ?? NO_LIMIT) < NO_LIMIT;
  const occasion = useLiveState(deviceId, ({ overview }) => {
    const inverter = overview.parts.find(({ role }) => role === 'inverter');
    if (!inverter || inverter.isOld || overview.readAt === null) return null;
    return `${inverter.state} ${isLimited ? Math.floor(overview.readAt / FOREIGN_STEP_MS) : ''}`;
  });

  useEffect(() => {
    if (epoch === null || occasion === null || isOurs) return;
    const controller = new AbortController();
    // The overview's own poll tells of a device that does not answer.
    withinEpoch(controller.signal, (signal) => lookAtLimit(deviceId, signal)).catch(() => {});
    return () => controller.abort();
  }, [deviceId, epoch, occasion, isOurs]);
}
