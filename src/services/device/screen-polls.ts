import { samplesOf } from '@/overview/point-trends';
import type { Overview } from '@/overview/reader';
import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import { Cancelled } from '@/utils/async';
import type { DeviceMonitor } from './monitor';
import { pollOverview } from './overview.service';
import type { Poll, Reader } from './poll';
import { relistingIfMoved } from './refresh.service';
import { readPoints } from './session.service';

/** Keeps every number of every read, so that a row has its past when it is opened. */
export function pointsReader(monitor: DeviceMonitor, source: PointSource): Reader<PointReading[]> {
  const { id } = monitor.device;
  return async (signal, isManual) => {
    // A refresh by hand gives points that were unreadable another chance.
    if (isManual) monitor.session.limit.retestSoon();
    try {
      const readings = await relistingIfMoved(id, signal, () => readPoints(id, source, signal));
      monitor.recordTrends(samplesOf(readings));
      return readings;
    } catch (error) {
      const earlier = error instanceof Cancelled ? [] : monitor.session.latest(source)?.readings;
      monitor.recordTrends(samplesOf(earlier ?? []).map(([name]) => [name, null]));
      throw error;
    }
  };
}

/** Makes a screen's poll a watcher of the monitor, whenever it reads. Returns the way to end that. */
export function followOverview(
  monitor: DeviceMonitor,
  poll: Poll<Overview>,
  isSiteWatched: boolean
): () => void {
  let leave: (() => void) | undefined;
  const stopFollowingPoll = poll.store.subscribe(({ state, isReading }) => {
    if (isReading || state === 'running') return void (leave ??= monitor.watch());
    leave?.();
    leave = undefined;
  });
  // A watch of the site goes on asking a device that the screen has given up on.
  const stopFollowingMonitor = monitor.store.subscribe((now, before) => {
    const { state, isReading } = poll.store.getState();
    if (now.reading !== before.reading && state === 'error' && !isReading) poll.setPolling(true);
  });
  poll.setReader((signal) => pollOverview(monitor.device.id, signal, { asksTwice: isSiteWatched }));
  poll.setPolling(isSiteWatched || !monitor.store.getState().isPaused);
  return () => {
    poll.setReader(null);
    poll.setPolling(false);
    stopFollowingPoll();
    stopFollowingMonitor();
  };
}
