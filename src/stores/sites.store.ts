import { create } from 'zustand';

export interface Site {
  id: string;
  /** The first site has none until the user names it. */
  name: string | null;
}

interface Sites {
  /** Oldest first, and never empty once storage is open. */
  sites: Site[];
  current: Site;
  show(sites: Site[], current: Site): void;
}

export const useSites = create<Sites>((set) => ({
  sites: [],
  current: { id: '', name: null },
  show: (sites, current) => set({ sites, current }),
}));

export function currentSite(): Site {
  return useSites.getState().current;
}

export function findSite(id: string): Site | undefined {
  return useSites.getState().sites.find((site) => site.id === id);
}
