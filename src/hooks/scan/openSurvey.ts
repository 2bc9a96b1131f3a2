import { router } from 'expo-router';
import { suggestRange, type ScanSettings } from '@/discovery/scan/range';
import { startSurvey } from '@/services/scan/survey.service';
import { useEnvironment } from '@/stores/environment.store';
import { useSettings } from '@/stores/settings.store';
import type { Device } from '@/types/device.types';
import { whenOnline } from '../connect/whenOnline';
import { reportError } from '../useTask';

export function openSurvey(settings: ScanSettings): void {
  whenOnline(() => {
    startSurvey(settings).catch(reportError);
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/scan');
  });
}

/** Surveys the phone's network, or without Wi-Fi the one that the device was last on. */
export function lookFor({ connection: { host } }: Device): void {
  const { port, unitId, timeoutMs, concurrency } = useSettings.getState();
  const subnet = useEnvironment.getState().wifi ?? { address: host, netmask: '255.255.255.0' };
  const { start, end } = suggestRange(subnet);
  openSurvey({ start, end, port, unitId, timeoutMs, concurrency });
}
