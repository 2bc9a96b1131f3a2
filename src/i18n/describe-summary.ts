import { isRecent } from '@/overview/freshness';
import { healthOf, type Health, type ReadFailure, type Summary } from '@/overview/health';
import type { State } from '@/points/roles';
import { formatQuantity, quantityText } from '@/utils/quantity';
import { t } from '.';
import { describeAlarmId } from './describe-overview';

/** A hybrid's row gives its battery's charge, unless it is in one of these states. */
const STATES_BEFORE_CHARGE: State[] = ['fault', 'limited', 'off'];

export interface SummaryText {
  figure: string | null;
  status: string | null;
  /** Null where the device says nothing of its health, as most meters. */
  health: Health | null;
  /** The figure is then grey, and a good state no longer green. An alarm stays red. */
  isOld: boolean;
}

function statusOf({ alarms, hasOldAlarms, state, charge, figure }: Summary): string | null {
  const [alarm] = alarms;
  if (alarm) return t.overview.firstAlarm(describeAlarmId(alarm), alarms.length - 1);
  if (hasOldAlarms && state !== 'fault') return t.overview.alarmsUnknown;
  if (charge !== undefined && !(state && STATES_BEFORE_CHARGE.includes(state))) {
    return t.overview.batteryAt(quantityText(formatQuantity(charge, '%', 0)));
  }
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

  const isOld = failure !== null || !isRecent(summary.readAt, now);
  const unit = summary.role === 'battery' ? '%' : 'W';
  const status = statusOf(summary);
  const health = status === null ? null : healthOf(summary);
  return {
    figure: summary.figure === null ? null : quantityText(formatQuantity(summary.figure, unit, 0)),
    status,
    health: (isOld || summary.hasOldAlarms) && health === 'good' ? 'idle' : health,
    isOld,
    ...failed,
  };
}
