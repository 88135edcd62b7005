import { exitOnStartupError } from '../src/errors/exit-on-startup-error.js';
import { runDevServer } from './dev-server.js';

await runDevServer().catch(exitOnStartupError);
process.exit();
