import type { FakeItem } from './fake-response.js';
import type { ServerEvent } from './server-events.js';
import { splitWords } from './speech-synthesizer.js';

/** The transcription events of one user item. */
export class FakeTranscription {
  private readonly remainingWords: string[];
  private isFinished = false;

  constructor(
    readonly item: FakeItem,
    private readonly sendEvent: (event: ServerEvent) => void,
  ) {
    this.remainingWords = splitWords(item.text);
  }

  sendWords(wordCount: number): void {
    for (const delta of this.remainingWords.splice(0, wordCount)) {
      this.sendEvent({
        type: 'conversation.item.input_audio_transcription.delta',
        item_id: this.item.id,
        content_index: 0,
        delta,
      });
    }
  }

  complete(): void {
    if (this.isFinished) return;
    this.isFinished = true;
    this.sendWords(Infinity);
    this.sendEvent({
      type: 'conversation.item.input_audio_transcription.completed',
      item_id: this.item.id,
      content_index: 0,
      transcript: this.item.text,
      usage: { type: 'duration', seconds: this.item.audioMs / 1000 },
    });
  }

  fail(): void {
    this.isFinished = true;
    this.sendEvent({
      type: 'conversation.item.input_audio_transcription.failed',
      item_id: this.item.id,
      content_index: 0,
      error: { type: 'transcription_error', code: 'audio_unintelligible' },
    });
  }

  /** Ends the transcription without any event. */
  cancel(): void {
    this.isFinished = true;
  }
}
