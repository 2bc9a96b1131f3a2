import { overlaps, sizeOf, type Slot, type Span } from './slot';

export interface Obstacles {
  /** The most registers that the device gives in one request. */
  maxCount: number;
  /** A point up to this long is tried whole, since `maxCount` may be below the true limit. */
  maxPointSize: number;
  /** Registers that make any read which touches them fail. */
  holes: readonly Span[];
  /** Addresses that no request may run into from below, such as the start of a refused gap. */
  cuts: readonly number[];
}

export function touchesHole(span: Span, holes: readonly Span[]): boolean {
  return holes.some((hole) => overlaps(hole, span));
}

/** Where a request from `start` has to end at the latest. */
function reachFrom(start: number, { maxCount, holes, cuts }: Obstacles): number {
  let reach = start + maxCount;
  for (const hole of holes) if (hole.end > start) reach = Math.min(reach, hole.start);
  for (const cut of cuts) if (cut > start) reach = Math.min(reach, cut);
  return reach;
}

const fits = (span: Span, obstacles: Obstacles): boolean =>
  span.end <= reachFrom(span.start, obstacles);

/** A point is cut only when it is longer than any request. */
function pieces({ start, end }: Span, maxCount: number): Span[] {
  return Array.from({ length: Math.ceil((end - start) / maxCount) }, (_, index) => ({
    start: start + index * maxCount,
    end: Math.min(end, start + (index + 1) * maxCount),
  }));
}

/** The fewest requests such that each span lies whole in one of them. They may overlap. */
function cover(spans: Span[], obstacles: Obstacles): Span[] {
  const open: (Span | null)[] = spans.sort((a, b) => a.start - b.start);
  const requests: Span[] = [];
  open.forEach((first, firstIndex) => {
    if (!first) return;
    const request = { start: first.start, end: first.end };
    const reach = reachFrom(first.start, obstacles);
    for (let index = firstIndex; index < open.length; index++) {
      const span = open[index];
      if (span && span.start >= reach) break;
      if (!span || span.end > reach) continue;
      request.end = Math.max(request.end, span.end);
      open[index] = null;
    }
    requests.push(request);
  });
  return requests;
}

/**
 * The requests that read `slots`, in order. A value shares a request with its scale factor where
 * both fit. Any other scale factor is read both before and after its values.
 */
export function planReads(slots: readonly Slot[], obstacles: Obstacles): Span[] {
  const { maxCount, maxPointSize, holes } = obstacles;
  const spans: Span[] = [];
  const farFactors = new Set<number>();
  let factorComesLater = false;
  for (const slot of slots) {
    const { start, end, sfAddress } = slot;
    if (touchesHole(slot, holes)) continue;
    if (sfAddress !== null && !touchesHole({ start: sfAddress, end: sfAddress + 1 }, holes)) {
      const pair = { start: Math.min(start, sfAddress), end: Math.max(end, sfAddress + 1) };
      if (fits(pair, obstacles)) {
        spans.push(pair);
        continue;
      }
      farFactors.add(sfAddress);
      factorComesLater ||= sfAddress > start;
    }
    if (sizeOf(slot) <= maxPointSize) spans.push(slot);
    else spans.push(...pieces(slot, maxCount));
  }
  const factorReads = cover(
    [...farFactors].map((start) => ({ start, end: start + 1 })),
    obstacles
  );
  return [...(factorComesLater ? factorReads : []), ...cover(spans, obstacles), ...factorReads];
}
