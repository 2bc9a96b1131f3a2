import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DeviceRefresh } from '@/hooks/device/useDeviceRefresh';
import type { LiveOverview } from '@/hooks/device/useLiveOverview';
import { OtherDevice } from '@/session/errors';
import { useEnvironment } from '@/stores/environment.store';
import type { Device } from '@/types/device.types';
import { ReadProblem } from '../Polling';
import { RefreshProblem } from './RefreshProblem';

interface Props {
  device: Device;
  live: LiveOverview;
  refresh: DeviceRefresh;
}

/** One explanation at a time: the refresh's, which says more, or else the poll's. */
export function DeviceProblem({ device, live: { poll }, refresh }: Props): ReactNode {
  const online = useEnvironment((environment) => environment.online);
  const isAnswering = useStore(poll.store, ({ isCurrent }) => isCurrent);
  // One lost reply on poor Wi-Fi greys the figures, and moves nothing under the user's thumb.
  const isLasting = useStore(
    poll.store,
    ({ state, lastError }) => state !== 'running' || lastError instanceof OtherDevice
  );
  const hasFailed = refresh.result !== null && refresh.result.kind !== 'refreshed';
  const isAwaited = refresh.result === null && refresh.isRefreshing;
  if (!online || (hasFailed && !isAnswering))
    return <RefreshProblem device={device} refresh={refresh} />;
  return isLasting && !isAwaited && <ReadProblem poll={poll} />;
}
