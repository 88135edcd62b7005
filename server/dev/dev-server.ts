import { createApp } from '../src/create-app.js';
import { RedactingLogger } from '../src/logging/redacting.logger.js';
import { startListening } from '../src/start-listening.js';
import { acceptQueryAccessToken } from './browser-socket-auth.js';
import { DEVELOPMENT_ENVIRONMENT, setEnvironmentDefaults } from './environment.js';
import { startFakeModelServer } from './fake-model/fake-model-server.js';
import { TestIdentityModule } from './test-identity.module.js';

const FAKE_CHUNK_INTERVAL_MS = 25;
const PREFLIGHT_MAX_AGE_SECONDS = 600;

/** Runs the server with test logins until the process receives SIGINT or SIGTERM. */
export async function runDevServer(): Promise<void> {
  // The listeners stay registered because npm forwards a second copy of the terminal's signal.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setEnvironmentDefaults({ ...DEVELOPMENT_ENVIRONMENT, SHUTDOWN_TIMEOUT_MS: '500' });
  const usesFakeModel = !process.env.AI_BASE_URL;
  if (usesFakeModel) {
    const fakeModel = await startFakeModelServer({
      port: Number(process.env.FAKE_MODEL_PORT ?? 0),
      chunkIntervalMs: FAKE_CHUNK_INTERVAL_MS,
    });
    Object.assign(process.env, fakeModel.environment);
  }

  const app = await createApp({
    identityModule: TestIdentityModule,
    logger: new RedactingLogger({ logLevels: ['warn', 'error', 'fatal'] }),
  });
  app.enableCors({ exposedHeaders: '*', maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  acceptQueryAccessToken(app.getHttpServer());
  console.log(`Norte API: ${await startListening(app)} (accepts test logins)`);
  console.log(`Model: ${process.env.AI_MODEL} at ${process.env.AI_BASE_URL}`);
  if (usesFakeModel) {
    console.log('Replies are canned. Set AI_BASE_URL, AI_API_KEY and AI_MODEL for a real model.');
  }

  await stopSignal;
  await app.close();
}
