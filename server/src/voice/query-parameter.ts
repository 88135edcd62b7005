import type { IncomingMessage } from 'node:http';

/** An upgrade request bypasses Express, so its query string arrives unparsed. */
export function readQueryParameter(request: IncomingMessage, name: string): string | null {
  return new URLSearchParams(request.url?.split('?')[1]).get(name);
}
