import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database.js';
import { StartupError } from '../errors/startup-error.js';
import { EncryptionService } from './encryption.service.js';
import { keyChecks } from './key-checks.table.js';

const ASSOCIATED_DATA = 'key-check';

/** Refuses to start with another key, which would write rows that the right key cannot read. */
@Injectable()
export class KeyCheckService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly encryptionService: EncryptionService,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.database
      .insert(keyChecks)
      .values({ id: 1, encryptedValue: this.encryptionService.encrypt('', ASSOCIATED_DATA) })
      .onConflictDoNothing();
    for (const { encryptedValue } of await this.database.select().from(keyChecks)) {
      try {
        this.encryptionService.decrypt(encryptedValue, ASSOCIATED_DATA);
      } catch {
        throw new StartupError('DATA_ENCRYPTION_KEY is not the key that encrypted this database.');
      }
    }
  }
}
