import { create } from 'zustand';
import type { Subnet } from '@/discovery/subnet';

export interface Environment {
  online: boolean;
  wifi: Subnet | null;
  /** False until the phone has first said what network it is on. */
  isNetworkKnown: boolean;
  isForeground: boolean;
  /** Whether the system covers the app, as its permission prompt does. */
  isCovered: boolean;
  isDenied: boolean;
  /** Counts network changes and spells in the background: after either, any device may be another. */
  epoch: number;
}

export const useEnvironment = create<Environment>(() => ({
  online: true,
  wifi: null,
  isNetworkKnown: false,
  isForeground: true,
  isCovered: false,
  isDenied: false,
  epoch: 0,
}));

export const canReachOut = ({ online, isForeground }: Environment): boolean =>
  online && isForeground;

/** The phone's first word on its network is no change of network. */
export function setFirstNetwork(network: Pick<Environment, 'online' | 'wifi'>): void {
  useEnvironment.setState({ ...network, isNetworkKnown: true });
}

/** A denial ends with its epoch, since the user may have been to the system's settings. */
export function beginEpoch(change: Partial<Environment>): void {
  useEnvironment.setState(({ epoch }) => ({ ...change, epoch: epoch + 1, isDenied: false }));
}

export function setVisibility(visibility: Pick<Environment, 'isForeground' | 'isCovered'>): void {
  useEnvironment.setState(visibility);
}

export function setDenied(isDenied: boolean): void {
  if (useEnvironment.getState().isDenied !== isDenied) useEnvironment.setState({ isDenied });
}
