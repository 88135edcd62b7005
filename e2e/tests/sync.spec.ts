import { createEntry } from '@test/factories';

import { expect, test } from '../support/fixtures';
import { attachPhotos, fillEntry, SMALL_PHOTO } from '../support/journal';
import { openSyncScreen, typeDeletionConfirmation, waitForSyncStatus } from '../support/sync';

test('an entry with a photo reaches a second device', async ({ app, secondDevice }) => {
  await app.openHome();
  await app.pressControl('New entry');
  await fillEntry(app, 'Sunday at the lake');
  await attachPhotos(app, [SMALL_PHOTO]);
  await app.getControl('Remove photo 1').waitFor();
  await app.pressControl('Save');
  await openSyncScreen(app);
  await waitForSyncStatus(app, 'synced');

  await secondDevice.signIn();

  const entryCard = secondDevice.getControl(/^Sunday at the lake, /);
  await expect(entryCard.locator('img')).toHaveJSProperty('naturalWidth', 800);
});

test('"Delete all my data" empties both devices', async ({ app, secondDevice }) => {
  await app.openHome({ entry: [createEntry({ title: 'Sunday at the lake' })] });
  await openSyncScreen(app);
  await waitForSyncStatus(app, 'synced');
  await secondDevice.signIn();
  await secondDevice.getControl(/^Sunday at the lake, /).waitFor();
  await secondDevice.setOffline(true);

  await app.pressControl('Back');
  await app.pressControl('Delete all my data');
  await typeDeletionConfirmation(app);
  await app.pressControl('Delete everything');
  await expect(app.getControl('Passions', 'textbox')).toBeEmpty();
  await secondDevice.setOffline(false);

  await expect(secondDevice.getControl('Passions', 'textbox')).toBeEmpty();
});
