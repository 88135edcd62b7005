// The app cannot read .sql files at run time, so drizzle-kit's output is bundled as JSON.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
const scripts = migrations.map((migration) => migration.sql.join(''));
writeFileSync(`${MIGRATIONS_DIRECTORY}/bundle.json`, `${JSON.stringify(scripts, null, 2)}\n`);
