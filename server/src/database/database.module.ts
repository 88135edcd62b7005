import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import { databaseConfig } from './database.config.js';
import { Database } from './database.js';
import { openPool } from './open-pool.js';

@Global()
@Module({
  imports: [ConfigModule.forFeature(databaseConfig)],
  providers: [
    { provide: Pool, inject: [databaseConfig.KEY], useFactory: openPool },
    { provide: Database, inject: [Pool], useFactory: (pool: Pool): Database => drizzle(pool) },
  ],
  exports: [Pool, Database],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
