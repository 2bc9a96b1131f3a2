import { t } from '@/i18n';
import { describeRemoval, describeSteps } from '@/i18n/describe-limit-plan';
import { openLimitIn } from '@/limit/record';
import { nameOf } from '@/services/device/devices.service';
import { removeLimit } from '@/services/write/limit.service';
import { limitsOf, showLiveLimit, type LimitDraft } from '@/stores/limits.store';
import { toast } from '@/stores/overlays.store';
import type { Device, WriteFunction } from '@/types/device.types';
import type { ConfirmPlan, WriteResult } from '@/types/write.types';
import { withPlus } from '../routes';
import { askToWrite } from './askToWrite';

export function openLimitForm(deviceId: string, form: LimitDraft = {}): void {
  withPlus(() => showLiveLimit(deviceId, { form }));
}

export const closeLimitForm = (deviceId: string): void =>
  showLiveLimit(deviceId, { form: undefined });

export const askAboutChange: ConfirmPlan = (plan, change) =>
  askToWrite(plan, change, [describeSteps(plan)]);

/** Keeps a change that stopped on the overview, and tells a user who may have left it. */
export function noteSetback(device: Device, result: WriteResult, draft?: LimitDraft): void {
  if (result.kind === 'invalid') toast('error', t.problems.value(result.problem));
  const hasStopped =
    result.kind === 'failed' || (result.kind === 'logged' && result.entry.result !== 'ok');
  if (!hasStopped) return;
  showLiveLimit(device.id, { setback: { result, draft } });
  toast('error', t.limit.notDone(nameOf(device)));
}

export async function askToRemoveLimit(
  device: Device,
  signal: AbortSignal,
  writeFunction?: WriteFunction
): Promise<void> {
  const result = await removeLimit(device.id, {
    signal,
    writeFunction,
    confirm: askAboutChange,
    confirmRemoval: (plan, removal) =>
      askToWrite(plan, undefined, describeRemoval(plan, removal), t.limit.removeLimit),
  });
  if (result.kind === 'unreadable') return toast('error', t.limit.unsupported);
  if (result.kind === 'gone') {
    showLiveLimit(device.id, { setback: undefined });
    return toast('error', t.limit.isGone);
  }
  if (result.kind === 'logged' && result.entry.result === 'ok')
    toast('success', t.limit.removed(nameOf(device)));
  else noteSetback(device, result);
}

/** The text of a question that may end in deleting these devices. */
export function withLimitWarning(body: string, devices: readonly Device[]): string {
  const limited = devices.filter(({ id }) => openLimitIn(limitsOf(id)));
  return limited.length > 0 ? `${body}\n\n${t.limit.outlives(limited.map(nameOf))}` : body;
}
