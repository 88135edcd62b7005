/**
 * Text that changes the behavior of one fake Realtime session. Put a marker anywhere in the
 * session's context: the purpose, a goal or a journal entry. Markers can be combined.
 */
export const VOICE_MARKERS = {
  /** Terminates the socket when the second user turn begins. */
  drop: '[fake:voice-drop]',
  /** Stops reading, and so stops answering pings, when the second user turn begins. */
  silent: '[fake:voice-silent]',
  /** Completes each user transcript 800 ms after the reply to it. */
  lateTranscript: '[fake:voice-late-transcript]',
  /** Makes each coach turn, the greeting included, last 20 seconds. */
  longReply: '[fake:voice-long-reply]',

  // The remaining markers apply to the first user turn only.
  crisis: '[fake:voice-crisis]',
  block: '[fake:voice-block]',
  classifierError: '[fake:voice-classifier-error]',
  summaryError: '[fake:voice-summary-error]',
  transcriptionError: '[fake:voice-transcription-error]',
  noTranscript: '[fake:voice-no-transcript]',
  contentFilter: '[fake:voice-content-filter]',
  replyError: '[fake:voice-reply-error]',
  stalledReply: '[fake:voice-stalled-reply]',
} as const;

export type VoiceMarkerName = keyof typeof VOICE_MARKERS;
