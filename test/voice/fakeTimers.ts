export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
}

/** Runs every pending promise callback without advancing the fake clock. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
