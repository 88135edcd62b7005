import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestApp, type TestApp } from '../support/test-app.js';
import { signInTestUser, type TestUser } from '../support/test-user.js';
import { createJpeg, createUploadedPhoto, pushPhotoRecord, uploadPhoto } from './photo-requests.js';

/** One photo of this size fits in the test server's quota, and two do not. */
const LARGE_SIDE_LENGTH = 1100;

let server: TestApp;
let user: TestUser;

beforeAll(async () => {
  server = await startTestApp({ environment: { STORAGE_QUOTA_MB: '1' } });
});
beforeEach(async () => {
  user = await signInTestUser(server);
});
afterAll(() => server.close());

function deletePhotoRecord(id: string) {
  return pushPhotoRecord(user, { id, version: { phone: 2 }, payload: null });
}

describe('GET /photos/:id', () => {
  it('returns the uploaded bytes', async () => {
    const { id, jpeg } = await createUploadedPhoto(user);

    const response = await user.agent.get(`/photos/${id}`).expect('Content-Type', 'image/jpeg');

    expect(response.body).toEqual(jpeg);
  });

  it('answers not_found after the photo record is deleted', async () => {
    const { id } = await createUploadedPhoto(user);
    await deletePhotoRecord(id);

    const response = await user.agent.get(`/photos/${id}`);

    expect(response.body.code).toBe('not_found');
  });
});

describe('PUT /photos/:id', () => {
  it('refuses a late upload of a deleted photo', async () => {
    const id = await pushPhotoRecord(user);
    await deletePhotoRecord(id);

    const response = await uploadPhoto(user, id, await createJpeg());

    expect(response.body.code).toBe('not_found');
  });

  it.each<[string, (jpeg: Buffer) => Buffer | Promise<Buffer>]>([
    ['an empty body', () => Buffer.alloc(0)],
    ['a truncated JPEG', (jpeg) => jpeg.subarray(0, jpeg.length / 2)],
    ['a PNG', (jpeg) => sharp(jpeg).png().toBuffer()],
    ['a JPEG with too many pixels', (jpeg) => sharp(jpeg).resize(4100).toBuffer()],
  ])('refuses %s', async (_name, createBody) => {
    const body = await createBody(await createJpeg());

    const response = await uploadPhoto(user, await pushPhotoRecord(user), body);

    expect(response.body.code).toBe('invalid_photo');
  });

  it('refuses a body over 8 MB', async () => {
    const body = Buffer.alloc(8 * 1024 * 1024 + 1);

    const response = await uploadPhoto(user, await pushPhotoRecord(user), body);

    expect(response.body.code).toBe('payload_too_large');
  });

  it('refuses a photo that exceeds the storage quota', async () => {
    const { jpeg } = await createUploadedPhoto(user, LARGE_SIDE_LENGTH);

    const response = await uploadPhoto(user, await pushPhotoRecord(user), jpeg);

    expect(response.body.code).toBe('storage_quota_exceeded');
  });

  it('counts a repeated upload toward the quota once', async () => {
    const { id, jpeg } = await createUploadedPhoto(user, LARGE_SIDE_LENGTH);

    const response = await uploadPhoto(user, id, jpeg);

    expect(response.status).toBe(204);
  });

  it('reuses the storage of a deleted photo', async () => {
    const { id, jpeg } = await createUploadedPhoto(user, LARGE_SIDE_LENGTH);
    await deletePhotoRecord(id);

    const response = await uploadPhoto(user, await pushPhotoRecord(user), jpeg);

    expect(response.status).toBe(204);
  });
});
