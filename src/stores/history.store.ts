import { create } from 'zustand';

interface HistoryState {
  /** Rises whenever events, recordings or visits have been stored. */
  revision: number;
  /** Some could not be stored since the app started. */
  hasLoss: boolean;
}

export const useHistory = create<HistoryState>(() => ({ revision: 0, hasLoss: false }));

export function noteHistoryChange(change?: Pick<HistoryState, 'hasLoss'>): void {
  useHistory.setState(({ revision }) => ({ revision: revision + 1, ...change }));
}
