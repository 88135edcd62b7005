import { screen } from '@testing-library/react-native';

import { findCurrentPurpose } from '@/database/repositories/purposeRepository';
import { DEFAULT_SETTINGS } from '@/domain/profile';
import { createErrorResponse } from '@test/fakes/network';
import { createFakePlatform, TEST_SESSION } from '@test/fakes/platform';
import { createMemoryStorage } from '@test/fakes/storage';
import { fillField, pressControl, renderApp } from '@test/renderApp';

async function signOut() {
  await pressControl('Settings');
  await pressControl('Sign out');
  await screen.findByRole('button', { name: 'Sign in with Apple' });
}

describe('sign-in', () => {
  it('opens onboarding for an account without a purpose', async () => {
    await renderApp({ isSignedIn: false });
    await pressControl('Sign in with Apple');
    expect(await screen.findByText('Step 1 of 4')).toBeVisible();
  });

  it('passes the server nonce to the identity provider', async () => {
    const { platform } = await renderApp({ isSignedIn: false });
    await pressControl('Sign in with Apple');
    await screen.findByText('Step 1 of 4');
    expect(platform.signIn.requestCredential).toHaveBeenCalledWith('nonce');
  });

  it('shows a toast when it is cancelled', async () => {
    const { platform } = await renderApp({ isSignedIn: false });
    platform.signIn.requestCredential.mockResolvedValue(null);
    await pressControl('Sign in with Apple');
    expect(await screen.findByText('Sign-in was cancelled.')).toBeOnTheScreen();
  });

  it('explains a refused identity token', async () => {
    const { platform } = await renderApp({ isSignedIn: false });
    platform.network.handlers['POST /auth/session'] = () =>
      createErrorResponse(401, 'invalid_identity_token');
    await pressControl('Sign in with Apple');
    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t verify your account/);
  });

  it('explains an unreachable server', async () => {
    const { platform } = await renderApp({ isSignedIn: false });
    delete platform.network.handlers['POST /auth/nonce'];
    await pressControl('Sign in with Apple');
    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach its server/);
  });
});

describe('session', () => {
  async function renderWithExpiredSession() {
    const platform = createFakePlatform();
    platform.network.handlers['GET /ai/config'] = () => createErrorResponse(401, 'unauthorized');
    const app = await renderApp({ platform });
    await pressControl('Settings');
    return app;
  }

  it('returns to Welcome after a 401', async () => {
    await renderWithExpiredSession();
    expect(await screen.findByText('Your session has ended.')).toBeVisible();
  });

  it('keeps local data after a 401', async () => {
    const { database } = await renderWithExpiredSession();
    await screen.findByText('Your session has ended.');
    expect(await findCurrentPurpose(database)).not.toBeNull();
  });

  it('ignores a keychain session that outlived a reinstall', async () => {
    const { platform, restartApp } = await renderApp();
    await screen.findByText('Your purpose');
    platform.keyValueStorage = createMemoryStorage();
    restartApp();
    expect(await screen.findByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
  });

  it('is revoked on the server at sign-out', async () => {
    const { platform } = await renderApp();
    await signOut();
    expect(platform.network.getRequestBodies('DELETE /auth/session')).toHaveLength(1);
  });

  it('gives another account the default settings', async () => {
    const { platform } = await renderApp({
      records: { profile: [{ ...DEFAULT_SETTINGS, id: 'current', appearance: 'dark' }] },
    });
    await signOut();
    platform.network.handlers['POST /auth/session'] = () => ({ ...TEST_SESSION, userId: 'user-b' });
    await pressControl('Sign in with Apple');
    await pressControl('Settings');
    expect(await screen.findByRole('button', { name: 'Appearance, System' })).toBeOnTheScreen();
  });

  it('shows another account none of the previous draft', async () => {
    const { platform } = await renderApp({ records: { purpose: [] } });
    await fillField('Passions', 'A private answer');
    await signOut();
    platform.network.handlers['POST /auth/session'] = () => ({ ...TEST_SESSION, userId: 'user-b' });
    await pressControl('Sign in with Apple');
    expect(await screen.findByLabelText('Passions')).toHaveDisplayValue('');
  });
});
