import { startTestApp } from '../support/test-app.js';

const server = await startTestApp({ databaseUrl: process.env.DATABASE_URL });
process.on('disconnect', () => process.exit());
process.send?.(server.url);
