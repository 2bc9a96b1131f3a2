import { useFocusEffect } from 'expo-router';
import { addReached } from '@/services/scan/findings.service';
import { surveyRowsOf, type Entry } from '@/services/scan/survey-rows';
import { useSurvey } from '@/stores/survey.store';
import type { SurveyedHost } from '@/survey/report';
import { useToggled } from '../useToggled';
import { useSavedWhileShown } from './useSavedWhileShown';
import { useStillUnderFinger, type TouchHandlers } from './useStillUnderFinger';

/** More closed hosts than this are an office's computers, and fold into one row. */
const MOST_CLOSED_LISTED = 3;

type Line = (Entry | { kind: 'closed'; key: string; count: number }) & {
  /** Of a row that opens. */
  isOpen?: boolean;
  /** It shows because the row above it is open. */
  isInner?: boolean;
  /** The search of its host's units, which the last of that host's rows reports. */
  search?: SurveyedHost;
};

export type SurveyLine = Line & { isFirst: boolean; isLast: boolean };
export type SurveyItem = SurveyLine | { kind: 'title'; key: 'found' | 'silent' };

function section(key: 'found' | 'silent', lines: Line[]): SurveyItem[] {
  const last = lines.length - 1;
  const placed = lines.map((line, at) => ({ ...line, isFirst: at === 0, isLast: at === last }));
  return lines.length > 0 ? [{ kind: 'title', key }, ...placed] : [];
}

function hostOf(entry: Entry): string {
  if (entry.kind === 'device') return entry.device.found.target.host;
  return entry.kind === 'gateway' ? entry.endpoint.host : entry.host.host;
}

const lineOf = (host: SurveyedHost): Line => ({ kind: 'host', key: host.host, host });

interface SurveyItems {
  items: SurveyItem[];
  toggle(key: string): void;
  /** For the view around each row. */
  touchHandlers: TouchHandlers;
}

export function useSurveyItems(): SurveyItems {
  const hosts = useSurvey((survey) => survey.hosts);
  const devices = useSurvey((survey) => survey.devices);
  const saved = useSavedWhileShown();
  const [survey, touchHandlers] = useStillUnderFinger({ hosts, devices });
  const [opened, toggle] = useToggled();
  useFocusEffect(addReached);
  const { found, silent, closed } = surveyRowsOf(survey, saved);

  const searches = new Map(survey.hosts.map((each) => [each.host, each]));
  const lastOf = new Map(found.map((entry) => [hostOf(entry), entry]));
  const foundLines = found.flatMap((entry): Line[] => {
    const search = lastOf.get(hostOf(entry)) === entry ? searches.get(hostOf(entry)) : undefined;
    const isOpen = opened.has(entry.key);
    const inner = entry.kind === 'gateway' && isOpen ? entry.devices : [];
    return [
      { ...entry, search, isOpen },
      ...inner.map((device): Line => ({ kind: 'device', key: device.id, device, isInner: true })),
    ];
  });

  const isOpen = opened.has('closed');
  const fold: Line = { kind: 'closed', key: 'closed', count: closed.length, isOpen };
  const isFolded = closed.length > MOST_CLOSED_LISTED;
  const closedLines = [
    ...(isFolded ? [fold] : []),
    ...(isOpen || !isFolded ? closed.map(lineOf) : []),
  ];
  const items = [
    ...section('found', foundLines),
    ...section('silent', [...silent.map(lineOf), ...closedLines]),
  ];
  return { items, toggle, touchHandlers };
}
