import { getCheckpoint } from '@/database/repositories/syncCheckpointRepository';

import { readResponseBytes } from '../api/readResponseBytes';
import type { ApiSchemas } from '../api/types';
import type { SyncContext } from './syncContext';

/** A full page or a photo takes longer than the default timeout on a slow connection. */
const TRANSFER_TIMEOUT_MS = 120_000;

export type SyncRecord = ApiSchemas['SyncRecord'];
export type DataDeletion = ApiSchemas['DataDeletion'];

export async function requestPush(
  { api, database }: SyncContext,
  records: SyncRecord[],
): Promise<ApiSchemas['PushResponse']> {
  const { tag, dataDeletedAt } = await getCheckpoint(database);
  const request: ApiSchemas['PushRequest'] = { records };
  const options = { params: { since: tag, dataDeletedAt }, timeout: TRANSFER_TIMEOUT_MS };
  return (await api.http.post<ApiSchemas['PushResponse']>('/sync/push', request, options)).data;
}

export async function requestPull(
  { api }: SyncContext,
  params: { since: string | null; dataDeletedAt: number | null },
): Promise<ApiSchemas['PullResponse']> {
  return (await api.http.get<ApiSchemas['PullResponse']>('/sync/pull', { params })).data;
}

export async function requestPhotoUpload(
  context: SyncContext,
  photoId: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  await context.api.fetch(await getPhotoPath(context, photoId), {
    method: 'PUT',
    headers: { 'Content-Type': 'image/jpeg' },
    body: bytes,
    signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS),
  });
}

export async function requestPhotoDownload(
  context: SyncContext,
  photoId: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await context.api.fetch(await getPhotoPath(context, photoId), {
    signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS),
  });
  return readResponseBytes(response);
}

export async function requestLastDeletion({ api }: SyncContext): Promise<DataDeletion> {
  return (await api.http.get<DataDeletion>('/me/data')).data;
}

/** With `before`, repeats the deletion that was made at that time. */
export async function requestDataDeletion(
  { api }: SyncContext,
  before?: number,
): Promise<DataDeletion> {
  return (await api.http.delete<DataDeletion>('/me/data', { params: { before } })).data;
}

async function getPhotoPath({ database }: SyncContext, photoId: string): Promise<string> {
  const { dataDeletedAt } = await getCheckpoint(database);
  return `/photos/${photoId}${dataDeletedAt === null ? '' : `?dataDeletedAt=${dataDeletedAt}`}`;
}
