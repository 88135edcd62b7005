import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { SignInAdapter } from '@/platform/signIn/types';
import type { SqliteConnection } from '@/platform/sqlite';
import type { Account } from '@/services/account/account';
import { openAccountStorage } from '@/services/account/accountStorage';
import { createApiClient } from '@/services/api/apiClient';
import { requestSession, type Session } from '@/services/auth/session';
import { createSyncService } from '@/services/sync/createSyncService';
import { loadDeviceId } from '@/services/sync/deviceId';
import type { SyncService } from '@/services/sync/SyncService';

import { createMemoryDirectory, createMemoryStorage } from '../fakes/storage';
import { openNodeSqliteConnection } from '../sqlite';
import { forwardRequest, TestNetwork, type Interceptor } from './testNetwork';

/** The app's real storage and sync service, on SQLite files in a temporary directory. */
export class TestDevice {
  readonly directory = mkdtempSync(path.join(tmpdir(), 'norte-device-'));
  readonly network: TestNetwork;
  /** When this reaches 0, every SQL query fails until `restartApp`, as if the process had ended. */
  remainingQueryCount = Infinity;
  private subject = '';
  private running?: { account: Account; service: SyncService };
  private readonly platform;

  constructor(apiUrl: string) {
    const photoDirectories: Record<string, Account['photoFiles']> = {};
    this.network = new TestNetwork(apiUrl);
    this.platform = {
      network: this.network,
      keyValueStorage: createMemoryStorage(),
      secureStorage: createMemoryStorage(),
      signIn: {
        provider: 'google',
        isCredentialActive: async () => true,
        requestCredential: async () => ({
          identityToken: `test-login:${this.subject}`,
          providerUserId: this.subject,
        }),
      } satisfies SignInAdapter,
      createId: () => randomUUID(),
      openDirectory: (_location: string, name: string) =>
        (photoDirectories[name] ??= createMemoryDirectory()),
      openSqliteConnection: async (fileName: string) => this.openConnection(fileName),
    };
  }

  get account() {
    return this.getRunningApp().account;
  }

  get service() {
    return this.getRunningApp().service;
  }

  getDeviceId() {
    return loadDeviceId(this.platform);
  }

  async signIn(subject = this.subject) {
    this.subject = subject;
    const session = await requestSession(this.platform);
    if (session) await this.openApp(session);
  }

  restartApp(sessionToken = this.account.session.sessionToken) {
    return this.openApp({ ...this.account.session, sessionToken });
  }

  async syncAll() {
    await this.service.syncRecords();
    await this.service.uploadPhotos();
  }

  /** Syncs through `interceptor` and ignores a failure. */
  async attemptSync(interceptor: Interceptor = forwardRequest) {
    this.network.interceptor = interceptor;
    await this.syncAll().catch(() => undefined);
    this.network.interceptor = forwardRequest;
  }

  async removeFiles() {
    await this.running?.account.database.close();
    rmSync(this.directory, { recursive: true });
  }

  private async openApp(session: Session) {
    await this.running?.account.database.close();
    this.remainingQueryCount = Infinity;
    const account = {
      ...(await openAccountStorage(this.platform, session.userId)),
      session,
      api: createApiClient(this.network, session),
      createId: this.platform.createId,
    };
    const service = await createSyncService(this.platform, account, async () => {});
    this.running = { account, service };
  }

  private openConnection(fileName: string): SqliteConnection {
    const connection = openNodeSqliteConnection(path.join(this.directory, fileName));
    return {
      ...connection,
      query: (sql, parameters) =>
        this.remainingQueryCount-- > 0
          ? connection.query(sql, parameters)
          : Promise.reject(new Error('The process was terminated')),
    };
  }

  private getRunningApp() {
    if (!this.running) throw new Error('TestDevice requires a prior call to signIn');
    return this.running;
  }
}
