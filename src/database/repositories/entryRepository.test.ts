import type { Entry, EntryFilter } from '@/domain/entry';
import { createEntry } from '@test/factories';
import { createTestDatabase } from '@test/sqlite';

import { ENTRY_PAGE_SIZE, listEntryPage } from './entryRepository';

async function listMatchingIds(entries: Partial<Entry>[], filter: EntryFilter = {}) {
  const database = await createTestDatabase({ entry: entries.map(createEntry) });
  return (await listEntryPage(database, filter)).map(({ id }) => id);
}

describe('listEntryPage', () => {
  it('sorts by entry date, not by creation time', async () => {
    const ids = await listMatchingIds([
      { id: 'sunday', entryDate: '2026-03-08T09:00:00-06:00', createdAt: 1 },
      { id: 'friday', entryDate: '2026-03-06T09:00:00-06:00', createdAt: 2 },
      { id: 'saturday', entryDate: '2026-03-07T09:00:00-06:00', createdAt: 3 },
    ]);
    expect(ids).toEqual(['sunday', 'saturday', 'friday']);
  });

  it('pages entries with equal dates without gaps or repeats', async () => {
    const entries = Array.from({ length: ENTRY_PAGE_SIZE + 5 }, () =>
      createEntry({ entryDate: '2026-03-08T09:00:00-06:00' }),
    );
    const database = await createTestDatabase({ entry: entries });
    const firstPage = await listEntryPage(database);
    const secondPage = await listEntryPage(database, {}, firstPage.at(-1));
    expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(
      entries.map(({ id }) => id).sort(),
    );
  });

  it('returns the start of a long body without splitting a character', async () => {
    const database = await createTestDatabase({ entry: [createEntry({ body: '🌱'.repeat(999) })] });
    expect(await listEntryPage(database)).toMatchObject([{ body: '🌱'.repeat(240) }]);
  });

  it('combines the area and mood filters', async () => {
    const ids = await listMatchingIds(
      [
        { id: 'both', area: 'family', mood: 'sad' },
        { id: 'area', area: 'family', mood: 'calm' },
        { id: 'mood', area: 'personal', mood: 'sad' },
      ],
      { area: 'family', mood: 'sad' },
    );
    expect(ids).toEqual(['both']);
  });

  it('filters by the day on which an entry was written, whatever its UTC offset', async () => {
    const ids = await listMatchingIds(
      [
        { id: 'previous', entryDate: '2026-03-09T23:59:59-06:00' },
        { id: 'first', entryDate: '2026-03-10T00:00:00+01:00' },
        { id: 'last', entryDate: '2026-03-10T23:59:59-06:00' },
        { id: 'next', entryDate: '2026-03-11T00:00:00+01:00' },
      ],
      { day: '2026-03-10' },
    );
    expect(ids).toEqual(['last', 'first']);
  });
});

describe('search', () => {
  it.each(['cancion', 'CANCIÓN', 'mama'])('finds NFC and NFD text with %s', async (searchText) => {
    const entries = ['NFC', 'NFD'].map((id) => ({ id, body: 'Canción de mamá'.normalize(id) }));
    const ids = await listMatchingIds([...entries, { id: 'other' }], { searchText });
    expect(ids.sort()).toEqual(['NFC', 'NFD']);
  });

  it.each(['%', '_', "'", '"', '\\', '*'])('treats %s as text', async (searchText) => {
    const entries = [{ id: 'match', body: `a${searchText}b` }, { id: 'other' }];
    expect(await listMatchingIds(entries, { searchText })).toEqual(['match']);
  });

  it('finds words in any order across the title and the body', async () => {
    const entries = [
      { id: 'match', title: 'The lake', body: 'A walk with Dad.' },
      { id: 'partial', body: 'Dad called.' },
    ];
    expect(await listMatchingIds(entries, { searchText: ' dad  lake ' })).toEqual(['match']);
  });

  it('matches a straight apostrophe with the curly one that iOS types', async () => {
    const entries = [{ id: 'match', body: 'Dad’s bench' }, { id: 'other' }];
    expect(await listMatchingIds(entries, { searchText: "dad's" })).toEqual(['match']);
  });
});
