/** Says when something that keeps failing is worth another try. */
export class Backoff {
  /** In a row. */
  failures = 0;
  private failedAt = 0;

  /** The wait after the first failure, after the second, and so on. The last one holds from then on. */
  constructor(private readonly delaysMs: readonly number[]) {}

  get isDue(): boolean {
    const delayMs = this.delaysMs[Math.min(this.failures, this.delaysMs.length) - 1] ?? 0;
    // A phone's clock can be set back.
    return Math.abs(Date.now() - this.failedAt) >= delayMs;
  }

  fail(): void {
    this.failures++;
    this.failedAt = Date.now();
  }

  reset(): void {
    this.failures = 0;
  }
}
