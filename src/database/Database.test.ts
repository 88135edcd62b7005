import { createEntry, createGoal } from '@test/factories';
import { createTestDatabase } from '@test/sqlite';

import type { Database } from './Database';
import { findRecord, saveRecords } from './records';

function saveEntryAndFail(database: Database, entry = createEntry()) {
  const result = database.runTransaction(async (transaction) => {
    await saveRecords(transaction, 'entry', [entry]);
    throw new Error('Simulated failure');
  });
  return expect(result).rejects.toThrow('Simulated failure');
}

describe('Database', () => {
  it('rolls back a failed transaction', async () => {
    const database = await createTestDatabase();
    const entry = createEntry();
    await saveEntryAndFail(database, entry);
    expect(await findRecord(database, 'entry', entry.id)).toBeNull();
  });

  it('keeps a write that was issued during a transaction that fails', async () => {
    const database = await createTestDatabase();
    const goal = createGoal();
    await Promise.all([
      saveEntryAndFail(database),
      database.runTransaction((transaction) => saveRecords(transaction, 'goal', [goal])),
    ]);
    expect(await findRecord(database, 'goal', goal.id)).not.toBeNull();
  });

  it('reports the changed record types after a commit', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribe((changedTypes) => listener([...changedTypes]));
    await database.runTransaction((transaction) =>
      saveRecords(transaction, 'goal', [createGoal()]),
    );
    expect(listener).toHaveBeenCalledWith(['goal']);
  });

  it('reports no change after a rollback', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);
    await saveEntryAndFail(database);
    expect(listener).not.toHaveBeenCalled();
  });

  it('stores text without U+0000', async () => {
    const entry = createEntry({ body: 'before\0after' });
    const database = await createTestDatabase({ entry: [entry] });
    expect((await findRecord(database, 'entry', entry.id))?.body).toBe('beforeafter');
  });
});
