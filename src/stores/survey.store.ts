import type { ScanSettings } from '@/discovery/scan/range';
import type { ScanProgress } from '@/discovery/scan/scan';
import { siteStore } from '@/services/site/runtime';
import type { SurveyedDevice, SurveyedHost } from '@/survey/report';

/** What stopped a survey, where the user did not. */
export type Interruption = 'background' | 'network' | 'no-route' | 'denied';

export interface SurveyState {
  state: 'idle' | 'running' | 'cancelled' | 'done';
  interruption: Interruption | null;
  /** Every address was asked, and no host so much as refused. */
  isUnanswered: boolean;
  settings: ScanSettings | null;
  /** The range folds away at Start, and the user has opened it again. */
  isRangeOpen: boolean;
  startedAt: number;
  addresses: ScanProgress;
  hosts: readonly SurveyedHost[];
  /** What the survey and any search of units have found, by host, port and unit. */
  devices: readonly SurveyedDevice[];
}

export const useSurvey = siteStore<SurveyState>(() => ({
  state: 'idle',
  interruption: null,
  isUnanswered: false,
  settings: null,
  isRangeOpen: false,
  startedAt: 0,
  addresses: { total: 0, reached: 0, probed: 0, repeat: null },
  hosts: [],
  devices: [],
}));

export const isSurveying = ({ state }: SurveyState): boolean => state === 'running';
