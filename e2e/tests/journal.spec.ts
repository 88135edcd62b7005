import type { Locator, Page } from '@playwright/test';

import { createEntry } from '@test/factories';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { attachPhotos, fillEntry, SMALL_PHOTO, swipeLeft } from '../support/journal';

/** Describes the files in the account's photo directory, the narrowest first. */
function inspectStoredPhotos(page: Page) {
  return page.evaluate(async () => {
    const photos = [];
    const root = await navigator.storage.getDirectory();
    for await (const directoryName of root.keys()) {
      if (!directoryName.startsWith('document-photos-')) continue;
      const directory = await root.getDirectoryHandle(directoryName);
      for await (const fileName of directory.keys()) {
        const file = await (await directory.getFileHandle(fileName)).getFile();
        const { width, height } = await createImageBitmap(file);
        photos.push({ width, height, hasExif: (await file.text()).includes('Exif\0\0') });
      }
    }
    return photos.sort((first, second) => first.width - second.width);
  });
}

async function saveBackdatedEntry(app: AppDriver, body: string, localDateTime: string) {
  await app.pressControl('New entry');
  await fillEntry(app, body);
  await app.pressControl(/^Change date and time/);
  await app.fillField('Date and time', localDateTime);
  await app.pressControl('Done');
  await app.pressControl('Save');
  await app.waitForHome();
}

/** Reconnects, which starts a sync, until `locator` matches an element. */
async function syncUntilAttached(device: AppDriver, locator: Locator) {
  await expect(async () => {
    await device.setOffline(true);
    await device.setOffline(false);
    await locator.first().waitFor({ state: 'attached', timeout: 5000 });
  }).toPass();
}

test('lists a family entry with five photos and blocks a sixth', async ({ app }) => {
  await app.openHome();
  await app.pressControl('Journal', 'tab');
  await app.pressControl('Write your first entry');
  await fillEntry(app, 'Sunday at the lake');
  await app.setOffline(true);
  await attachPhotos(app, Array(5).fill(SMALL_PHOTO));
  await expect(app.getText('5 of 5 photos')).toBeVisible();

  await app.pressControl('Add photos');
  await expect(app.getText('An entry holds up to 5 photos.')).toBeVisible();

  await app.pressControl('Save');
  const card = app.getControl(/^Sunday at the lake, Calm, .*, 5 photos$/);
  await expect(card.getByText('Family')).toBeVisible();
  await expect(card.locator('img')).toBeVisible();
});

test('removes a deleted entry from the list and the history counts', async ({ app }) => {
  const titles = ['Breakfast', 'Lunch', 'Dinner', 'Supper'];
  await app.openHome({ entry: titles.map((title) => createEntry({ title })) });
  await app.pressControl('Journal', 'tab');
  await app.pressControl('Emotional history');
  await expect(app.getControl('Calm: 4', 'img')).toBeVisible();
  await app.pressControl('Back');

  await app.pressControl(/^Lunch/);
  await app.pressControl('Delete entry');
  await app.answerDialog('Delete');

  await expect(app.getControl(/^Dinner/)).toBeVisible();
  await expect(app.getControl(/^Lunch/)).toBeHidden();
  await app.pressControl('Emotional history');
  await expect(app.getControl('Calm: 3', 'img')).toBeVisible();
});

test('deletes an entry by swiping it', async ({ app }) => {
  await app.openHome({ entry: [createEntry()] });
  await app.pressControl('Journal', 'tab');
  await app.getControl('Today', 'heading').waitFor();
  await swipeLeft(app, 190);
  await app.page.getByText('Delete', { exact: true }).click();
  await app.answerDialog('Delete');
  await expect(app.getControl('Write your first entry')).toBeVisible();
});

test('loads older entries while the list scrolls', async ({ app }) => {
  const oldestEntry = createEntry({ title: 'Oldest', entryDate: '2020-01-01T08:00:00+00:00' });
  await app.openHome({ entry: [oldestEntry, ...Array.from({ length: 70 }, () => createEntry())] });
  await app.pressControl('Journal', 'tab');
  await app.getControl('Today', 'heading').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 5000);
    expect(await app.getControl(/^Oldest/).isVisible()).toBe(true);
  }).toPass();
});

test('stores photos upright, within 2,048 px and without GPS tags', async ({ app }) => {
  await app.openHome();
  await app.pressControl('New entry');
  await attachPhotos(app, [SMALL_PHOTO, 'orientation-6-4032x3024.jpg', 'gps-4000x3000.jpg']);
  await app.getText('3 of 5 photos').waitFor({ timeout: 90_000 });
  expect(await inspectStoredPhotos(app.page)).toEqual([
    { width: 800, height: 600, hasExif: false },
    { width: 1536, height: 2048, hasExif: false },
    { width: 2048, height: 1536, hasExif: false },
  ]);
});

