import { useEnvironment } from '@/stores/environment.store';
import { ReadLimit } from '@/points/read-limit';

/** What this run of the app has learnt of a saved device. */
export interface Presence {
  limit: ReadLimit;
  /** The epoch in which its serial number was last seen. */
  confirmedIn: number | null;
  /** Whether another device has answered in its place since then. */
  isDisplaced: boolean;
  listedAt: number;
}

const presences = new Map<string, Presence>();

export const currentEpoch = (): number => useEnvironment.getState().epoch;

export function presenceOf(deviceId: string): Presence {
  const presence = presences.get(deviceId) ?? {
    limit: new ReadLimit(),
    confirmedIn: null,
    isDisplaced: false,
    listedAt: -Infinity,
  };
  presences.set(deviceId, presence);
  return presence;
}

export function noteDisplaced(deviceId: string): void {
  Object.assign(presenceOf(deviceId), { confirmedIn: null, isDisplaced: true });
}

/** Whatever answers next at an address that fell silent may be another device. */
export function noteSilence(deviceId: string): void {
  presenceOf(deviceId).confirmedIn = null;
}
