import { SpeechBuffer } from '@/domain/audio/SpeechBuffer';
import { decodeWav } from '@/domain/audio/wav';
import type { PersonaId } from '@/domain/persona';
import type { Locale } from '@/domain/profile';
import type { OpenDirectory } from '@/platform/files';

import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import { readResponseBytes } from '../api/readResponseBytes';

interface SampleRequest {
  personaId: PersonaId;
  locale: Locale;
}

/** Downloads a sample once, and then reads it from the cache. It contains nothing personal. */
export async function loadPersonaSample(
  api: ApiClient,
  openDirectory: OpenDirectory,
  request: SampleRequest,
): Promise<SpeechBuffer> {
  const cache = openDirectory('cache', 'persona-samples');
  const fileName = `${request.personaId}-${request.locale}.wav`;
  if ((await cache.findUri(fileName)) === null)
    await cache.writeFile(fileName, await downloadSample(api, request));

  const speech = new SpeechBuffer();
  speech.appendSamples(decodeWav(await cache.readFile(fileName)));
  speech.markComplete();
  return speech;
}

async function downloadSample(
  api: ApiClient,
  { personaId, locale }: SampleRequest,
): Promise<Uint8Array<ArrayBuffer>> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const path = `/ai/personas/${personaId}/sample?locale=${locale}`;
  try {
    const response = await api.fetch(path, { signal });
    return await readResponseBytes(response);
  } catch (error) {
    if (!signal.aborted) throw error;
    throw new ApiError('timeout', `No response from ${path} within ${REQUEST_TIMEOUT_MS} ms`);
  }
}