test('explains an unreadable image and attaches the others', async ({ app }) => {
  await app.openHome();
  await app.pressControl('New entry');
  await attachPhotos(app, ['corrupt.jpg', SMALL_PHOTO]);
  await expect(app.getText('A photo couldn’t be read.')).toBeVisible();
  await expect(app.getText('1 of 5 photos')).toBeVisible();
});

test.describe('photo viewer', () => {
  test.beforeEach(async ({ app }) => {
    await app.openHome();
    await app.pressControl('New entry');
    await fillEntry(app, 'Sunday at the lake');
    await attachPhotos(app, [SMALL_PHOTO, SMALL_PHOTO]);
    await app.pressControl('Save');
    await app.pressControl(/^Sunday at the lake/);
    await app.pressControl('Photo 1 of 2');
    await app.getControl('Photo 1 of 2', 'img').waitFor();
  });

  test('swipes to the next photo', async ({ app }) => {
    await swipeLeft(app, 400);
    await expect(app.getControl('Photo 2 of 2', 'heading')).toBeVisible();
  });

  test('zooms on a double tap', async ({ app }) => {
    const photo = app.getControl('Photo 1 of 2', 'img');
    await photo.dblclick();
    await expect.poll(async () => (await photo.boundingBox())?.width).toBeCloseTo(390 * 2.5);
  });
});

test('keeps the day and time of an entry after a change of time zone', async ({ app, page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Mexico_City' });
  await app.openHome();
  await saveBackdatedEntry(app, 'Packing for Madrid', '2026-03-10T23:30');

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Madrid' });
  await page.reload();
  await app.pressControl('Journal', 'tab');
  await expect(app.getControl(/^Tuesday, March 10/, 'heading')).toBeVisible();
  await expect(app.getControl(/^Packing for Madrid.*(11:30 PM|23:30)$/)).toBeVisible();
});

test('sorts a backdated entry under its own day on both devices', async ({ app, secondDevice }) => {
  await app.openHome({ entry: [createEntry({ entryDate: '2026-03-08T09:00:00-06:00' })] });
  await saveBackdatedEntry(app, 'Market day', '2026-03-07T10:00');
  await secondDevice.openHome();

  for (const device of [app, secondDevice]) {
    await device.pressControl('Journal', 'tab');
    await syncUntilAttached(device, device.getControl(/^Market day/));
    const getTop = (name: RegExp) =>
      device.getControl(name, 'heading').evaluate((heading) => heading.getBoundingClientRect().top);
    await expect
      .poll(async () => (await getTop(/^Saturday, March 7/)) - (await getTop(/^Sunday, March 8/)))
      .toBeGreaterThan(0);
  }
});

test('keeps the text in an open editor when a pull changes the entry', async ({
  app,
  secondDevice,
}) => {
  await app.openHome({ entry: [createEntry({ title: 'The lake', body: 'A' })] });
  await secondDevice.openHome();
  for (const [device, body] of [
    [app, 'A phone'],
    [secondDevice, 'A tablet'],
  ] as const) {
    await syncUntilAttached(device, device.getControl(/^The lake/));
    await device.pressControl(/^The lake/);
    await device.pressControl('Edit entry');
    await device.fillField('Entry text', body);
  }

  await secondDevice.pressControl('Save');
  // The entry screen below the editor shows the pulled text.
  await syncUntilAttached(app, app.page.getByText('A tablet'));
  await expect(app.getControl('Entry text', 'textbox')).toHaveValue('A phone');
});

test('keeps Save in view while the last of 60 lines is edited', async ({ app }) => {
  const body = Array.from({ length: 60 }, (_, index) => `Line ${index + 1}`).join('\n');
  await app.openHome({ entry: [createEntry({ title: 'Long entry', body })] });
  await app.pressControl(/^Long entry/);
  await app.pressControl('Edit entry');
  await app.getControl('Entry text', 'textbox').press('Control+End');
  await expect(app.getControl('Title', 'textbox')).not.toBeInViewport();
  await expect(app.getControl('Save')).toBeInViewport({ ratio: 1 });
});

test.describe('on a dark tablet', () => {
  test.use({ viewport: { width: 1194, height: 834 }, colorScheme: 'dark' });

  test('shows the list and the entry side by side in dark colors', async ({ app }) => {
    const olderEntry = createEntry({ title: 'The lake', entryDate: '2026-03-07T09:00:00-06:00' });
    await app.openHome({ entry: [createEntry(), olderEntry] });
    await app.pressControl('Journal', 'tab');
    const card = app.getControl(/^The lake/);
    const heading = app.getControl('The lake', 'heading');
    await card.click();

    await expect(heading).toHaveCSS('color', 'rgb(245, 245, 243)');
    await expect(card).toHaveCSS('background-color', 'rgb(22, 22, 24)');
    const cardRight = await card.evaluate((element) => element.getBoundingClientRect().right);
    expect((await heading.boundingBox())?.x).toBeGreaterThan(cardRight);
  });
});
