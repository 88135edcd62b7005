import { randomUUID } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { ApiError } from '../../errors/api-error.js';
import { VoiceTiming } from '../voice-timing.js';
import { voiceLeases } from './voice-leases.table.js';

const MAX_SESSION_COUNT = 2;

export interface VoiceLease {
  release: () => Promise<void>;
}

/** Limits a user's concurrent sessions across replicas. The leases of a crashed process expire. */
@Injectable()
export class VoiceLeaseService {
  private readonly logger = new Logger(VoiceLeaseService.name);

  constructor(
    private readonly database: Database,
    private readonly timing: VoiceTiming,
  ) {}

  /** The lease renews itself. `onLost` is called if it expired and another session replaced it. */
  async acquireLease(userId: string, onLost: (error: ApiError) => void): Promise<VoiceLease> {
    const leaseId = await this.insertLease(userId);
    const isThisLease = and(eq(voiceLeases.userId, userId), eq(voiceLeases.leaseId, leaseId));
    const logError = (error: unknown): void => this.logger.error(error);

    const renewLease = async (): Promise<void> => {
      const { rowCount } = await this.database
        .update(voiceLeases)
        .set({ expiresAt: this.getExpiry() })
        .where(isThisLease);
      if (rowCount === 0) onLost(createLimitError());
    };
    const timer = setInterval(
      () => void renewLease().catch(logError),
      this.timing.leaseRenewalIntervalMs,
    );

    return {
      release: async () => {
        clearInterval(timer);
        await this.database.delete(voiceLeases).where(isThisLease).catch(logError);
      },
    };
  }

  private async insertLease(userId: string): Promise<string> {
    const lease = { leaseId: randomUUID(), expiresAt: this.getExpiry() };
    for (let slotIndex = 0; slotIndex < MAX_SESSION_COUNT; slotIndex += 1) {
      const { rowCount } = await this.database
        .insert(voiceLeases)
        .values({ userId, slotIndex, ...lease })
        .onConflictDoUpdate({
          target: [voiceLeases.userId, voiceLeases.slotIndex],
          set: lease,
          setWhere: lte(voiceLeases.expiresAt, sql`now()`),
        });
      if (rowCount === 1) return lease.leaseId;
    }
    throw createLimitError();
  }

  /** Uses the database clock, so that clock skew between replicas has no effect. */
  private getExpiry(): SQL {
    return sql`now() + ${this.timing.leaseDurationMs} * interval '1 millisecond'`;
  }
}

function createLimitError(): ApiError {
  return new ApiError(
    'voice_session_limit',
    `A user can have at most ${MAX_SESSION_COUNT} concurrent voice sessions.`,
  );
}
