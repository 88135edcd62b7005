import { databaseConfig } from '../src/database/database.config.js';
import { openPool } from '../src/database/open-pool.js';
import { exitOnStartupError } from '../src/errors/exit-on-startup-error.js';

// Runs before `npm run dev`, whose file watcher would keep running after a database error.
try {
  const pool = await openPool(databaseConfig());
  await pool.end();
} catch (error) {
  exitOnStartupError(error);
}
