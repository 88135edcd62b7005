import { findMetadata } from '@/database/repositories/syncMetadataRepository';
import { ENTRY_MAX_PHOTO_COUNT } from '@/domain/entry';
import { deleteEntry } from '@/services/journal/deleteEntry';
import { restoreEntryRevision } from '@/services/sync/entryRevisions';

import { addEntry, attachPhoto, editEntry, listRecords } from './journalActions';
import type { TestDevice } from './TestDevice';

interface SavedText {
  entryId: string;
  deviceId: string;
  updatedAt: number;
}

/** Performs a user's actions, and tracks the texts that the user has not replaced or deleted. */
export class JournalModel {
  private readonly requiredTexts = new Map<string, SavedText>();
  private textCount = 0;

  listRequiredTexts() {
    return [...this.requiredTexts.keys()];
  }

  async addEntry(device: TestDevice) {
    const body = this.createText();
    await this.requireText(device, await addEntry(device, body), body);
  }

  async editEntry(device: TestDevice, index: number) {
    const entry = selectItem(await listEntries(device), index);
    if (!entry) return;
    const body = this.createText();
    await editEntry(device, entry.id, { body });
    this.requiredTexts.delete(entry.body);
    await this.requireText(device, entry.id, body);
  }

  async attachPhoto(device: TestDevice, index: number) {
    const entry = selectItem(await listEntries(device), index);
    if (entry && entry.photoIds.length < ENTRY_MAX_PHOTO_COUNT) await attachPhoto(device, entry.id);
  }

  async restoreRevision(device: TestDevice, index: number) {
    const revision = selectItem(sortByBody(await listRecords(device, 'entryRevision')), index);
    const hasEntry = (await listEntries(device)).some(({ id }) => id === revision?.entryId);
    if (revision && hasEntry) await restoreEntryRevision(device.account, revision);
  }

  /** A deletion covers the entry's texts that were written on this device or have reached it. */
  async deleteEntry(device: TestDevice, index: number) {
    const entry = selectItem(await listEntries(device), index);
    if (!entry) return;
    const knownWrites = {
      ...(await getEntryMetadata(device, entry.id)).baseVersion,
      [await device.getDeviceId()]: Infinity,
    };
    for (const [body, { entryId, deviceId, updatedAt }] of this.requiredTexts) {
      const isKnown = updatedAt <= (knownWrites[deviceId] ?? 0);
      if (entryId === entry.id && isKnown) this.requiredTexts.delete(body);
    }
    await deleteEntry(device.account, entry.id);
  }

  private createText() {
    return `Text ${++this.textCount}`;
  }

  private async requireText(device: TestDevice, entryId: string, body: string) {
    const { updatedAt } = await getEntryMetadata(device, entryId);
    this.requiredTexts.set(body, { entryId, deviceId: await device.getDeviceId(), updatedAt });
  }
}

function selectItem<Item>(items: Item[], index: number) {
  return items[index % items.length];
}

/** Ids are random, so ordering by text keeps a seed reproducible. */
function sortByBody<Item extends { body: string }>(items: Item[]) {
  return items.sort((first, second) => first.body.localeCompare(second.body));
}

async function listEntries(device: TestDevice) {
  return sortByBody(await listRecords(device, 'entry'));
}

async function getEntryMetadata({ account }: TestDevice, entryId: string) {
  const metadata = (await findMetadata(account.database, 'entry', [entryId])).get(entryId);
  if (!metadata) throw new Error(`Entry ${entryId} has no sync metadata`);
  return metadata;
}
