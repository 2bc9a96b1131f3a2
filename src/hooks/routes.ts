import { router } from 'expo-router';
import { isSavedAt } from '@/services/device/matching';
import { useDevices } from '@/stores/devices.store';
import {
  draftWrite,
  setAfterUpgrade,
  setFailedConnect,
  type FailedConnect,
} from '@/stores/drafts.store';
import { useEntitlement } from '@/stores/settings.store';
import type { WriteSubject } from '@/types/write.types';
import type { SettledOutcome } from './connect/askAboutConflict';

// `navigate` and not `push`, so that a double tap opens one screen.

export function openDevice(id: string): void {
  router.navigate(`/device/${id}`);
}

export function openExplanation(failure: FailedConnect): void {
  const saved = useDevices.getState().devices.find((device) => isSavedAt(device, failure.target));
  const { deviceId = saved?.id } = failure;
  setFailedConnect({ ...failure, deviceId, isOverDevice: 'deviceId' in failure });
  router.navigate('/explanation');
}

export function openOutcome(outcome: SettledOutcome): void {
  if (outcome.kind === 'connected') openDevice(outcome.device.id);
  else openExplanation(outcome);
}

/** The free version gets the Upgrade screen first, and `proceed` runs once Plus is bought there. */
export function withPlus(proceed: () => void): void {
  if (useEntitlement.getState().plus) return proceed();
  setAfterUpgrade(proceed);
  router.navigate('/upgrade');
}

export function openPlusFeature(path: '/write' | '/models'): void {
  withPlus(() => router.navigate(path));
}

export function openWrite(write: WriteSubject): void {
  draftWrite(write);
  openPlusFeature('/write');
}

/** Opens a second form over the first, which keeps what was typed in it. */
export function openFurtherWrite(write: WriteSubject): void {
  draftWrite(write);
  router.push('/write');
}
