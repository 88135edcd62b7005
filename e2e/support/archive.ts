import { readFile } from 'node:fs/promises';

import type { AppDriver } from './AppDriver';

/** Starts on Home. */
export async function openArchiveScreen(app: AppDriver) {
  await app.pressControl(app.t('settings.title'));
  await app.pressControl(app.t('settings.archive'));
}

export async function downloadExport(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await app.pressControl(app.t('archive.export.start'));
  return readFile(await (await download).path());
}

export async function chooseArchive(
  app: AppDriver,
  bytes: Uint8Array,
  name = 'norte-2027-01-09.zip',
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl(app.t('archive.import.chooseFile'));
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

export async function confirmImport(app: AppDriver) {
  await app.pressControl(app.t('archive.import.start'));
  await app.getText(app.t('archive.import.reportTitle')).waitFor();
}
