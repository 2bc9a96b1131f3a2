const KEPT = 9;

export function median(values: readonly number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

/** How long one endpoint has lately taken to answer. */
export class ReplyTimes {
  latestMs = 0;
  private recent: number[] = [];

  get typicalMs(): number {
    return median(this.recent) ?? this.latestMs;
  }

  /** A reply that may be another client's says nothing of what is typical. */
  note(ms: number, isSurelyOwn: boolean): void {
    this.latestMs = ms;
    if (isSurelyOwn) this.recent = [...this.recent, ms].slice(-KEPT);
  }
}
