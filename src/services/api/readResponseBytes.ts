import { ApiError } from './ApiError';

/** On Android, `arrayBuffer()` resolves with a partial body after a connection loss or an abort. */
export async function readResponseBytes(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const expectedByteCount = Number(response.headers.get('Content-Length'));
  if (bytes.length < expectedByteCount) {
    throw new ApiError('network_error', `Received ${bytes.length} of ${expectedByteCount} bytes`);
  }
  return bytes;
}
