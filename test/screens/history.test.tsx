import { screen, within } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { toEntryDate } from '@/domain/dates';
import type { Entry } from '@/domain/entry';
import { createEntry } from '@test/factories';
import { pressControl, renderApp } from '@test/renderApp';

function createPastEntry(dayCount: number, overrides: Partial<Entry> = {}) {
  return createEntry({ entryDate: toEntryDate(dayjs().subtract(dayCount, 'day')), ...overrides });
}

async function renderHistory(entries: Entry[]) {
  await renderApp({ records: { entry: entries } });
  await pressControl('Journal', 'tab');
  await pressControl('Emotional history');
}

describe('emotional history', () => {
  it('shows the hint below three entries', async () => {
    await renderHistory([createEntry(), createEntry()]);
    expect(await screen.findByText('Add entries to see patterns.')).toBeOnTheScreen();
  });

  it('counts today and the 29 days before it', async () => {
    await renderHistory([0, 1, 29, 30].map((dayCount) => createPastEntry(dayCount)));
    expect(await screen.findByText('3 of 3 entries in the last 30 days')).toBeOnTheScreen();
  });

  it('includes older entries in a longer period', async () => {
    await renderHistory([0, 100, 364].map((dayCount) => createPastEntry(dayCount)));
    await pressControl('365 days', 'radio');
    expect(await screen.findByText('Mostly calm')).toBeOnTheScreen();
  });

  it('counts moods by area', async () => {
    await renderHistory([
      createEntry({ area: 'family' }),
      createEntry({ area: 'family' }),
      createEntry(),
    ]);
    await screen.findByText('Moods by area');
    expect(within(screen.getByLabelText('Family')).getByLabelText('Calm: 2')).toBeOnTheScreen();
  });

  it('opens the entries of a day in an earlier month', async () => {
    const date = dayjs().subtract(1, 'month').date(15);
    const entry = createEntry({ entryDate: toEntryDate(date), mood: 'proud', title: 'Last month' });
    await renderHistory([entry, createEntry(), createEntry(), createEntry()]);
    await pressControl('Previous month');
    await pressControl(/ 15.*, Proud$/);
    expect(await screen.findByText('Last month')).toBeOnTheScreen();
  });
});
