import { createStore, type StoreApi } from 'zustand';

import { SpeechBuffer } from '@/domain/audio/SpeechBuffer';
import type { PersonaId } from '@/domain/persona';
import type { Locale } from '@/domain/profile';
import { VOICE_SESSION_MAX_DURATION_MS } from '@/domain/voiceSession';
import type { PlatformServices } from '@/platform/PlatformServices';

import type { Account } from '../account/account';
import { ApiError } from '../api/ApiError';
import type { ApiSchemas } from '../api/types';
import { assertAiConsent } from '../coach/aiConsent';
import { buildCoachContext } from '../coach/coachContext';
import { ConversationAudio } from './ConversationAudio';
import {
  applyTranscriptEvent,
  createInitialState,
  findBlockedTurnIndex,
  isFinished,
  type ConversationState,
  type EndReason,
  type PauseReason,
} from './conversationState';
import { persistConversation } from './persistConversation';
import { VoiceConnection } from './VoiceConnection';

/** The longest wait, after the end, for the last turn, its safety verdict and the summary. */
const SUMMARY_TIMEOUT_MS = 15_000;

const LISTENING_STATE = { phase: 'listening', reply: null } as const;

interface ConversationOptions {
  account: Pick<Account, 'api' | 'database' | 'createId'>;
  platform: Pick<PlatformServices, 'voice' | 'lifecycle' | 'setKeepAwake'>;
  personaId: PersonaId;
  locale: Locale;
  /** Called when the conversation goes live and when it finishes. */
  playHaptic: () => void;
}

/** One spoken conversation, from connecting to the release of the socket and the audio device. */
export class Conversation {
  readonly store: StoreApi<ConversationState>;
  readonly audio: ConversationAudio;
  private connection: VoiceConnection | null = null;
  /** Enforces the time limit while live, and the summary timeout afterwards. */
  private deadlineTimer?: ReturnType<typeof setTimeout>;
  private unsubscribeFromLifecycle?: () => void;

  constructor(private readonly options: ConversationOptions) {
    const { account, platform, personaId } = options;
    this.store = createStore(() => createInitialState(account.createId(), personaId));
    this.audio = new ConversationAudio(platform.voice.audio, {
      onSamples: (samples, isMicrophoneSilent) => {
        this.connection?.sendAudio(samples);
        if (isMicrophoneSilent !== this.state.isMicrophoneSilent)
          this.store.setState({ isMicrophoneSilent });
      },
      onReplyPlayed: ({ turnIndex }) => {
        this.connection?.sendEvent({ type: 'played', turnIndex });
        this.store.setState(LISTENING_STATE);
      },
      onDeviceLost: (reason) => this.pause(reason),
    });
    this.store.subscribe((state) => this.audio.applyState(state));
    persistConversation(account.database, this.store);
  }

  get state(): ConversationState {
    return this.store.getState();
  }

  async start(): Promise<void> {
    const { account, platform, personaId, locale } = this.options;
    platform.setKeepAwake(true);
    this.unsubscribeFromLifecycle = platform.lifecycle.subscribe((appState) => {
      if (appState === 'background') this.pause('background');
    });
    try {
      await assertAiConsent(account);
      const { context } = await buildCoachContext(account.database);
      if (this.state.isClosed) return;
      this.connection = new VoiceConnection({
        api: account.api,
        openSocket: platform.voice.openSocket,
        personaId,
        startEvent: { type: 'start', locale, context },
        onEvent: (event) => this.handleEvent(event),
        onAudio: (samples) => this.state.reply?.speech.appendSamples(samples),
        onDisconnect: (error) => this.handleError(error),
      });
    } catch (error) {
      this.handleError(error);
    }
  }

  setMuted(isMuted: boolean): void {
    this.store.setState({ isMuted, isMicrophoneSilent: false });
    if (isMuted) this.connection?.sendEvent({ type: 'mute' });
  }

