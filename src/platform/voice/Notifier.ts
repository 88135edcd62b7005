/** Lets one asynchronous loop wait for the next event from its listeners. */
export class Notifier {
  private resolveWait: ((isNotified: boolean) => void) | null = null;

  constructor(private readonly signal: AbortSignal) {
    signal.addEventListener('abort', () => this.resolveWait?.(false));
  }

  readonly notifyWaiter = (): void => this.resolveWait?.(true);

  /** Resolves to false if `timeoutMs` elapses or the signal aborts before a notification. */
  async waitForNotification(timeoutMs: number): Promise<boolean> {
    if (this.signal.aborted) return false;
    const timer = setTimeout(() => this.resolveWait?.(false), timeoutMs);
    const isNotified = await new Promise<boolean>((resolve) => {
      this.resolveWait = resolve;
    });
    clearTimeout(timer);
    return isNotified;
  }
}
