import { router } from 'expo-router';
import { markerAt } from '@/discovery/units/landmarks';
import { USUAL_BASE } from '@/discovery/identify/probe';
import { ALL_UNITS } from '@/discovery/units/unit-list';
import type { Target } from '@/modbus/target';
import { landmarkOf } from '@/services/device/landmark';
import { startSweep } from '@/services/scan/sweep.service';
import type { Device } from '@/types/device.types';
import { reportError } from '../useTask';

/** Starts to look for every unit behind `target`, the others of a `saved` device's kind included. */
export function openSweep(target: Target, saved?: Device): void {
  startSweep(target, {
    units: ALL_UNITS,
    landmark: markerAt(saved?.listing.base ?? USUAL_BASE),
    ownLandmark: saved && landmarkOf(saved),
  }).catch(reportError);
  router.navigate('/units');
}
