import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';

import { listEntriesForCoach } from '@/database/repositories/coachEntryRepository';
import { listEntryPage } from '@/database/repositories/entryRepository';
import { createEntry } from '@test/factories';
import { createPhotoSelection } from '@test/fakes/photoPicker';
import { TEST_SESSION } from '@test/fakes/platform';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const BODY_LABEL = 'Entry text';
const BODY = 'Hoy caminé mucho';
/** Longer than the free space in the pages of a new database. */
const LONG_BODY = `${BODY}. `.repeat(500).trim();

async function writeEntry({ body = BODY, records = {} } = {}) {
  const app = await renderApp({ records });
  await pressControl('New entry');
  await pressControl('Family', 'radio');
  await pressControl('Calm', 'radio');
  await fillField(BODY_LABEL, body);
  const connection = await app.platform.openSqliteConnection(`${TEST_SESSION.userId}.db`);
  return { ...app, connection, pickPhotos: app.platform.photoPicker.pickPhotos };
}

async function closeEditor(...controlNames: string[]) {
  for (const name of controlNames) await pressControl(name);
  await waitFor(() => expect(screen.queryAllByLabelText(BODY_LABEL).length).toBe(0));
}

describe('saving', () => {
  it('says what is missing', async () => {
    await renderApp();
    await pressControl('New entry');
    await pressControl('Save');
    for (const name of ['Choose a life area.', 'Choose how you feel.', 'Write at least a word.']) {
      expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
    }
  });

  it('keeps pasted text that is over the limit', async () => {
    await writeEntry({ body: 'a'.repeat(10_001) });
    await pressControl('Save');
    expect(screen.getByText('Shorten this to 10,000 characters.')).toBeOnTheScreen();
    expect(screen.getByText('10,001 / 10,000')).toBeOnTheScreen();
  });

  it('plays the success haptic', async () => {
    const { platform } = await writeEntry();
    await closeEditor('Save');
    expect(platform.playHaptic).toHaveBeenLastCalledWith('success');
  });

  it('leaves a hidden entry out of the coach’s context', async () => {
    const { database } = await writeEntry();
    await pressControl('Hide from coach', 'checkbox');
    await closeEditor('Save');
    expect(await listEntriesForCoach(database, 20)).toEqual([]);
  });

  it('limits the entry date to the present', async () => {
    const { database, platform } = await writeEntry();
    platform.dateTimePicker.openDialog.mockResolvedValue(dayjs().add(2, 'hour').toDate());
    await pressControl(/^Change date and time/);
    await closeEditor('Save');
    const [entry] = await listEntryPage(database);
    expect(Date.parse(entry?.entryDate ?? '')).toBeLessThanOrEqual(Date.now());
  });

  it('shows an error and keeps the text when the disk is full', async () => {
    const { connection } = await writeEntry({ body: LONG_BODY });
    await connection.execute('PRAGMA max_page_count = 1');
    await pressControl('Save');
    expect(await screen.findByRole('alert', { name: /out of storage/ })).toBeOnTheScreen();
    expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue(LONG_BODY);
  });

  it('saves once disk space is available again', async () => {
    const { connection, database } = await writeEntry({ body: LONG_BODY });
    await connection.execute('PRAGMA max_page_count = 1');
    await pressControl('Save');
    await screen.findByRole('alert', { name: /out of storage/ });
    await connection.execute('PRAGMA max_page_count = 100000');
    await closeEditor('Save');
    expect(await listEntryPage(database)).toHaveLength(1);
  });
});

