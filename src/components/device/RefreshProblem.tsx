import type { ReactNode } from 'react';
import { mayBeTheAddress } from '@/discovery/identify/probe';
import { useCauseText } from '@/hooks/connect/useCauseText';
import type { DeviceRefresh } from '@/hooks/device/useDeviceRefresh';
import { openExplanation } from '@/hooks/routes';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { isDenial } from '@/modbus/errors';
import type { FailedConnect } from '@/stores/drafts.store';
import { useEnvironment } from '@/stores/environment.store';
import type { Device } from '@/types/device.types';
import { roughTimeAgo } from '@/utils/time';
import { Button } from '../Button';
import { CauseCard } from '../explanation/CauseCard';
import { NetworkNotice } from '../NetworkNotice';
import { Notice } from '../Notice';
import { OtherDeviceNotice } from '../OtherDeviceNotice';

function Silence({
  device,
  failure,
  retry,
}: {
  device: Device;
  failure: FailedConnect;
  retry(): void;
}): ReactNode {
  const text = useCauseText(failure);
  const lead = t.explanation.lastAnswered(roughTimeAgo(device.lastSeen, useNow(30000)));
  return (
    <CauseCard title={text.title} lead={lead} text={text}>
      <Button label={t.explanation.findCause} onPress={() => openExplanation(failure)} />
      <Button kind="secondary" label={t.common.tryAgain} onPress={retry} />
    </CauseCard>
  );
}

/** Why what the screen shows comes from storage and not from the device. */
export function RefreshProblem({
  device,
  refresh: { result, refresh },
}: {
  device: Device;
  refresh: DeviceRefresh;
}): ReactNode {
  const online = useEnvironment((environment) => environment.online);
  if (!online || (result?.kind === 'failed' && isDenial(result.fault))) return <NetworkNotice />;
  // Saved without ever answering the probe, so its silence now is no news.
  const isUnprobed = device.listing.kind === 'modbus' && device.listing.partial !== null;
  if (result?.kind === 'failed' && isUnprobed && mayBeTheAddress(result.fault))
    return <Notice tone="primary" text={t.explanation.savedUnanswered} />;
  if (result?.kind === 'failed')
    return <Silence device={device} failure={{ ...result, deviceId: device.id }} retry={refresh} />;
  if (result?.kind === 'other-device')
    return <OtherDeviceNotice asksAtOnce deviceId={device.id} onStay={refresh} />;
  const retry = { label: t.common.tryAgain, onPress: refresh };
  return result?.kind === 'not-ready' && <Notice text={t.device.notReady} action={retry} />;
}
