import { siteStore } from '@/services/site/runtime';

interface Reach {
  /** Several hosts fell silent together, and none has answered since. No device is to blame. */
  isCutOff: boolean;
  /** What was read before this is old. */
  cutOffAt: number;
}

export const useReach = siteStore<Reach>(() => ({ isCutOff: false, cutOffAt: 0 }));

export const isCutOff = (): boolean => useReach.current().getState().isCutOff;

export function endCutOff(): void {
  if (isCutOff()) useReach.current().setState({ isCutOff: false });
}
