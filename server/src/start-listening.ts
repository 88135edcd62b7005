import type { INestApplication } from '@nestjs/common';
import { httpConfig, type HttpConfig } from './config/http.config.js';
import { StartupError } from './errors/startup-error.js';

/** Listens on HOST and PORT, and returns the server's URL. An empty host means every interface. */
export async function startListening(app: INestApplication): Promise<string> {
  const { port, host = '' } = app.get<HttpConfig>(httpConfig.KEY);
  await app.listen(port, host).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new StartupError(`Port ${port} is in use. Stop the other process or set PORT.`)
      : error;
  });
  return app.getUrl();
}
