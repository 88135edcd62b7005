import { act, screen, waitFor } from '@testing-library/react-native';

import { createArchiveBytes, createEntryWithPhotos, readAccountContent } from '../archive';
import { readTextMember } from '../zip';
import { createEntry } from '../factories';
import { createReadableFile } from '../fakes/archive';
import { createFakePlatform } from '../fakes/platform';
import { pressControl, renderApp } from '../renderApp';

/** Its reads never complete. */
const STALLED_FILE = { sizeBytes: 1000, readBytes: () => new Promise<Uint8Array>(() => undefined) };

async function openArchiveScreen(records = {}) {
  const app = await renderApp({ records });
  await pressControl('Settings');
  await pressControl('Export and import');
  return { ...app, archive: app.platform.archive };
}

async function chooseFile(file) {
  const app = await openArchiveScreen();
  app.archive.selectFile(file);
  await pressControl('Choose a file');
  return app;
}

async function createArchiveFile() {
  return createReadableFile(await createArchiveBytes({ entry: [createEntry(), createEntry()] }));
}

describe('export', () => {
  it('opens the share sheet with the archive while offline', async () => {
    const { archive, platform } = await openArchiveScreen({
      entry: [createEntry({ body: 'Hoy caminé' })],
    });
    act(() => platform.connectivity.setOnline(false));
    await pressControl('Export everything');
    await waitFor(() => expect(archive.sharedFiles).toHaveLength(1));
    expect(readTextMember(archive.sharedFiles[0].bytes, 'norte.json')).toContain('Hoy caminé');
  });

  it('warns about missing photos instead of opening the share sheet', async () => {
    const { archive } = await openArchiveScreen(createEntryWithPhotos('a', 'b'));
    await pressControl('Export everything');
    expect(await screen.findByText('2 photos are missing from this export.')).toBeOnTheScreen();
    expect(archive.sharedFiles).toEqual([]);
  });

  it('names a full disk as the cause of a failure', async () => {
    const { archive } = await openArchiveScreen();
    const file = archive.createExportFile('export.zip');
    file.appendBytes = () => {
      throw new Error('ENOSPC');
    };
    archive.createExportFile = () => file;
    await pressControl('Export everything');
    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('previews the counts without changing the journal', async () => {
    const app = await chooseFile(await createArchiveFile());
    expect(await screen.findByText('2 to add')).toBeOnTheScreen();
    expect((await readAccountContent(app)).entry).toEqual([]);
  });

  it('reports what it added', async () => {
    await chooseFile(await createArchiveFile());
    await pressControl('Import');
    expect(await screen.findByText('2 added')).toBeOnTheScreen();
  });

  it('names the cause of a rejection', async () => {
    await chooseFile(createReadableFile(new Uint8Array(100)));
    expect(await screen.findByText(/It isn’t a ZIP file/)).toBeOnTheScreen();
  });

  it('continues when leaving the screen is not confirmed', async () => {
    const { platform } = await chooseFile(STALLED_FILE);
    await screen.findByRole('progressbar', { name: 'Checking the file' });
    platform.requestConfirmation.mockResolvedValue(false);
    await pressControl('Back');
    expect(screen.getByRole('progressbar', { name: 'Checking the file' })).toBeOnTheScreen();
  });
});

describe('temporary files', () => {
  it('deletes the export on leaving the screen', async () => {
    const { archive } = await openArchiveScreen();
    await pressControl('Export everything');
    await screen.findByText('Your export is ready');
    expect(archive.temporaryFileNames.size).toBe(1);
    await pressControl('Back');
    await waitFor(() => expect(archive.temporaryFileNames.size).toBe(0));
  });

  it('deletes the picked copy on cancellation', async () => {
    const { archive } = await chooseFile(STALLED_FILE);
    await pressControl('Cancel');
    expect(archive.temporaryFileNames.size).toBe(0);
  });

  it('deletes the picked copy when the import completes', async () => {
    const { archive } = await chooseFile(await createArchiveFile());
    await pressControl('Import');
    await screen.findByText('Import complete');
    expect(archive.temporaryFileNames.size).toBe(0);
  });

  it('deletes the file of a terminated process at launch', async () => {
    const platform = createFakePlatform();
    platform.archive.createExportFile('export.zip');
    await renderApp({ platform, isSignedIn: false });
    await waitFor(() => expect(platform.archive.temporaryFileNames.size).toBe(0));
  });
});
