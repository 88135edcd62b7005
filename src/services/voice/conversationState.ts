import type { SpeechBuffer } from '@/domain/audio/SpeechBuffer';
import type { PersonaId } from '@/domain/persona';
import type { TranscriptTurn, VoiceSession, VoiceSessionInput } from '@/domain/voiceSession';

import type { ApiSchemas } from '../api/types';

export type EndReason = ApiSchemas['VoiceEndedEvent']['reason'];
export type PauseReason = 'background' | 'microphone' | 'playback';

export interface LiveTurn extends TranscriptTurn {
  index: number;
  isFinal: boolean;
}

export interface CoachReply {
  turnIndex: number;
  speech: SpeechBuffer;
}

export type AudioSource = 'microphone' | CoachReply | null;

export interface ConversationState {
  sessionId: string;
  personaId: PersonaId;
  status: VoiceSession['state'];
  /** Whose turn it is while `status` is `live`. */
  phase: 'greeting' | 'listening' | 'thinking' | 'speaking';
  startedAt: number | null;
  endedAt: number | null;
  /** Ordered by `index`. */
  turns: LiveTurn[];
  /** Set while `phase` is `speaking`. */
  reply: CoachReply | null;
  isMuted: boolean;
  isMicrophoneSilent: boolean;
  pauseReason: PauseReason | null;
  /** True until the crisis card is dismissed. It pauses the conversation. */
  isCrisis: boolean;
  /** Why the last user turn got no reply. */
  turnRejection: 'blocked' | 'failed' | null;
  /** The first user turn at or after this index was blocked. */
  blockedTurnIndex: number | null;
  hasTimeWarning: boolean;
  endReason: EndReason | null;
  /** Set when `status` is `failed`. */
  error: unknown;
  summary: string | null;
  /** The socket is closed, so the transcript and the summary are final. */
  isClosed: boolean;
}

export function createInitialState(sessionId: string, personaId: PersonaId): ConversationState {
  return {
    sessionId,
    personaId,
    status: 'connecting',
    phase: 'greeting',
    startedAt: null,
    endedAt: null,
    turns: [],
    reply: null,
    isMuted: false,
    isMicrophoneSilent: false,
    pauseReason: null,
    isCrisis: false,
    turnRejection: null,
    blockedTurnIndex: null,
    hasTimeWarning: false,
    endReason: null,
    error: null,
    summary: null,
    isClosed: false,
  };
}

export function isFinished({ status }: ConversationState): boolean {
  return status === 'ended' || status === 'failed';
}

export function isPaused({ pauseReason, isCrisis }: ConversationState): boolean {
  return pauseReason !== null || isCrisis;
}

export function selectAudioSource(state: ConversationState): AudioSource {
  if (state.status !== 'live' || state.phase === 'greeting' || isPaused(state)) return null;
  // Capture continues while the coach thinks, so that a pause for thought does not end the turn.
  return state.reply ?? (state.isMuted ? null : 'microphone');
}

/** What the conversation is doing, as the screen names it. */
export function getActivity(
  state: ConversationState,
): Exclude<ConversationState['status'], 'live'> | ConversationState['phase'] | 'paused' | 'muted' {
  if (state.status !== 'live') return state.status;
  if (isPaused(state)) return 'paused';
  return state.isMuted && state.phase === 'listening' ? 'muted' : state.phase;
}

/** A user turn can be transcribed after the reply to it, so `turnIndex` decides the order. */
export function applyTranscriptEvent(
  turns: LiveTurn[],
  { type, turnIndex, role, text }: ApiSchemas['VoicePartialEvent' | 'VoiceFinalEvent'],
): LiveTurn[] {
  const otherTurns = turns.filter(({ index }) => index !== turnIndex);
  if (text.trim() === '') return otherTurns;
  // A late turn takes the time of its successor, so that `at` never decreases.
  const at = turns.find(({ index }) => index >= turnIndex)?.at ?? Date.now();
  const turn = { index: turnIndex, role, text: text.trim(), at, isFinal: type === 'final' };
  return [...otherTurns, turn].sort((first, second) => first.index - second.index);
}

/** The `blocked` event names no turn, and a vendor's refusal can precede the first transcript. */
export function findBlockedTurnIndex(turns: LiveTurn[]): number {
  return turns.filter(({ role, isFinal }) => role === 'user' && isFinal).at(-1)?.index ?? 0;
}

/** Returns null for a conversation that never went live. */
export function buildVoiceSession(state: ConversationState): VoiceSessionInput | null {
  const { sessionId, personaId, startedAt, endedAt, turns, summary, status } = state;
  if (startedAt === null) return null;
  const blockedTurn = turns.find(
    ({ role, index }) => role === 'user' && index >= (state.blockedTurnIndex ?? Infinity),
  );
  return {
    id: sessionId,
    personaId,
    entryId: null,
    startedAt,
    endedAt,
    transcript: turns.map(({ index, role, text, at }) => ({
      role,
      text,
      at,
      ...(index === blockedTurn?.index && { isBlocked: true }),
    })),
    summary,
    state: status,
  };
}
