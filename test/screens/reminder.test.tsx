import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';

const EDITOR_BUTTON = { name: 'Save', includeHiddenElements: true };

async function turnOnReminder() {
  await pressControl('Settings');
  await pressControl('Daily reminder, Off');
  await pressControl('Remind me to write', 'switch');
}

it('requests permission when it is turned on', async () => {
  const { platform } = await renderApp();

  await turnOnReminder();

  expect(platform.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('is scheduled at the chosen time', async () => {
  const { platform } = await renderApp();
  platform.dateTimePicker.openDialog.mockResolvedValue(new Date(2027, 0, 9, 7, 30));
  await turnOnReminder();

  await pressControl('Time, 9:00 PM');

  await screen.findByRole('button', { name: 'Time, 7:30 AM' });
  expect(platform.notifications.getScheduledReminder()).toMatchObject({ hour: 7, minute: 30 });
});

it('offers the system settings when permission is denied', async () => {
  const { platform } = await renderApp();
  platform.notifications.hasPermission.mockResolvedValue(false);
  await turnOnReminder();

  await pressControl('Open settings');

  expect(platform.openAppSettings).toHaveBeenCalled();
});

it('opens the editor when it is tapped', async () => {
  const { platform } = await renderApp();
  await screen.findByText('Your purpose');

  await act(async () => platform.notifications.tapReminder());

  expect(await screen.findByRole('button', EDITOR_BUTTON)).toBeVisible();
});

it('waits for the unlock before it opens the editor', async () => {
  const { platform } = await renderApp();
  await pressControl('Settings');
  await pressControl('App lock', 'switch');
  await act(async () => platform.lifecycle.emit('background'));

  await act(async () => platform.notifications.tapReminder());
  expect(screen.queryByRole('button', EDITOR_BUTTON)).toBeNull();
  await act(async () => platform.lifecycle.emit('active'));

  expect(await screen.findByRole('button', EDITOR_BUTTON)).toBeVisible();
});
