import type { Route } from '@playwright/test';

import { createEntry, createEntryRevision } from '@test/factories';
import { createPullResponse } from '@test/fakes/syncHandlers';

import { test } from '../support/fixtures';
import { openSyncScreen, typeDeletionConfirmation, waitForSyncStatus } from '../support/sync';

const VERSION_TEXTS = {
  en: {
    title: 'Sunday at the lake',
    current:
      'We walked to the far shore and stayed until the light went. I want more days like this.',
    earlier:
      'We walked to the far shore. Dad told the story about the borrowed boat again, and this time I wrote it down.',
  },
  es: {
    title: 'Domingo en el lago',
    current:
      'Caminamos hasta la otra orilla y nos quedamos hasta el anochecer. Quiero más días así.',
    earlier:
      'Caminamos hasta la otra orilla. Papá volvió a contar lo de la barca prestada, y esta vez lo anoté.',
  },
};

const stallRequest = () => {};

function refuseRecords(route: Route) {
  const results = route
    .request()
    .postDataJSON()
    .records.map(() => 'storage_quota_exceeded');
  const tag = new URL(route.request().url()).searchParams.get('since');
  return route.fulfill({ json: { results, tag, hasMore: false } });
}

test('initial sync', async ({ app, app: { t, page } }) => {
  const records = Array.from({ length: 500 }, (_, index) => ({
    type: 'entry' as const,
    id: `entry-${index}`,
    updatedAt: 1,
    version: { tablet: 1 },
    payload: null,
  }));
  await page.route('**/sync/pull*', (route) => route.abort());
  await app.signIn();
  await app.getText(t('sync.initial.failedTitle')).waitFor();
  await app.captureScreenshot('sync-initial-error');

  await app.setOffline(true);
  await app.getText(t('sync.initial.offline')).waitFor();
  await app.captureScreenshot('sync-initial-offline');

  await page.route('**/sync/pull*', stallRequest);
  await page.route('**/sync/pull', (route) =>
    route.fulfill({ json: createPullResponse({ records, remainingChangeCount: 700 }) }),
  );
  await app.setOffline(false);
  await page.getByRole('progressbar').waitFor();
  await app.captureScreenshot('sync-initial-progress');
});

test('sync status', async ({ app, app: { t, page } }) => {
  await page.route('**/sync/push*', refuseRecords);
  await app.openHome();
  await openSyncScreen(app);
  await waitForSyncStatus(app, 'incomplete');
  await app.captureScreenshot('sync-storage-full');

  await page.unroute('**/sync/push*');
  await app.pressControl(t('sync.syncNow'));
  await waitForSyncStatus(app, 'synced');
  await app.captureScreenshot('sync');

  await app.setOffline(true);
  await waitForSyncStatus(app, 'off');
  await app.captureScreenshot('sync-offline');
  await app.pressControl(t('common.back'));
  await app.captureScreenshot('sync-offline-settings');
});

test('deletion', async ({ app, app: { t, page } }) => {
  await app.openHome();
  await app.pressControl(t('settings.title'));
  await app.pressControl(t('settings.deleteData'));
  await app.captureScreenshot('delete-data');

  await page.route('**/me/data', (route) => route.abort());
  await typeDeletionConfirmation(app);
  await app.pressControl(t('sync.deletion.data.confirm'));
  await app.getText(t('sync.deletion.failed')).waitFor();
  await app.captureScreenshot('delete-data-error');

  await app.pressControl(t('common.back'));
  await app.setOffline(true);
  await app.pressControl(t('settings.deleteAccount'));
  await app.captureScreenshot('delete-account-offline');
});

test('entry versions', async ({ app, app: { t } }) => {
  const { title, current, earlier } = VERSION_TEXTS[app.locale];
  const entry = createEntry({ title, body: current, area: 'family' });
  const writtenAt = Date.now() - 40 * 60_000;
  const revision = createEntryRevision({ entryId: entry.id, title, body: earlier, writtenAt });
  await app.openHome({ entry: [entry], entryRevision: [revision] });
  await app.pressControl(new RegExp(`^${title}, `));
  await app.getText(t('sync.revisions.notice')).waitFor();
  await app.captureScreenshot('versions-notice');

  await app.pressControl(t('sync.revisions.count', { count: 1 }));
  await app.captureScreenshot('versions');

  await app.pressControl(t('sync.revisions.delete'));
  await app.answerDialog(t('common.delete'));
  await app.getText(t('sync.revisions.emptyTitle')).waitFor();
  await app.captureScreenshot('versions-empty');
});
