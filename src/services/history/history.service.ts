import { Vibration } from 'react-native';
import { isAlarming } from '@/overview/history/events';
import type { Reading } from '@/overview/history/reading';
import { sampleStepMs } from '@/overview/history/recording';
import { noteHistoryChange } from '@/stores/history.store';
import type { Device } from '@/types/device.types';
import { JobQueue } from '@/utils/queue';
import { perSite } from '../site/runtime';
import { DeviceRecorder } from './device-recorder';
import { putHistory } from './history-storage';

/** An event is stored at once. If the app is killed, this much of a calm recording is lost. */
const STORE_STEP_MS = 15000;

const storing = new JobQueue();

/** What the open site's devices have been seen to do, on its way into storage. */
class SiteHistory {
  readonly recorders = new Map<string, DeviceRecorder>();
  private readonly watched = new Set<DeviceRecorder>();
  private readonly unstored = new Set<DeviceRecorder>();
  private storedAt = 0;

  note({ id, identity }: Pick<Device, 'id' | 'identity'>, reading: Reading): void {
    const recorder = this.recorders.get(id) ?? new DeviceRecorder(id);
    this.recorders.set(id, recorder);
    this.watched.add(recorder);
    this.unstored.add(recorder);
    const { begun, ended } = recorder.note(
      reading,
      identity.firmware,
      sampleStepMs(this.watched.size)
    );
    if (begun.some(({ condition }) => isAlarming(condition))) Vibration.vibrate();
    const isDue = Math.abs(reading.at - this.storedAt) >= STORE_STEP_MS;
    if (isDue || begun.length + ended.length > 0) void this.store();
  }

  retract({ id, identity }: Pick<Device, 'id' | 'identity'>, vouched: Reading): void {
    const recorder = this.recorders.get(id);
    if (!recorder) return;
    recorder.retract(vouched, identity.firmware);
    this.unstored.add(recorder);
    void this.store();
  }

  endLooking(id: string): void {
    const recorder = this.recorders.get(id);
    if (!recorder || !this.watched.delete(recorder)) return;
    recorder.endLooking();
    this.unstored.add(recorder);
    if (this.watched.size === 0) void this.store();
  }

  /** Never rejects: a full disk must not spoil a reading. The screens say that it failed. */
  store(): Promise<void> {
    this.storedAt = Date.now();
    return storing.run(async () => {
      const taken = [...this.unstored].map((recorder) => recorder.takeRows());
      this.unstored.clear();
      if (taken.length === 0) return;
      try {
        for (const table of ['events', 'visits', 'recordings'] as const) {
          await putHistory(
            table,
            taken.flatMap((rows) => rows[table])
          );
        }
        noteHistoryChange();
      } catch {
        noteHistoryChange({ hasLoss: true });
      }
    });
  }
}

export const siteHistory = perSite(({ signal }) => {
  const history = new SiteHistory();
  signal.addEventListener('abort', () => void history.store());
  return history;
});

/** For each finished read of a device's overview that says something of the device. */
export function noteReading(device: Pick<Device, 'id' | 'identity'>, reading: Reading): void {
  siteHistory().note(device, reading);
}

/** Takes back the figures after `vouched`, which may be those of a device that took this one's place. */
export function retractReadings(device: Pick<Device, 'id' | 'identity'>, vouched: Reading): void {
  siteHistory().retract(device, vouched);
}

/** What follows, until the device's next reading, is a gap. */
export function noteLookingEnded(deviceId: string): void {
  siteHistory().endLooking(deviceId);
}
