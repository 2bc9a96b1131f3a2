import type { Health } from '@/overview/health';
import type { State } from '@/points/roles';
import type { Tone } from '@/theme';
import type { IconName } from '../Icon';

export const HEALTH_TONES: Record<Health, Tone> = {
  good: 'success',
  idle: 'muted',
  reduced: 'warning',
  bad: 'error',
};

export const STATE_ICONS: Record<State, IconName> = {
  producing: 'wb-sunny',
  limited: 'speed',
  starting: 'hourglass-top',
  stopping: 'hourglass-bottom',
  standby: 'pause-circle-outline',
  asleep: 'bedtime',
  off: 'power-settings-new',
  fault: 'error',
  charging: 'battery-charging-full',
  discharging: 'battery-4-bar',
  full: 'battery-full',
  empty: 'battery-alert',
  holding: 'battery-std',
};
