import { t } from '@/i18n';
import { describeChange, describeDoubts, describeQuestion } from '@/i18n/describe-writes';
import { nameOf } from '@/services/device/devices.service';
import { confirm } from '@/stores/overlays.store';
import type { ValueChange, WritePlan } from '@/types/write.types';

/** The confirmation of a plan. `paragraphs` say what it writes. */
export function askToWrite(
  plan: WritePlan,
  change: ValueChange | undefined,
  paragraphs: string[],
  label = t.write.write
): Promise<boolean> {
  const { device } = plan;
  const body = [
    t.device.withSerial(nameOf(device), device.identity.serial),
    ...(change ? [describeChange(change)] : []),
    ...paragraphs,
    ...describeDoubts(plan),
  ];
  return confirm(describeQuestion(plan), body.join('\n\n'), label);
}
