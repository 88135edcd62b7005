import { exitOnStartupError } from '../src/errors/exit-on-startup-error.js';
import { runDevServer } from './dev-server.js';
import { HIGH_RATE_LIMIT_ENVIRONMENT, setEnvironmentDefaults } from './environment.js';
import { createTemporaryDatabase } from './temporary-database.js';

/** The dev server for the app's tests: loopback only, on a database that is dropped at exit. */
async function runTemporaryServer(): Promise<void> {
  const database = await createTemporaryDatabase();
  Object.assign(process.env, { DATABASE_URL: database.url, HOST: '127.0.0.1' });
  setEnvironmentDefaults(HIGH_RATE_LIMIT_ENVIRONMENT);
  // Tests expect the canned replies, also when the developer's shell names a real model.
  delete process.env.AI_BASE_URL;
  try {
    await runDevServer();
  } finally {
    await database.drop();
  }
}

await runTemporaryServer().catch(exitOnStartupError);
process.exit();
