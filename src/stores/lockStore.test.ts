import { createFakePlatform } from '@test/fakes/platform';

import { createLockStore, MAX_SUSPENSION_MS } from './lockStore';

async function createUnlockedStore({ isEnabled = true } = {}) {
  const platform = createFakePlatform();
  const { getState } = await createLockStore(platform);
  if (isEnabled) await getState().setLockEnabled(true, 'prompt');
  return { getState, platform, ...platform };
}

afterEach(() => jest.useRealTimers());

describe('the setting', () => {
  it('locks the next launch', async () => {
    const { platform } = await createUnlockedStore();

    expect((await createLockStore(platform)).getState().isLocked).toBe(true);
  });

  it.each([
    { isEnabled: false, result: 'rejected', expected: false },
    { isEnabled: false, result: 'noPasscode', expected: false },
    { isEnabled: true, result: 'rejected', expected: true },
    { isEnabled: true, result: 'noPasscode', expected: false },
    { isEnabled: true, result: 'authenticated', expected: false },
  ])(
    'toggled from $isEnabled with result $result is $expected',
    async ({ isEnabled, result, expected }) => {
      const { getState, deviceLock } = await createUnlockedStore({ isEnabled });
      deviceLock.authenticateOwner.mockResolvedValue(result);

      await getState().setLockEnabled(!isEnabled, 'prompt');

      expect(getState().isEnabled).toBe(expected);
    },
  );
});

describe('leaving the app', () => {
  it('changes nothing while the lock is off', async () => {
    const { getState, lifecycle } = await createUnlockedStore({ isEnabled: false });

    lifecycle.emit('inactive');
    lifecycle.emit('background');

    expect(getState()).toMatchObject({ isLocked: false, isObscured: false });
  });

  it('obscures without locking while a system dialog makes it inactive', async () => {
    const { getState, lifecycle } = await createUnlockedStore();

    lifecycle.emit('inactive');

    expect(getState()).toMatchObject({ isLocked: false, isObscured: true });
  });

  it('discards an authentication that completes in the background', async () => {
    const { getState, lifecycle } = await createUnlockedStore();
    const authentication = getState().unlockApp('prompt');

    lifecycle.emit('background');
    await authentication;

    expect(getState().isLocked).toBe(true);
  });

  it.each([
    { durationMs: MAX_SUSPENSION_MS, isLocked: false },
    { durationMs: MAX_SUSPENSION_MS + 1, isLocked: true },
  ])(
    'for $durationMs ms in a picker sets isLocked to $isLocked',
    async ({ durationMs, isLocked }) => {
      const { getState, lifecycle, deviceLock } = await createUnlockedStore();
      jest.useFakeTimers();
      deviceLock.isSuspended.mockReturnValue(true);

      lifecycle.emit('background');
      jest.advanceTimersByTime(durationMs);
      lifecycle.emit('active');

      expect(getState().isLocked).toBe(isLocked);
    },
  );
});
