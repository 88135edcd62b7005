import { screen, waitFor } from '@testing-library/react-native';

import { findRecord } from '@/database/records';
import { colorsByScheme } from '@/theme';
import { createFakePlatform } from '@test/fakes/platform';
import { pressControl, renderApp } from '@test/renderApp';

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

describe('preferences', () => {
  it('applies the dark appearance', async () => {
    await renderSettings();
    await pressControl(/^Appearance/);
    await pressControl('Dark', 'radio');
    await waitFor(() =>
      expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
        color: colorsByScheme.dark.text,
      }),
    );
  });

  it('keeps the language after a restart', async () => {
    const { restartApp } = await renderSettings();
    await pressControl(/^Language/);
    await pressControl('Español', 'radio');
    await screen.findByRole('heading', { name: 'Ajustes' });
    restartApp();
    expect(await screen.findByText('Tu propósito')).toBeOnTheScreen();
  });

  it('plays no haptic once haptics are off', async () => {
    const { platform } = await renderSettings({ records: { purpose: [] } });
    await pressControl('Haptics', 'switch');
    await pressControl('Back');
    await pressControl('Music', 'checkbox');
    expect(platform.playHaptic).not.toHaveBeenCalled();
  });
});

describe('AI consent', () => {
  it('can be withdrawn', async () => {
    const { database } = await renderSettings();
    await screen.findByRole('switch', { name: 'AI coach', checked: true });
    await pressControl('AI coach', 'switch');
    await screen.findByRole('switch', { name: 'AI coach', checked: false });
    expect(await findRecord(database, 'aiConsent', 'current')).toMatchObject({ granted: false });
  });

  it('is requested again for another provider', async () => {
    const aiConsent = [{ id: 'current', granted: true, providerName: 'Former Provider' }];
    const { platform } = await renderApp({ records: { aiConsent } });
    await pressControl('Chat', 'tab');
    await pressControl('Turn on');
    await waitFor(() =>
      expect(platform.requestConfirmation).toHaveBeenCalledWith(
        expect.objectContaining({ message: expect.stringContaining('Test Provider') }),
      ),
    );
  });
});

describe('helplines', () => {
  it('calls the helpline of the device region while offline', async () => {
    const platform = createFakePlatform();
    platform.connectivity.setOnline(false);
    await renderSettings({ platform });
    await pressControl('Crisis helplines');
    await pressControl('Call 988');
    expect(platform.openUrl).toHaveBeenCalledWith('tel:988');
  });

  it('calls the helpline of a chosen country', async () => {
    const { platform } = await renderSettings();
    await pressControl('Crisis helplines');
    await pressControl(/Change country/);
    await pressControl('Mexico', 'radio');
    await pressControl('Call 800 911 2000');
    expect(platform.openUrl).toHaveBeenCalledWith('tel:8009112000');
  });

  it('gives the number on a device that cannot call', async () => {
    const { platform } = await renderSettings();
    platform.openUrl.mockRejectedValue(new Error('Unsupported URL'));
    await pressControl('Crisis helplines');
    await pressControl('Call 988');
    expect(await screen.findByText(/On a phone, use 988/)).toBeOnTheScreen();
  });
});

describe('start-up', () => {
  it('recovers through Retry after the database failed to open', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { platform, restartApp } = await renderApp();
    await screen.findByText('Your purpose');
    jest.spyOn(platform, 'openSqliteConnection').mockRejectedValueOnce(new Error('I/O error'));
    restartApp();
    await pressControl('Retry');
    expect(await screen.findByText('Your purpose')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
