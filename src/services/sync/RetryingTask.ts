const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Runs `operation` on request, never concurrently, and retries a failure with backoff. */
export class RetryingTask {
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isEnabled = false;
  private isRunning = false;
  /** The delay of a run that was requested during the current one. */
  private requestedDelayMs?: number;

  /** With `intervalMs`, the operation also repeats that long after each success. */
  constructor(
    private readonly operation: () => Promise<void>,
    private readonly intervalMs?: number,
  ) {}

  /** A disabled task finishes its current run and starts no other. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    if (!isEnabled) clearTimeout(this.timer);
  }

  /** Replaces the scheduled run, so repeated calls debounce. */
  scheduleRun(delayMs: number): void {
    if (!this.isEnabled) return;
    if (this.isRunning) {
      this.requestedDelayMs = delayMs;
      return;
    }
    clearTimeout(this.timer);
    // Android suspends timers in the background, so an immediate run uses none.
    if (delayMs === 0) void this.runOperation();
    else this.timer = setTimeout(() => void this.runOperation(), delayMs);
  }

  private async runOperation(): Promise<void> {
    this.isRunning = true;
    let nextDelayMs = this.intervalMs;
    try {
      await this.operation();
      this.failureCount = 0;
    } catch {
      nextDelayMs = getRetryDelayMs(this.failureCount++);
    }
    this.isRunning = false;

    nextDelayMs = this.requestedDelayMs ?? nextDelayMs;
    this.requestedDelayMs = undefined;
    if (nextDelayMs !== undefined) this.scheduleRun(nextDelayMs);
  }
}

/** The random factor spreads the retries of many devices after an outage. */
function getRetryDelayMs(previousFailureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 4);
}
