import { deleteEntry } from '@/services/journal/deleteEntry';

import { addEntry, attachPhoto, JPEG_BYTES, readPhoto } from './journalActions';
import { setUpSyncFixture, syncInOrder } from './syncFixture';
import { dropRequest } from './testNetwork';

const { createDevicePair } = setUpSyncFixture();

async function createEntryWithPhoto() {
  const { phone, tablet } = await createDevicePair();
  const entryId = await addEntry(phone, 'A');
  return { phone, tablet, entryId, photoId: await attachPhoto(phone, entryId) };
}

it('downloads a photo only when it is requested', async () => {
  const { phone, tablet, photoId } = await createEntryWithPhoto();

  await syncInOrder(phone, tablet);

  expect(await tablet.account.photoFiles.listFileNames()).toEqual([]);
  expect(await readPhoto(tablet, photoId)).toEqual(JPEG_BYTES);
});

it('reports a photo as unavailable until its file is uploaded', async () => {
  const { phone, tablet, photoId } = await createEntryWithPhoto();

  await phone.service.syncRecords();
  await tablet.syncAll();

  expect(await readPhoto(tablet, photoId)).toBeNull();
});

it('shares one download between simultaneous requests', async () => {
  const { phone, tablet, photoId } = await createEntryWithPhoto();
  await syncInOrder(phone, tablet);
  tablet.network.routes = [];

  await Promise.all([readPhoto(tablet, photoId), readPhoto(tablet, photoId)]);

  expect(tablet.network.routes).toEqual([`GET /photos/${photoId}`]);
});

it('uploads the other photos when the server refuses several', async () => {
  const { phone, tablet, entryId, photoId } = await createEntryWithPhoto();
  for (let index = 0; index < 4; index++)
    await attachPhoto(phone, entryId, JPEG_BYTES.slice(0, 20));

  await phone.attemptSync();
  await tablet.syncAll();

  expect(await readPhoto(tablet, photoId)).toEqual(JPEG_BYTES);
  expect(phone.service.store.getState().queue.photos).toEqual({ pendingCount: 0, failedCount: 4 });
});

it('retries a failed upload after a restart', async () => {
  const { phone, tablet, photoId } = await createEntryWithPhoto();
  await phone.attemptSync((route, sendRequest) =>
    route.startsWith('PUT') ? dropRequest(route, sendRequest) : sendRequest(),
  );
  await phone.restartApp();

  await syncInOrder(phone, tablet);

  expect(await readPhoto(tablet, photoId)).toEqual(JPEG_BYTES);
});

it("removes a deleted entry's photo file from the other device", async () => {
  const { phone, tablet, entryId } = await createEntryWithPhoto();
  await syncInOrder(phone, tablet);

  await deleteEntry(tablet.account, entryId);
  await syncInOrder(tablet, phone);

  expect(await phone.account.photoFiles.listFileNames()).toEqual([]);
});

it('stores no file for a photo that is deleted during its download', async () => {
  const { phone, tablet, entryId, photoId } = await createEntryWithPhoto();
  await syncInOrder(phone, tablet);
  tablet.network.interceptor = async (_route, sendRequest) => {
    await deleteEntry(tablet.account, entryId);
    return sendRequest();
  };

  expect(await readPhoto(tablet, photoId)).toBeNull();
});
