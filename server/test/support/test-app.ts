import type { LoggerService } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DEVELOPMENT_ENVIRONMENT, HIGH_RATE_LIMIT_ENVIRONMENT } from '../../dev/environment.js';
import { createTemporaryDatabase } from '../../dev/temporary-database.js';
import { TestIdentityModule } from '../../dev/test-identity.module.js';
import type { IdentityModule } from '../../src/auth/auth.module.js';
import { createApp } from '../../src/create-app.js';
import { Database } from '../../src/database/database.js';
import { RedactingLogger } from '../../src/logging/redacting.logger.js';

/** Satisfies validation in tests that call no model. Nothing can listen on port 0. */
const UNUSED_MODEL_ENVIRONMENT = {
  AI_BASE_URL: 'http://127.0.0.1:0/v1',
  AI_API_KEY: 'unused',
  AI_MODEL: 'unused',
};

interface TestAppOptions {
  environment?: Record<string, string>;
  /** An existing database, for a second replica. The default is a new temporary database. */
  databaseUrl?: string;
  identityModule?: IdentityModule;
  logger?: LoggerService;
}

export interface TestApp {
  app: NestExpressApplication;
  url: string;
  database: Database;
  databaseUrl: string;
  close(): Promise<void>;
}

/** Starts the server on a free loopback port. Calls must not overlap: they replace `process.env`. */
export async function startTestApp({
  environment,
  databaseUrl,
  identityModule = TestIdentityModule,
  logger = new RedactingLogger({ logLevels: process.env.TEST_LOGS ? ['warn', 'error'] : [] }),
}: TestAppOptions = {}): Promise<TestApp> {
  const database = databaseUrl
    ? { url: databaseUrl, drop: async () => {} }
    : await createTemporaryDatabase();

  // Only PostgreSQL's own variables are inherited, so a developer's settings cannot alter a test.
  const originalEnvironment = process.env;
  process.env = {
    ...Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('PG'))),
    ...DEVELOPMENT_ENVIRONMENT,
    ...HIGH_RATE_LIMIT_ENVIRONMENT,
    ...UNUSED_MODEL_ENVIRONMENT,
    ...environment,
    DATABASE_URL: database.url,
  };
  try {
    const app = await createApp({ identityModule, logger });
    await app.listen(0, '127.0.0.1');
    return {
      app,
      url: await app.getUrl(),
      database: app.get(Database),
      databaseUrl: database.url,
      async close() {
        app.getHttpServer().closeAllConnections();
        await app.close();
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop();
    throw error;
  } finally {
    process.env = originalEnvironment;
  }
}
