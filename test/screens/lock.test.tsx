import { act, screen } from '@testing-library/react-native';

import { LOCK_STORAGE_KEY } from '@/stores/lockStore';
import { createFakePlatform } from '@test/fakes/platform';
import { pressControl, renderApp } from '@test/renderApp';

async function launchWithLock(authenticationResult: string) {
  const platform = createFakePlatform();
  await platform.keyValueStorage.setItem(LOCK_STORAGE_KEY, 'true');
  platform.deviceLock.authenticateOwner.mockResolvedValueOnce(authenticationResult);
  await renderApp({ platform });
  return platform;
}

it('mounts no content before the first unlock', async () => {
  await launchWithLock('rejected');

  await screen.findByText('Still locked.');

  expect(screen.queryByText('Your purpose', { includeHiddenElements: true })).toBeNull();
});

it('unlocks on a second attempt', async () => {
  await launchWithLock('rejected');

  await pressControl('Unlock');

  expect(await screen.findByText('Your purpose')).toBeVisible();
});

it('does not prompt again when the dismissed prompt reactivates the app', async () => {
  const { deviceLock, lifecycle } = await launchWithLock('rejected');
  await screen.findByText('Still locked.');

  await act(async () => lifecycle.emit('inactive'));
  await act(async () => lifecycle.emit('active'));

  expect(deviceLock.authenticateOwner).toHaveBeenCalledTimes(1);
});

it.each(['inactive', 'background'] as const)(
  'hides content while the app is %s',
  async (appState) => {
    const { lifecycle } = await launchWithLock('authenticated');
    const content = await screen.findByText('Your purpose');

    await act(async () => lifecycle.emit(appState));

    expect(content).not.toBeVisible();
  },
);

it('opens with an explanation when the device passcode was removed', async () => {
  await launchWithLock('noPasscode');

  expect(await screen.findByText(/App lock is paused/)).toBeOnTheScreen();
  expect(await screen.findByText('Your purpose')).toBeVisible();
});

it('protects the app switcher preview once it is turned on', async () => {
  const { platform } = await renderApp();
  await pressControl('Settings');

  await pressControl('App lock', 'switch');

  expect(platform.deviceLock.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
});

it('explains that turning it on needs a device passcode', async () => {
  const { platform } = await renderApp();
  platform.deviceLock.authenticateOwner.mockResolvedValue('noPasscode');
  await pressControl('Settings');

  await pressControl('App lock', 'switch');

  expect(await screen.findByText(/set a passcode/)).toBeOnTheScreen();
});
