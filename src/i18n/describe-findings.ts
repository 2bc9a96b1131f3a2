import type { Health } from '@/overview/health';
import type { Note } from '@/overview/part';
import type { SiteFinding } from '@/overview/site/findings';
import type { Standing } from '@/overview/site/peers';
import type { SiteTotals } from '@/overview/site/totals';
import { formatQuantity, quantityText, type Quantity } from '@/utils/quantity';
import { t } from '.';
import { describeAlarmId } from './describe-overview';

export const wattsText = (watts: number): string => quantityText(formatQuantity(watts, 'W'));

export interface TotalsText {
  /** Null where no inverter has a fresh reading. */
  figure: Quantity | null;
  /** "AC power of 13 of 14 inverters" */
  label: string;
  /** What the bars' height means. */
  barsLabel: string;
}

export function describeTotals({ power, counted, bars, isRated }: SiteTotals): TotalsText {
  return {
    figure: power === null ? null : formatQuantity(Number(power), 'W'),
    label: t.findings.total(counted, bars.length),
    barsLabel: t.findings.bars[isRated ? 'rated' : 'unrated'],
  };
}

/** "40% below the 9 like it" */
export function describeShortfall({ value, median, others }: Standing): string {
  return t.findings.belowPeers(Math.round(100 * (1 - Math.max(0, value) / median)), others);
}

export interface FindingText {
  /** A word or two, for a row's right side: "Ground fault", "Low". */
  status: string;
  /** A row's second line, where the status does not say it all. */
  detail: string | null;
  /** Whole sentences, for the report and the command line. */
  explanation: string;
  health: Health;
}

export function describeFinding(finding: SiteFinding): FindingText {
  const { explanations } = t.findings;
  const reduced = { detail: null, health: 'reduced' as const };
  switch (finding.id) {
    case 'no-answer': {
      const { failure } = finding;
      return {
        ...reduced,
        status: t.overview.failures[failure],
        explanation: explanations[failure],
      };
    }
    case 'alarm': {
      const alarms = finding.alarms.map(describeAlarmId);
      const [first] = alarms;
      return {
        status: first ? t.overview.firstAlarm(first, alarms.length - 1) : t.overview.states.fault,
        detail: null,
        explanation: first ? explanations.alarm(alarms) : explanations.fault,
        health: 'bad',
      };
    }
    case 'limited':
      return { ...reduced, status: t.overview.states.limited, explanation: explanations.limited };
    case 'below-peers': {
      const { value, median, others } = finding;
      return {
        ...reduced,
        status: t.findings.low,
        detail: describeShortfall(finding),
        explanation: explanations.belowPeers(wattsText(value), wattsText(median), others),
      };
    }
  }
}

/** A note in a few words, for its device's row. */
export function describeNoteBriefly(note: Note): string {
  return note.id === 'input-idle'
    ? t.findings.notes.idle(note.inputs)
    : t.findings.notes.opposed(t.overview.phase(note.phase));
}
