import { Inject, Injectable } from '@nestjs/common';
import { aiConfig, type AiConfig } from '../ai/ai.config.js';

/** The durations of a voice session. A provider, so that a test need not wait 30 minutes. */
@Injectable()
export class VoiceTiming {
  startTimeoutMs = 10_000;
  heartbeatIntervalMs = 5_000;
  warningDelayMs = 28 * 60_000;
  maxDurationMs = 30 * 60_000;
  /** The longest wait for the next event of a reply, or for the transcript of a user turn. */
  modelTimeoutMs: number;
  /** The longest wait, after the end, for the transcript and verdict of the last user turn. */
  drainTimeoutMs = 10_000;
  leaseRenewalIntervalMs = 15_000;
  leaseDurationMs = 45_000;

  constructor(@Inject(aiConfig.KEY) config: AiConfig) {
    this.modelTimeoutMs = config.timeoutMs;
  }
}
