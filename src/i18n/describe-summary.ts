import { healthOf, type Health, type ReadFailure, type Summary } from '@/overview/health';
import { formatQuantity, quantityText } from '@/utils/quantity';
import { t } from '.';
import { describeAlarmId } from './describe-overview';

/** After this a figure is grey, and a good state no longer green. An alarm stays red. */
const OLD_MS = 15 * 60000;

export interface SummaryText {
  figure: string | null;
  status: string | null;
  /** Null where the device says nothing of its health, as most meters. */
  health: Health | null;
  isOld: boolean;
}

function statusOf({ alarms, state, figure }: Summary): string | null {
  const [alarm] = alarms;
  if (alarm) return t.overview.firstAlarm(describeAlarmId(alarm), alarms.length - 1);
  if (state) return t.overview.states[state];
  return figure === null ? t.overview.noReading : null;
}

/** A device's last main figure and state, for its row in a list. */
export function describeSummary(
  summary: Summary | null,
  failure: ReadFailure | null,
  now: number
): SummaryText {
  const failed = failure && { status: t.overview.failures[failure], health: 'reduced' as const };
  if (!summary) return { figure: null, status: null, health: null, isOld: false, ...failed };

  const isOld = failure !== null || now - summary.readAt > OLD_MS;
  const unit = summary.role === 'battery' ? '%' : 'W';
  const status = statusOf(summary);
  const health = status === null ? null : healthOf(summary);
  return {
    figure: summary.figure === null ? null : quantityText(formatQuantity(summary.figure, unit, 0)),
    status,
    health: isOld && health === 'good' ? 'idle' : health,
    isOld,
    ...failed,
  };
}
