import { router } from 'expo-router';
import { ALL_UNITS } from '@/discovery/unit-list';
import type { Target } from '@/modbus/target';
import { startSweep } from '@/services/sweep/sweep.service';
import { reportError } from '../useTask';

/** Starts to look for every unit behind `target`. `base` is the SunSpec base of a device there. */
export function openSweep(target: Target, base?: number | null): void {
  startSweep(target, { units: ALL_UNITS, base: base ?? undefined }).catch(reportError);
  router.navigate('/units');
}
