import { createEntry } from '@test/factories';

import { test } from '../support/fixtures';
import { attachPhotos, fillEntry, SMALL_PHOTO, swipeLeft } from '../support/journal';

const TEXTS_BY_LOCALE = {
  en: {
    title: 'The lake with Dad',
    body: 'We barely talked for the first mile, and it was the closest I have felt to him in years.',
  },
  es: {
    title: 'El lago con papá',
    body: 'Casi no hablamos en el primer kilómetro, y hacía años que no lo sentía tan cerca.',
  },
};

test('journal list and entry', async ({ app, app: { t } }) => {
  await app.openDemoHome();
  await app.pressControl(t('tabs.Journal'), 'tab');
  const cardWithPhotos = app
    .getControl(new RegExp(t('journal.photos.count', { count: 3 })))
    .first();
  await cardWithPhotos.locator('img').waitFor();
  await app.captureScreenshot('journal');

  await swipeLeft(app, 200);
  await app.captureScreenshot('journal-swipe');

  await app.pressControl(t('common.mood'));
  await app.page.getByRole('dialog').waitFor();
  await app.captureScreenshot('journal-mood-filter');

  await app.pressControl(t('moods.proud'), 'radio');
  await app.pressControl(t('journal.list.search'));
  await app.captureScreenshot('journal-filtered');

  await app.fillField(t('journal.list.searchField'), 'zeppelin');
  await app.getText(t('journal.list.noMatchTitle')).waitFor();
  await app.captureScreenshot('journal-no-match');

  await app.pressControl(t('journal.list.noMatchAction'));
  await cardWithPhotos.click();
  const photoLabel = t('journal.photos.label', { number: 2, total: 3 });
  await app.getControl(photoLabel).locator('img').waitFor();
  await app.captureScreenshot('entry');

  await app.pressControl(photoLabel);
  await app.getControl(photoLabel, 'img').waitFor();
  await app.captureScreenshot('entry-photo');
});

test('entry editor', async ({ app, app: { t } }) => {
  const { title, body } = TEXTS_BY_LOCALE[app.locale];
  await app.openHome();
  await app.getText(t('journal.today.prompt')).waitFor();
  await app.captureScreenshot('home-mood-prompt');

  await app.pressControl(t('tabs.Journal'), 'tab');
  await app.getText(t('journal.list.emptyTitle')).waitFor();
  await app.captureScreenshot('journal-empty');

  await app.pressControl(t('journal.list.emptyAction'));
  await app.getText(t('journal.prompts.title')).waitFor();
  await app.captureScreenshot('editor-empty');

  await app.pressControl(t('common.save'));
  await app.captureScreenshot('editor-invalid');

  await app.fillField(t('journal.editor.title'), title);
  await fillEntry(app, body);
  await app.pressControl(t('journal.editor.changeMood', { mood: t('moods.calm') }));
  await attachPhotos(app, Array(3).fill(SMALL_PHOTO));
  await app.getControl(t('journal.photos.remove', { number: 3 })).waitFor();
  await app.captureScreenshot('editor');

  await app.pressControl(t('journal.editor.body'), 'textbox');
  await app.pressControl(t('journal.editor.hideFromCoach'), 'checkbox');
  await attachPhotos(app, Array(3).fill(SMALL_PHOTO));
  await app.getControl(t('journal.photos.remove', { number: 5 })).waitFor();
  await app.captureScreenshot('editor-photo-limit');

  await app.pressControl(t('common.close'));
  await app.page.getByRole('dialog').waitFor();
  await app.captureScreenshot('editor-unsaved');

  await app.pressControl(t('journal.editor.keepDraft'));
  await app.getText(t('journal.list.newDraft')).waitFor();
  await app.captureScreenshot('journal-draft');
});

test('long entry with a photo that is not downloaded', async ({ app, app: { t } }) => {
  const { body } = TEXTS_BY_LOCALE[app.locale];
  const entry = createEntry({
    title: body.slice(0, body.lastIndexOf(' ', 80)),
    body: `${body}\n\n`.repeat(12).trim(),
    area: 'professional',
    mood: 'frustrated',
    source: 'voice',
    hiddenFromCoach: true,
    photoIds: ['absent'],
  });
  await app.openHome({ entry: [entry] });
  const card = app.getControl(new RegExp(t('journal.hiddenFromCoach')));
  await card.waitFor();
  await app.captureScreenshot('home-today-entry');

  await card.click();
  await app.getControl(t('journal.entry.edit')).waitFor();
  await app.captureScreenshot('entry-long');

  await app.pressControl(t('journal.photos.label', { number: 1, total: 1 }));
  await app.getText(t('journal.photos.unavailableTitle')).waitFor();
  await app.captureScreenshot('entry-photo-unavailable');

  await app.pressControl(t('common.close'));
  await app.pressControl(t('journal.entry.edit'));
  await app.fillField(t('journal.editor.body'), `${body}\n\n`.repeat(130).trim());
  await app.pressControl(t('common.save'));
  await app.captureScreenshot('editor-too-long');
});
