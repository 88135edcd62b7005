import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Dimensions } from 'react-native';

import { toEntryDate } from '@/domain/dates';
import type { Entry } from '@/domain/entry';
import { deleteEntry } from '@/services/journal/deleteEntry';
import { createEntry } from '@test/factories';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const lakeEntry = { title: 'The lake', body: 'A long walk.', area: 'family' } as const;
const workEntry = {
  title: 'Long week',
  area: 'professional',
  mood: 'tired',
  entryDate: toEntryDate(dayjs().subtract(1, 'day')),
} as const;

async function openJournal(entries: Partial<Entry>[] = [lakeEntry, workEntry]) {
  const app = await renderApp({ records: { entry: entries.map(createEntry) } });
  await pressControl('Journal', 'tab');
  return app;
}

async function expectListedTitles(expectedTitles: string[]) {
  await waitFor(() => {
    const cards = screen.queryAllByRole('button', { name: /^(The lake|Long week),/ });
    const titles = cards.map(({ props }) => props.accessibilityLabel.split(',')[0]);
    expect(titles.sort()).toEqual(expectedTitles);
  });
}

async function requestCardDeletion(name: RegExp) {
  const card = await screen.findByRole('button', { name });
  await act(() =>
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

describe('journal list', () => {
  it('opens the editor from the empty state', async () => {
    await openJournal([]);
    await pressControl('Write your first entry');
    expect(await screen.findByLabelText('Entry text')).toBeOnTheScreen();
  });

  it('groups entries by day', async () => {
    await openJournal([lakeEntry, workEntry, workEntry]);
    expect(await screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
  });

  it('filters by area', async () => {
    await openJournal();
    await pressControl('Family', 'radio');
    await expectListedTitles(['The lake']);
  });

  it('filters by mood', async () => {
    await openJournal();
    await pressControl('Mood');
    await pressControl('Tired', 'radio');
    await expectListedTitles(['Long week']);
  });

  it('searches while typing', async () => {
    await openJournal();
    await pressControl('Search');
    await fillField('Search your journal', 'LAKE');
    await expectListedTitles(['The lake']);
  });

  it('offers all entries when a search has no match', async () => {
    await openJournal();
    await pressControl('Search');
    await fillField('Search your journal', 'zebra');
    await pressControl('Show all entries');
    await expectListedTitles(['Long week', 'The lake']);
  });

  it('deletes an entry through the accessible alternative to swiping', async () => {
    await openJournal();
    await requestCardDeletion(/^Long week/);
    await expectListedTitles(['The lake']);
  });

  it('keeps an entry when its deletion is cancelled', async () => {
    const { platform } = await openJournal();
    platform.requestConfirmation.mockResolvedValue(false);
    await requestCardDeletion(/^Long week/);
    await pressControl('Professional', 'radio');
    await expectListedTitles(['Long week']);
  });

  it('shows the next entry in the tablet pane after a deletion', async () => {
    Dimensions.set({ window: { width: 1194, height: 834, scale: 2, fontScale: 1 } });
    await openJournal();
    await screen.findByRole('heading', { name: 'The lake' });
    await pressControl('Delete entry');
    expect(await screen.findByRole('heading', { name: 'Long week' })).toBeOnTheScreen();
  });
});

describe('entry screen', () => {
  it('shows an edit after it is saved', async () => {
    await openJournal();
    await pressControl(/^The lake/);
    await pressControl('Edit entry');
    await fillField('Title', 'The river');
    await pressControl('Save');
    expect(await screen.findByRole('heading', { name: 'The river' })).toBeOnTheScreen();
  });

  it('returns to the list after a deletion in the editor', async () => {
    await openJournal();
    await pressControl(/^The lake/);
    await pressControl('Edit entry');
    await screen.findByLabelText('Entry text');
    await pressControl('Delete entry');
    await expectListedTitles(['Long week']);
  });

  it('explains that a linked entry no longer exists', async () => {
    const app = await openJournal([{ ...lakeEntry, id: 'lake' }]);
    await screen.findByRole('button', { name: /^The lake/ });
    // The app is not notified of this write, so the card remains as a stale link.
    await deleteEntry(app, 'lake');
    await pressControl(/^The lake/);
    expect(await screen.findByText('This entry is gone')).toBeOnTheScreen();
  });

  it('opens the viewer at the pressed photo', async () => {
    await openJournal([{ ...lakeEntry, photoIds: ['first', 'second', 'third'] }]);
    await pressControl(/^The lake/);
    await pressControl('Photo 2 of 3');
    expect(await screen.findByRole('heading', { name: 'Photo 2 of 3' })).toBeOnTheScreen();
  });
});

describe('mood prompt on Home', () => {
  it('opens the editor with the pressed mood', async () => {
    await renderApp({ records: { entry: [createEntry(workEntry)] } });
    await pressControl('Hopeful');
    expect(await screen.findByRole('radio', { name: 'Hopeful' })).toBeChecked();
  });

  it('is replaced by today’s entry', async () => {
    await renderApp({ records: { entry: [createEntry(lakeEntry)] } });
    await expectListedTitles(['The lake']);
    expect(screen.queryByText('How are you feeling today?')).toBeNull();
  });
});
