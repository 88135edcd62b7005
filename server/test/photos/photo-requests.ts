import sharp from 'sharp';
import type { DeletionQuery, SyncRecord } from '../../src/sync/sync.schemas.js';
import type { TestUser } from '../support/test-user.js';
import { createRecord, pushRecords } from '../sync/sync-requests.js';

export function createJpeg(sideLength = 64): Promise<Buffer> {
  return sharp({
    create: {
      width: sideLength,
      height: sideLength,
      channels: 3,
      background: 'gray',
      noise: { type: 'gaussian', mean: 128, sigma: 60 },
    },
  })
    .jpeg()
    .toBuffer();
}

export async function pushPhotoRecord(user: TestUser, overrides: Partial<SyncRecord> = {}) {
  const record = createRecord({ type: 'photo', payload: { width: 64, height: 64 }, ...overrides });
  await pushRecords(user, [record]);
  return record.id;
}

export function uploadPhoto(user: TestUser, id: string, body: Buffer, query: DeletionQuery = {}) {
  return user.agent.put(`/photos/${id}`).query(query).type('image/jpeg').send(body);
}

export async function createUploadedPhoto(user: TestUser, sideLength?: number) {
  const id = await pushPhotoRecord(user);
  const jpeg = await createJpeg(sideLength);
  await uploadPhoto(user, id, jpeg).expect(204);
  return { id, jpeg };
}
