import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DeviceRefresh } from '@/hooks/device/useDeviceRefresh';
import type { LiveOverview } from '@/hooks/device/useLiveOverview';
import { openExplanation } from '@/hooks/routes';
import { t } from '@/i18n';
import { isDenial, isGatewayRefusal, ModbusError, type Fault } from '@/modbus/errors';
import type { Refresh } from '@/services/device/refresh.service';
import { OtherDevice } from '@/session/errors';
import { useEnvironment } from '@/stores/environment.store';
import type { Device } from '@/types/device.types';
import { Button } from '../Button';
import { ReadProblem } from '../Polling';
import { RefreshProblem } from './RefreshProblem';

interface Props {
  device: Device;
  live: LiveOverview;
  refresh: DeviceRefresh;
}

/** The fault of a read that never reached the device, which the follow-up checks can explain. */
function silenceIn(error: unknown): Fault | undefined {
  if (!(error instanceof ModbusError) || isDenial(error.fault)) return undefined;
  return error.fault.kind !== 'exception' || isGatewayRefusal(error.fault)
    ? error.fault
    : undefined;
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
  const silence = useStore(poll.store, ({ lastError }) => silenceIn(lastError));
  const hasRead = useStore(poll.store, ({ readAt }) => readAt !== null);
  // Where the first read could not even connect, the refresh would take seconds to say the same.
  const unreached: Refresh | null =
    !hasRead && silence?.kind === 'connect'
      ? { kind: 'failed', target: device.connection, fault: silence }
      : null;
  const result = refresh.result ?? unreached;
  if (!online || (result !== null && result.kind !== 'refreshed' && !isAnswering))
    return <RefreshProblem device={device} refresh={{ ...refresh, result }} />;
  if (!isLasting || (result === null && refresh.isRefreshing)) return null;
  const explain = (fault: Fault): void =>
    openExplanation({ target: device.connection, fault, deviceId: device.id });
  return (
    <>
      <ReadProblem poll={poll} />
      {silence && <Button label={t.explanation.findCause} onPress={() => explain(silence)} />}
    </>
  );
}
