import { findRecord, saveRecords } from '@/database/records';
import { RECORD_TABLES } from '@/database/recordTables';
import type { Entry } from '@/domain/entry';
import { getPhotoFileName } from '@/domain/photo';
import type { RecordByType, RecordType } from '@/domain/records';

import { saveRecordSet } from '../../dev/recordSet';
import { createEntry, createPhoto } from '../factories';
import type { TestDevice } from './TestDevice';

/** A valid JPEG of one gray pixel. */
export const JPEG_BYTES = Uint8Array.from(
  Buffer.from(
    '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
    'base64',
  ),
);

export async function addEntry({ account }: TestDevice, body: string) {
  const entry = createEntry({ body });
  await saveRecordSet(account.database, { entry: [entry] });
  return entry.id;
}

export async function addEntries({ account }: TestDevice, entryCount: number) {
  const entries = Array.from({ length: entryCount }, () => createEntry());
  await saveRecordSet(account.database, { entry: entries });
  return entries.map(({ id }) => id);
}

export function editEntry({ account }: TestDevice, entryId: string, changes: Partial<Entry>) {
  return account.database.runTransaction(async (transaction) => {
    const entry = await findRecord(transaction, 'entry', entryId);
    if (!entry) throw new Error(`Entry ${entryId} does not exist`);
    await saveRecords(transaction, 'entry', [{ ...entry, ...changes }]);
  });
}

export async function attachPhoto(device: TestDevice, entryId: string, bytes = JPEG_BYTES) {
  const { database, photoFiles } = device.account;
  const photo = createPhoto({ entryId });
  const entry = await findRecord(database, 'entry', entryId);
  await photoFiles.writeFile(getPhotoFileName(photo.id), bytes);
  await editEntry(device, entryId, { photoIds: [...(entry?.photoIds ?? []), photo.id] });
  await saveRecordSet(database, { photo: [photo] });
  return photo.id;
}

export async function listRecords<Type extends RecordType>({ account }: TestDevice, type: Type) {
  const { table } = RECORD_TABLES[type as RecordType];
  const rows = await account.database.client.select().from(table).orderBy(table.id);
  return rows as RecordByType[Type][];
}

/** Returns the bodies of all entries and of all revisions, sorted. */
export async function readJournal(device: TestDevice) {
  const listBodies = async (type: 'entry' | 'entryRevision') =>
    (await listRecords(device, type)).map(({ body }) => body).sort();
  return { entries: await listBodies('entry'), revisions: await listBodies('entryRevision') };
}

/** Returns the photo's bytes, downloading them if necessary, or null if they are unavailable. */
export async function readPhoto({ account, service }: TestDevice, photoId: string) {
  const uri = await service.photos.ensurePhotoFile(photoId);
  return uri === null ? null : account.photoFiles.readFile(getPhotoFileName(photoId));
}
