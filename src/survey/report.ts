import type { FailedAttempt } from '@/discovery/checks/causes';
import type { FoundDevice } from '@/discovery/checks/checks';
import type { ScanProgress } from '@/discovery/scan/scan';
import type { Target } from '@/modbus/target';
import type { Overview } from '@/overview/reader';

export const keyOf = ({ host, port, unitId }: Target): string => `${host}:${port}/${unitId}`;

/** `target` has the settings that reached the device. `finding` gains its name and its models. */
export interface SurveyedDevice extends FoundDevice {
  key: string;
  /** Of its first reply, where that was timed. */
  latencyMs: number | null;
  /** When it last answered. */
  seenAt: number;
  /** `unread`: the survey was stopped first, or the device no longer answered. */
  state: 'reading' | 'read' | 'unread';
  /** Null until it is read. A device that gives no figures has one without parts. */
  overview: Overview | null;
  /** It has no name, and its reply may yet prove to be the host's way to say "no such unit". */
  mayBeEcho?: boolean;
}

/** A host that opened or refused a connection. */
export interface SurveyedHost {
  host: string;
  /**
   * `looking`: it has given no Modbus yet, and other ports and settings are being tried.
   * `searching`: its units are being asked.
   * `unfinished`: its time ran out, it stopped answering or the survey was stopped.
   */
  state: 'looking' | 'searching' | 'unfinished' | 'done';
  /** Whether a device has answered, or a gateway on behalf of an absent one. */
  speaksModbus: boolean;
  /** The attempt that came nearest, where there is no device; else what cut its search short. */
  failure: FailedAttempt | null;
  /** It stopped answering before it was finished. */
  wasCutShort: boolean;
  /** The units that have not been asked, ascending. Empty unless it speaks Modbus. */
  unitsLeft: readonly number[];
}

export const isBusy = ({ state }: SurveyedHost): boolean =>
  state === 'looking' || state === 'searching';

/** A host or a device that has not changed stays the same object from one report to the next. */
export interface SurveyReport {
  addresses: ScanProgress;
  /** In address order. */
  hosts: readonly SurveyedHost[];
  /** By address, port and unit. */
  devices: readonly SurveyedDevice[];
}
