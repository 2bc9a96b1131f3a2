import type { FailedAttempt } from '@/discovery/checks/causes';
import type { CheckOptions, CheckReport, FoundDevice } from '@/discovery/checks/checks';
import { followUp } from '@/discovery/checks/follow-up';
import { findingOf } from '@/discovery/identify/inspect';
import { t } from '@/i18n';
import { appInfo } from '@/platform/appInfo';
import { findDevice } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import type { Device } from '@/types/device.types';
import { timestamp } from '@/utils/time';
import { pool } from '../app/network.service';
import { likenessOf } from './matching';

export function checkFailure(
  { target, fault }: FailedAttempt,
  options: CheckOptions
): Promise<CheckReport> {
  return followUp(pool, target, { kind: 'failed', fault }, options);
}

/** Whether an offer reaches the device that the user is after, and not a neighbour of a saved one. */
export function isCure({ finding }: FoundDevice, deviceId = ''): boolean {
  const device = findDevice(deviceId);
  return !device || likenessOf(device, finding) === 'same';
}

export function checkForSunSpec(device: Device, options: CheckOptions): Promise<CheckReport> {
  return followUp(pool, device.connection, findingOf(device.fingerprint), options);
}

/** What was tried and seen, for a maker's support. */
export function failureReport(
  { target }: FailedAttempt,
  seen: string,
  report: CheckReport | null
): string {
  const words = t.explanation.report;
  return [
    words.heading(appInfo.version),
    timestamp(Date.now()),
    words.phone(useEnvironment.getState().wifi?.address ?? null),
    words.tried(target),
    words.seen(seen),
    ...(report?.checks ?? []).map(
      (check) => `- ${t.explanation.check(check, target)}: ${t.explanation.result(check.result)}`
    ),
    ...(report?.offers ?? []).map((offer) => t.explanation.offer(offer, target)),
  ].join('\n');
}
