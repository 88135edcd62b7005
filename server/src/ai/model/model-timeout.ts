import { ApiError } from '../../errors/api-error.js';

/**
 * Aborts a model call after `timeoutMs`, or when `parentSignal` aborts. The SDK's own timeout
 * stops counting at the response headers.
 */
export class ModelTimeout {
  readonly signal: AbortSignal;
  private readonly controller = new AbortController();
  private readonly timer: NodeJS.Timeout;

  constructor(
    private readonly timeoutMs: number,
    parentSignal: AbortSignal,
  ) {
    this.signal = AbortSignal.any([parentSignal, this.controller.signal]);
    this.timer = setTimeout(() => this.controller.abort(), timeoutMs);
    // An aborted stream may never be read again, and then its `finally` block does not run.
    this.signal.addEventListener('abort', () => this.clear(), { once: true });
  }

  restart(): void {
    this.timer.refresh();
  }

  clear(): void {
    clearTimeout(this.timer);
  }

  /** Maps a failure of the model call to the error that the client receives. */
  convertError(error: unknown): ApiError {
    if (this.controller.signal.aborted) {
      return new ApiError('ai_timeout', `The model did not respond within ${this.timeoutMs} ms.`);
    }
    if (this.signal.aborted) {
      // A client error, like HTTP 499, so that a disconnect is not logged as a model failure.
      return new ApiError('invalid_request', 'The caller cancelled the model request.');
    }
    return error instanceof ApiError
      ? error
      : new ApiError('ai_unavailable', 'The model request failed.', { cause: error });
  }
}
