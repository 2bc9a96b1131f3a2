import { create, createStore, useStore, type StoreApi } from 'zustand';

/**
 * Owns all that belongs to the open site. Two sites can use the same addresses, so nothing that was
 * learnt or started at one may be there at the next.
 */
export class SiteRuntime {
  private readonly controller = new AbortController();
  private readonly parts = new Map<unknown, unknown>();
  /** Fires when the site is left. Every job on its network descends from it. */
  readonly signal = this.controller.signal;

  /** What `make` gave the first time that it was asked for at this site. */
  part<Part>(make: (site: SiteRuntime) => Part): Part {
    if (!this.parts.has(make)) this.parts.set(make, make(this));
    return this.parts.get(make) as Part;
  }

  dispose(): void {
    this.controller.abort();
  }
}

const useSiteRuntime = create<SiteRuntime>(() => new SiteRuntime());

export const siteRuntime = (): SiteRuntime => useSiteRuntime.getState();

/** Stops the open site's jobs, and drops its state. */
export function leaveSite(): void {
  siteRuntime().dispose();
  useSiteRuntime.setState(new SiteRuntime(), true);
}

/** Stands in the place of a module variable: each site has its own, made on first use. */
export function perSite<Part>(make: (site: SiteRuntime) => Part): () => Part {
  return () => siteRuntime().part(make);
}

export interface SiteStore<State> {
  <Slice>(select: (state: State) => Slice): Slice;
  /** The open site's store. A job takes it as it starts, so that its late news reaches no other site. */
  current(): StoreApi<State>;
}

/** A store that each site starts afresh, with its hook. */
export function siteStore<State>(initial: () => State): SiteStore<State> {
  const make = (): StoreApi<State> => createStore(initial);
  function useSlice<Slice>(select: (state: State) => Slice): Slice {
    return useStore(useSiteRuntime().part(make), select);
  }
  return Object.assign(useSlice, { current: perSite(make) });
}
