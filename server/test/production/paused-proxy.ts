import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

/** Passes requests to `targetServer` only after `resume()`, which keeps them in progress until then. */
export async function startPausedProxy(targetServer: Server) {
  const server = createServer();
  const resumed = once(server, 'resume');
  server.on('request', async (request, response) => {
    await resumed;
    targetServer.emit('request', request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    firstRequest: once(server, 'request'),
    resume: () => server.emit('resume'),
  };
}
