import { Injectable } from '@nestjs/common';
import { ProviderTokenService } from '../auth/provider-token.service.js';
import { SessionService } from '../auth/session.service.js';
import { Database, type Transaction } from '../database/database.js';
import { SyncStateService } from '../sync/sync-state.service.js';
import { AccountRepository } from './account.repository.js';
import type { DataDeletion } from './account.schemas.js';

@Injectable()
export class AccountService {
  constructor(
    private readonly accountRepository: AccountRepository,
    private readonly database: Database,
    private readonly providerTokenService: ProviderTokenService,
    private readonly sessionService: SessionService,
    private readonly syncStateService: SyncStateService,
  ) {}

  async getDataDeletion(userId: string): Promise<DataDeletion> {
    const dataDeletedAt = await this.syncStateService.getDataDeletedAt(userId);
    return { dataDeletedAt, serverTime: Date.now() };
  }

  deleteData(userId: string): Promise<void> {
    return this.database.transaction((transaction) => this.eraseData(transaction, userId));
  }

  /** Applies a deletion that a device knows of and the database has lost. Later records remain. */
  repeatDeletion(userId: string, dataDeletedAt: number): Promise<void> {
    return this.database.transaction(async (transaction) => {
      const previousDeletedAt = await this.syncStateService.lockUser(transaction, userId);
      if (dataDeletedAt > (previousDeletedAt ?? 0)) {
        await this.accountRepository.deleteDataBefore(transaction, userId, dataDeletedAt);
        await this.accountRepository.saveDataDeletedAt(transaction, userId, dataDeletedAt);
      }
    });
  }

  async deleteAccount(userId: string): Promise<void> {
    // Revocation comes first: if it fails, nothing is deleted and the request can be retried.
    await this.providerTokenService.revokeRefreshToken(userId);
    await this.database.transaction(async (transaction) => {
      await this.eraseData(transaction, userId);
      await this.sessionService.revokeAllSessions(userId, transaction);
    });
  }

  private async eraseData(transaction: Transaction, userId: string): Promise<void> {
    const previousDeletedAt = await this.syncStateService.lockUser(transaction, userId);
    const dataDeletedAt = Math.max(Date.now(), (previousDeletedAt ?? 0) + 1);
    await this.accountRepository.deleteAllData(transaction, userId);
    await this.accountRepository.saveDataDeletedAt(transaction, userId, dataDeletedAt);
  }
}
