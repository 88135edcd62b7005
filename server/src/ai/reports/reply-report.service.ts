import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { desc } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { EncryptionService } from '../../encryption/encryption.service.js';
import { RateLimitService, type Quota } from '../../rate-limit/rate-limit.service.js';
import { replyReports } from './reply-reports.table.js';

// Separate from the AI quota, so that a user who has exhausted it can still report a reply.
const REPORT_QUOTA: Quota = {
  name: 'reply-report',
  limit: 50,
  durationSeconds: 24 * 60 * 60,
  errorCode: 'rate_limited',
};

interface ReplyReport {
  createdAt: Date;
  text: string;
}

function getAssociatedData(userId: string, id: string): string {
  return `reply-report:${userId}:${id}`;
}

@Injectable()
export class ReplyReportService {
  constructor(
    private readonly database: Database,
    private readonly encryptionService: EncryptionService,
    private readonly rateLimitService: RateLimitService,
  ) {}

  async saveReport(userId: string, text: string): Promise<void> {
    await this.rateLimitService.consumeQuota(REPORT_QUOTA, userId);
    const id = randomUUID();
    const encryptedText = this.encryptionService.encrypt(text, getAssociatedData(userId, id));
    await this.database.insert(replyReports).values({ userId, id, encryptedText });
  }

  /** Returns the newest reports of all users, without the reporter, for the operator's review. */
  async listLatestReports(limit: number): Promise<ReplyReport[]> {
    const rows = await this.database
      .select()
      .from(replyReports)
      .orderBy(desc(replyReports.createdAt))
      .limit(limit);
    return rows.map(({ userId, id, encryptedText, createdAt }) => ({
      createdAt,
      text: this.encryptionService.decrypt(encryptedText, getAssociatedData(userId, id)).toString(),
    }));
  }
}
