import { create } from 'zustand';
import type { Overview } from '@/overview/reader';

const NOTHING_READ: Overview = { parts: [], reads: {}, failures: [], readAt: null };

/** What was last read of each device since the app started. */
const useOverviews = create<Record<string, Overview>>(() => ({}));

export function showOverview(id: string, overview: Overview): void {
  useOverviews.setState({ [id]: overview });
}

export function forgetOverview(id: string): void {
  showOverview(id, NOTHING_READ);
}

export function useOverview<Slice>(id: string, select: (overview: Overview) => Slice): Slice {
  return useOverviews((all) => select(all[id] ?? NOTHING_READ));
}
