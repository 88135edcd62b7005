import { StartupError } from '../errors/startup-error.js';

export function createConnectionError(cause: NodeJS.ErrnoException): StartupError {
  // A host with several addresses fails with an AggregateError, which has a code but no message.
  const reason = cause.message || cause.code;
  return new StartupError(
    `Cannot connect to PostgreSQL: ${reason}. Check that it is running and that DATABASE_URL is correct.`,
    { cause },
  );
}
