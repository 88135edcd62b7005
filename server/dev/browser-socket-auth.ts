import type { IncomingMessage, Server } from 'node:http';
import { readQueryParameter } from '../src/voice/query-parameter.js';

/**
 * A browser's WebSocket cannot set headers, so the browser preview sends `?access_token=`.
 * Production does not accept that, because proxies log URLs.
 */
export function acceptQueryAccessToken(httpServer: Server): void {
  httpServer.prependListener('upgrade', (request: IncomingMessage) => {
    const token = readQueryParameter(request, 'access_token');
    if (token) request.headers.authorization = `Bearer ${token}`;
  });
}