  interruptReply(): void {
    if (!this.state.reply) return;
    const { turnIndex, speech } = this.state.reply;
    this.connection?.sendEvent({ type: 'interrupt', turnIndex, playedMs: speech.playedMs });
    this.store.setState(LISTENING_STATE);
  }

  /** Stops capture and holds the reply. Only `resume` turns the microphone on again. */
  pause(pauseReason: PauseReason): void {
    if (isFinished(this.state)) return;
    this.store.setState({ pauseReason, isMicrophoneSilent: false });
    this.connection?.sendEvent({ type: 'mute' });
  }

  resume(): void {
    this.store.setState({ pauseReason: null });
  }

  dismissCrisis(): void {
    this.store.setState({ isCrisis: false });
  }

  /** Releases the microphone at once. The socket stays open for the summary. */
  end(endReason: EndReason = 'user'): void {
    if (this.state.status === 'connecting') return this.close();
    if (isFinished(this.state)) return;
    this.interruptReply();
    this.connection?.sendEvent({ type: 'end' });
    this.finishSession({ status: 'ended', endReason });
  }

  /** Releases everything without waiting for the summary. Every exit leads here. */
  close(): void {
    if (this.state.isClosed) return;
    this.finishSession({ status: 'ended', endReason: 'user' });
    clearTimeout(this.deadlineTimer);
    this.connection?.close();
    this.store.setState({ isClosed: true });
  }

  private handleEvent(event: ApiSchemas['VoiceServerEvent']): void {
    switch (event.type) {
      case 'partial':
      case 'final':
        return this.store.setState({ turns: applyTranscriptEvent(this.state.turns, event) });
      case 'blocked':
        return this.store.setState({
          ...LISTENING_STATE,
          blockedTurnIndex: findBlockedTurnIndex(this.state.turns),
          ...(event.crisis ? { isCrisis: true } : { turnRejection: 'blocked' }),
        });
      case 'summary':
        this.store.setState({ summary: event.text });
        return this.close();
      case 'error':
        return this.handleError(new ApiError(event.code, event.message));
      default:
        if (!isFinished(this.state)) this.handleLiveEvent(event);
    }
  }

  /** These events can still be in transit when the person ends the conversation. */
  private handleLiveEvent(event: ApiSchemas['VoiceServerEvent']): void {
    switch (event.type) {
      case 'ready':
        this.deadlineTimer = setTimeout(
          () => this.end('time_limit'),
          VOICE_SESSION_MAX_DURATION_MS,
        );
        this.options.playHaptic();
        return this.store.setState({ status: 'live', startedAt: Date.now() });
      case 'listening':
      case 'thinking':
        return this.store.setState({ phase: event.type, reply: null });
      case 'speaking': {
        const reply = { turnIndex: event.turnIndex, speech: new SpeechBuffer() };
        return this.store.setState({ phase: 'speaking', reply, turnRejection: null });
      }
      case 'audio_end':
        return this.state.reply?.speech.markComplete();
      case 'turn_failed':
        return this.store.setState({ ...LISTENING_STATE, turnRejection: 'failed' });
      case 'time_warning':
        return this.store.setState({ hasTimeWarning: true });
      case 'ended':
        return this.finishSession({ status: 'ended', endReason: event.reason });
    }
  }

  /** After an orderly end, an error only costs the summary. */
  private handleError(error: unknown): void {
    this.finishSession({ status: 'failed', error });
    this.close();
  }

  private finishSession(outcome: Partial<ConversationState>): void {
    if (isFinished(this.state)) return;
    const wasLive = this.state.status === 'live';
    this.store.setState({ ...outcome, endedAt: Date.now(), reply: null });
    this.unsubscribeFromLifecycle?.();
    this.options.platform.setKeepAwake(false);
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = setTimeout(() => this.close(), SUMMARY_TIMEOUT_MS);
    // iOS suppresses haptics while the microphone is open.
    if (wasLive) void this.audio.operation.then(this.options.playHaptic);
  }
}
