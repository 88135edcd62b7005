import type { AppDriver } from './AppDriver';

/** Opens the Sync screen from Home. */
export async function openSyncScreen(app: AppDriver) {
  await app.pressControl(app.t('settings.title'));
  await app.pressControl(new RegExp(`^${app.t('sync.title')}, `));
}

export async function waitForSyncStatus(
  app: AppDriver,
  status: 'synced' | 'syncing' | 'incomplete' | 'off',
) {
  await app.getControl(app.t(`sync.status.${status}`), 'heading').waitFor();
}

export async function typeDeletionConfirmation(app: AppDriver) {
  await app.fillField(app.t('sync.deletion.confirmationLabel', { word: 'DELETE' }), 'DELETE');
}
