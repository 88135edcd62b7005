import { PlatformIdentityModule } from './auth/identity/platform-identity.module.js';
import { createApp } from './create-app.js';
import { exitOnStartupError } from './errors/exit-on-startup-error.js';
import { RedactingLogger } from './logging/redacting.logger.js';
import { startListening } from './start-listening.js';

const logger = new RedactingLogger({ json: true });

// Node's default handler prints the error's message, which can hold user text.
process.on('uncaughtException', (error) => {
  logger.fatal(error);
  process.exit(1);
});

try {
  const app = await createApp({ identityModule: PlatformIdentityModule.register(), logger });
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  logger.log(`Listening on ${await startListening(app)}`);
} catch (error) {
  exitOnStartupError(error);
}
