import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { AppDriver } from '../support/AppDriver';
import {
  chooseArchive,
  confirmImport,
  downloadExport,
  openArchiveScreen,
} from '../support/archive';
import { expect, test } from '../support/fixtures';

const FIXTURE = readFileSync('test/fixtures/archive-v1.zip');

function readJournal(archiveBytes: Uint8Array) {
  const members = unzipSync(archiveBytes);
  const { entry, photo, voiceSession, goal, chatMessage } = JSON.parse(
    strFromU8(members['norte.json']),
    (key, value) => (key === 'updatedAt' ? undefined : value),
  ).records;
  const photoFiles = Object.entries(members).filter(([name]) => name.startsWith('photos/'));
  return { entry, photo, voiceSession, goal, chatMessage, photoFiles };
}

/** Goes from the report of an import to Home, once the import has been synced. */
async function returnHomeAfterSync(app: AppDriver) {
  await app.pressControl('Back');
  await app.getControl(/^Sync, Synced/).waitFor();
  await app.pressControl('Back');
}

async function importFixture(app: AppDriver) {
  await openArchiveScreen(app);
  await chooseArchive(app, FIXTURE);
  await confirmImport(app);
}

test('an offline export imports into another account with every record and photo', async ({
  app,
  secondDevice,
}) => {
  await app.openDemoHome();
  await openArchiveScreen(app);
  await app.setOffline(true);
  const exportedBytes = await downloadExport(app);

  const otherAccount = new AppDriver(secondDevice.page);
  await otherAccount.openHome();
  await openArchiveScreen(otherAccount);
  await chooseArchive(otherAccount, exportedBytes);
  await confirmImport(otherAccount);

  await otherAccount.pressControl('Done');
  const importedJournal = readJournal(await downloadExport(otherAccount));
  expect(importedJournal.photoFiles).not.toHaveLength(0);
  expect(importedJournal).toEqual(readJournal(exportedBytes));
});

test('a second import of a synced archive has nothing to add', async ({ app }) => {
  await app.openHome();
  await importFixture(app);
  await returnHomeAfterSync(app);

  await openArchiveScreen(app);
  await chooseArchive(app, FIXTURE);

  await expect(app.getText('Nothing new to import')).toBeVisible();
});

test('a deleted entry comes back and reaches another device with its photo', async ({
  app,
  secondDevice,
}) => {
  await app.openHome();
  await importFixture(app);
  await returnHomeAfterSync(app);
  await app.pressControl('Journal', 'tab');
  await app.pressControl(/^Canción de mamá/);
  await app.pressControl('Delete entry');
  const tombstonePush = app.page.waitForResponse(/\/sync\/push/);
  await app.answerDialog('Delete');
  await tombstonePush;
  await app.pressControl('Home', 'tab');

  await importFixture(app);
  await returnHomeAfterSync(app);

  await secondDevice.signIn();
  await secondDevice.waitForHome();
  await openArchiveScreen(secondDevice);
  expect(readJournal(await downloadExport(secondDevice))).toEqual(readJournal(FIXTURE));
});

test('importing during onboarding opens Home with the imported purpose', async ({ app }) => {
  await app.signIn();
  await importFixture(app);
  await returnHomeAfterSync(app);
  await expect(app.getText(/^To help people feel capable/)).toBeVisible();
});
