import { readFileSync } from 'node:fs';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { MAX_PHOTO_BYTES } from '@/services/archive/archiveFormat';
import { editRecordsJson, replaceMembers } from '@test/zip';
import { createEntry } from '@test/factories';

import type { AppDriver } from '../support/AppDriver';
import {
  chooseArchive,
  confirmImport,
  downloadExport,
  openArchiveScreen,
} from '../support/archive';
import { test } from '../support/fixtures';

/** Without its profile, which would change the language and the appearance. */
const FIXTURE = editRecordsJson(readFileSync('test/fixtures/archive-v1.zip'), (json) =>
  json.replace(/"profile":\[.*?\]/s, '"profile":[]'),
);

/** After `readCount` more file reads, the next one never completes, or fails with `errorMessage`. */
async function interruptFileRead(app: AppDriver, readCount: number, errorMessage?: string) {
  await app.page.evaluate(
    (options) => {
      const { arrayBuffer } = Blob.prototype;
      Blob.prototype.arrayBuffer = function readOrInterrupt() {
        if (options.readCount-- > 0) return arrayBuffer.call(this);
        Blob.prototype.arrayBuffer = arrayBuffer;
        return new Promise((_resolve, reject) => {
          if (options.errorMessage) reject(new Error(options.errorMessage));
        });
      };
    },
    { readCount, errorMessage },
  );
}

async function waitForInterruption(app: AppDriver) {
  await app.page.waitForFunction(() => Blob.prototype.arrayBuffer.name === 'arrayBuffer');
}

async function captureState(app: AppDriver, title: string, name: string) {
  await app.getControl(title, 'heading').waitFor();
  await app.captureScreenshot(`archive-${name}`);
}

test('export', async ({ app, app: { t } }) => {
  await app.openDemoHome();
  // A photo upload would also read files.
  await app.setOffline(true);
  await openArchiveScreen(app);
  await captureState(app, t('archive.headline'), 'overview');

  await interruptFileRead(app, 9);
  await app.pressControl(t('archive.export.start'));
  await waitForInterruption(app);
  await captureState(app, t('archive.progress.export'), 'export-progress');
  await app.pressControl(t('common.cancel'));

  await downloadExport(app);
  await captureState(app, t('archive.export.readyTitle'), 'export-ready');
  await app.pressControl(t('common.close'));

  await interruptFileRead(app, 0, 'ENOSPC');
  await app.pressControl(t('archive.export.start'));
  await captureState(app, t('archive.exportFailedTitle'), 'export-failed');
});

test('import', async ({ app, app: { t } }) => {
  await app.openHome({ entry: [createEntry({ id: 'entry-2', photoIds: ['a', 'b'] })] });
  await app.setOffline(true);
  await openArchiveScreen(app);
  await app.pressControl(t('archive.export.start'));
  await captureState(app, t('archive.export.incompleteTitle'), 'export-missing-photos');
  await app.pressControl(t('common.close'));

  const withoutPhotos = replaceMembers(FIXTURE, { 'photos/photo-1.jpg': null });
  await chooseArchive(app, withoutPhotos, `${'norte-backup-'.repeat(6)}.zip`);
  await captureState(app, t('archive.import.previewTitle'), 'import-missing-photos');
  await app.pressControl(t('common.cancel'));

  await interruptFileRead(app, 0);
  await chooseArchive(app, FIXTURE);
  await waitForInterruption(app);
  await captureState(app, t('archive.progress.read'), 'import-checking');
  await app.pressControl(t('common.cancel'));

  await chooseArchive(app, FIXTURE);
  await captureState(app, t('archive.import.previewTitle'), 'import-preview');
  await confirmImport(app);
  await app.captureScreenshot('archive-import-report');
  await app.pressControl(t('common.done'));

  await chooseArchive(app, FIXTURE);
  await captureState(app, t('archive.import.noChangesTitle'), 'import-no-changes');
});

test('rejected files', async ({ app, app: { t } }) => {
  const members = unzipSync(FIXTURE);
  const filesByCategory = [
    ['foreign', zipSync({ 'notes.txt': strToU8('Notes') })],
    ['damaged', FIXTURE.subarray(0, -100)],
    ['unsupported', zipSync({ first: members, second: members })],
    ['newer', zipSync({ 'norte.json': strToU8('{"format":"norte-archive","version":999}') })],
    [
      'oversized',
      zipSync({ ...members, 'photos/photo-1.jpg': new Uint8Array(MAX_PHOTO_BYTES + 1) }),
    ],
  ] as const;
  await app.openHome();
  await openArchiveScreen(app);
  for (const [category, bytes] of filesByCategory) {
    await chooseArchive(app, bytes);
    await captureState(app, t(`archive.errorTitles.${category}`), `rejected-${category}`);
    await app.pressControl(t('common.close'));
  }
});