describe('drafts', () => {
  it('restores the text, mood and photo after the process is terminated', async () => {
    const { restartApp, photoFiles } = await writeEntry();
    await pressControl('Add photos');
    await screen.findByText('1 of 5 photos');
    restartApp();
    await pressControl('New entry');
    expect(await screen.findByLabelText(BODY_LABEL)).toHaveDisplayValue(BODY);
    expect(screen.getByRole('radio', { name: 'Calm' })).toBeChecked();
    expect(screen.getByText('1 of 5 photos')).toBeOnTheScreen();
    expect(await photoFiles.listFileNames()).toHaveLength(1);
  });

  it('says when the draft cannot be stored', async () => {
    const { platform } = await writeEntry();
    platform.keyValueStorage.setItem = () => Promise.reject(new Error('ENOSPC'));
    await fillField('Title', 'A walk');
    expect(await screen.findByText('Draft not saved')).toBeOnTheScreen();
  });

  it('deletes a discarded draft with its photo files', async () => {
    const { drafts, photoFiles } = await writeEntry();
    await pressControl('Add photos');
    await screen.findByText('1 of 5 photos');
    await closeEditor('Close', 'Discard entry');
    expect(await drafts.listDraftKeys()).toEqual([]);
    expect(await photoFiles.listFileNames()).toEqual([]);
  });

  it('offers a postponed draft in the journal', async () => {
    await writeEntry();
    await closeEditor('Close', 'Keep as draft');
    await pressControl('Journal', 'tab');
    await pressControl(`Continue your draft, ${BODY}`);
    expect(await screen.findByLabelText(BODY_LABEL)).toHaveDisplayValue(BODY);
  });
});

describe('photos', () => {
  it('caps the picker at the remaining count', async () => {
    const { pickPhotos } = await writeEntry();
    pickPhotos.mockResolvedValueOnce(createPhotoSelection(3));
    await pressControl('Add photos');
    await screen.findByText('3 of 5 photos');
    await pressControl('Add photos');
    await screen.findByText('4 of 5 photos');
    expect(pickPhotos).toHaveBeenLastCalledWith('library', 2);
  });

  it('links to the settings when camera permission is denied', async () => {
    const { pickPhotos, platform } = await writeEntry();
    pickPhotos.mockResolvedValue(createPhotoSelection(0, 'cameraDenied'));
    await pressControl('Take a photo');
    await pressControl('Open settings');
    expect(platform.openAppSettings).toHaveBeenCalled();
  });

  it('displays saved photos offline after the document directory moves', async () => {
    const { pickPhotos, photoFiles, platform, restartApp } = await writeEntry();
    pickPhotos.mockResolvedValue(createPhotoSelection(5));
    await pressControl('Add photos');
    await screen.findByText('5 of 5 photos');
    await closeEditor('Save');

    const { findUri } = photoFiles;
    photoFiles.findUri = async (name) => (await findUri(name))?.replace('memory', 'moved') ?? null;
    act(() => platform.connectivity.setOnline(false));
    restartApp();
    await pressControl(/5 photos$/);

    await waitFor(() => {
      const uris = screen
        .getAllByRole('button', { name: /^Photo \d of 5$/ })
        .map((button) => within(button).UNSAFE_getByType(Image).props.source.uri);
      expect(uris).toEqual(Array(5).fill(expect.stringContaining('file:///moved/')));
    });
  });
});

describe('typing', () => {
  it('uses a writing prompt as the title', async () => {
    await writeEntry({ body: '' });
    await pressControl(/^Write about/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(/\?$/);
  });

  it('collapses the mood grid to the chosen mood', async () => {
    await writeEntry();
    fireEvent(screen.getByLabelText(BODY_LABEL), 'focus');
    expect(screen.getByRole('button', { name: 'Change mood: Calm' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Joyful' })).toBeNull();
  });

  // An element receives a new props object whenever its parent renders.
  it('does not render the mood grid again', async () => {
    await writeEntry();
    const { props } = screen.getByRole('radio', { name: 'Calm' });
    await fillField(BODY_LABEL, `${BODY} y descansé`);
    expect(screen.getByRole('radio', { name: 'Calm' }).props === props).toBe(true);
  });

  it('does not render the journal list again', async () => {
    await renderApp({ records: { entry: [createEntry({ title: 'The lake' })] } });
    await pressControl('Journal', 'tab');
    const dayHeading = await screen.findByRole('heading', { name: 'Today' });
    const elements = [dayHeading, screen.getByRole('button', { name: /^The lake/ })];
    await pressControl('New entry');
    await fillField(BODY_LABEL, 'H');
    const previousProps = elements.map(({ props }) => props);
    await fillField(BODY_LABEL, BODY);
    expect(elements.map(({ props }) => previousProps.includes(props))).toEqual([true, true]);
  });
});

describe('mood grid', () => {
  it('reflows to two columns at 200% text size on a 320 pt screen', async () => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
    await renderApp();
    await pressControl('New entry');
    expect(await screen.findByRole('radio', { name: 'Frustrated' })).toHaveStyle({ width: 148 });
  });
});
