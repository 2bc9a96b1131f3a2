import { create } from 'zustand';

/** Counts changes to the write log, which is too long to be held in memory. */
export const useWriteLogRevision = create<number>(() => 0);

export function noteWriteLogChange(): void {
  useWriteLogRevision.setState((revision) => revision + 1);
}
