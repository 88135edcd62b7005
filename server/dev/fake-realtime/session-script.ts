import type { RealtimeResponseStatus } from 'openai/resources/realtime/realtime';
import { z } from 'zod';
import { coachContextSchema } from '../../src/ai/coach-context.schema.js';
import { BYTES_PER_MS } from '../../src/voice/pcm-audio.js';
import { type FakePrompt, parsePrompt, readDataBlock } from '../fake-model/fake-prompt.js';
import { type SessionSettings, VOICE_NAMES } from './client-event.schema.js';
import { DIALOGUES, type Exchange } from './dialogue.js';
import { type SpeechChunk, synthesizeSpeech } from './speech-synthesizer.js';
import { VOICE_MARKERS, type VoiceMarkerName } from './voice-markers.js';

const LONG_REPLY_BYTES = 20_000 * BYTES_PER_MS;

/** What both sides say in one session, derived from the session's settings. */
export class SessionScript {
  private readonly prompt: FakePrompt;

  constructor(private readonly settings: SessionSettings) {
    this.prompt = parsePrompt(settings.instructions);
  }

  hasMarker(name: VoiceMarkerName): boolean {
    return this.settings.instructions.includes(VOICE_MARKERS[name]);
  }

  hasTurnMarker(name: VoiceMarkerName, exchangeIndex: number): boolean {
    return exchangeIndex === 0 && this.hasMarker(name);
  }

  getUserText(exchangeIndex: number): string {
    const { userText } = this.getExchange(exchangeIndex);
    if (exchangeIndex > 0) return userText;
    if (this.hasMarker('crisis')) return DIALOGUES[this.prompt.locale].crisisText;
    if (this.hasMarker('block')) return `${userText} [fake:block]`;
    if (this.hasMarker('classifierError')) return `${userText} [fake:classifier-error]`;
    if (this.hasMarker('summaryError')) return `${userText} [fake:error]`;
    return userText;
  }

  createSample(): SpeechChunk[] {
    return this.synthesizeText(readDataBlock(this.prompt, 'line', z.string()));
  }

  createGreeting(): SpeechChunk[] {
    const dialogue = DIALOGUES[this.prompt.locale];
    const name = /Your name is (\p{L}+)/u.exec(this.prompt.text)?.[1] ?? 'Norte';
    const { purpose } = readDataBlock(this.prompt, 'context', coachContextSchema);
    const purposeSentences = purpose ? [dialogue.formatPurpose(purpose.statement)] : [];
    return this.synthesizeText(
      [dialogue.formatIntroduction(name), ...purposeSentences, dialogue.openingQuestion].join(' '),
    );
  }

  createReply(exchangeIndex: number): SpeechChunk[] {
    return this.synthesizeText(this.getExchange(exchangeIndex).coachText);
  }

  getReplyStatus(exchangeIndex: number): RealtimeResponseStatus {
    if (this.hasTurnMarker('contentFilter', exchangeIndex)) {
      return { type: 'incomplete', reason: 'content_filter' };
    }
    if (this.hasTurnMarker('replyError', exchangeIndex)) {
      return { type: 'failed', error: { type: 'server_error' } };
    }
    return { type: 'completed' };
  }

  private getExchange(exchangeIndex: number): Exchange {
    const { exchanges } = DIALOGUES[this.prompt.locale];
    return exchanges[exchangeIndex % exchanges.length] ?? exchanges[0];
  }

  private synthesizeText(text: string): SpeechChunk[] {
    const pitchHz = 130 + 10 * VOICE_NAMES.indexOf(this.settings.audio.output.voice);
    const chunks = synthesizeSpeech(text, pitchHz);
    const byteCount = chunks.reduce((sum, chunk) => sum + chunk.audio.length, 0);
    return this.hasMarker('longReply') && byteCount < LONG_REPLY_BYTES
      ? this.synthesizeText(`${text} ${DIALOGUES[this.prompt.locale].fillerText}`)
      : chunks;
  }
}
