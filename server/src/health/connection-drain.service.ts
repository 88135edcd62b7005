import type { Server } from 'node:http';
import { Inject, Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { httpConfig, type HttpConfig } from '../config/http.config.js';

const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * At shutdown Nest stops accepting connections and waits for the open ones. This closes each when
 * its response ends, and all that remain after SHUTDOWN_TIMEOUT_MS.
 */
@Injectable()
export class ConnectionDrainService implements BeforeApplicationShutdown {
  constructor(
    private readonly adapterHost: HttpAdapterHost,
    @Inject(httpConfig.KEY) private readonly config: HttpConfig,
  ) {}

  beforeApplicationShutdown(): void {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    // Without this, a busy keep-alive connection from a proxy would never become idle.
    server.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), this.config.shutdownTimeoutMs);
    server.once('close', () => {
      clearInterval(idleCheck);
      clearTimeout(deadline);
    });
  }
}
