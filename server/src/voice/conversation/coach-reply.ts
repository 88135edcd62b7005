import type { ConversationItemTruncateEvent } from 'openai/resources/realtime/realtime';
import { BYTES_PER_MS } from '../pcm-audio.js';
import type { Turn } from './transcript.js';

/** One model response, with the amount of audio relayed for each of its items. */
export class CoachReply {
  /** Set by an interruption or a block. Output that is still in transit is then dropped. */
  isStopped = false;
  private readonly byteCountByItemId = new Map<string, number>();
  private totalByteCount = 0;

  constructor(readonly turn: Turn) {}

  get hasAudio(): boolean {
    return this.byteCountByItemId.size > 0;
  }

  recordAudio(itemId: string, byteCount: number): void {
    this.byteCountByItemId.set(itemId, (this.byteCountByItemId.get(itemId) ?? 0) + byteCount);
    this.totalByteCount += byteCount;
  }

  /** One event for each item that was not played to its end. */
  createTruncateEvents(playedMs: number): ConversationItemTruncateEvent[] {
    const events: ConversationItemTruncateEvent[] = [];
    let remainingMs = playedMs;
    for (const [itemId, byteCount] of this.byteCountByItemId) {
      const durationMs = byteCount / BYTES_PER_MS;
      if (remainingMs < durationMs) {
        events.push({
          type: 'conversation.item.truncate',
          item_id: itemId,
          content_index: 0,
          audio_end_ms: Math.floor(remainingMs),
        });
      }
      remainingMs = Math.max(0, remainingMs - durationMs);
    }
    return events;
  }

  /** The protocol has no word timestamps, so this assumes a constant speech rate. */
  estimatePlayedText(playedMs: number): string {
    const words = this.turn.text.split(' ');
    const playedFraction = (playedMs * BYTES_PER_MS) / this.totalByteCount;
    const wordCount = Math.ceil(words.length * playedFraction);
    if (wordCount >= words.length) return this.turn.text;
    const playedText = words.slice(0, wordCount).join(' ');
    return playedText === '' ? '' : playedText.replace(/[.,;:]?$/, '…');
  }
}
