import { readResponseBytes } from './readResponseBytes';

function createResponse(contentLength: number) {
  return new Response(Uint8Array.of(1, 2), {
    headers: { 'Content-Length': String(contentLength) },
  });
}

describe('readResponseBytes', () => {
  it('returns a complete body', async () => {
    expect([...(await readResponseBytes(createResponse(2)))]).toEqual([1, 2]);
  });

  it('rejects a body that is shorter than its Content-Length', async () => {
    await expect(readResponseBytes(createResponse(3))).rejects.toMatchObject({
      code: 'network_error',
    });
  });
});
