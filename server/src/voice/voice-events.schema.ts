import { z } from 'zod';
import { coachContextSchema, localeSchema } from '../ai/coach-context.schema.js';
import { errorCodeSchema } from '../errors/error.schemas.js';

const turnIndexSchema = z.int().nonnegative();
const roleSchema = z.enum(['user', 'coach']);
const endReasonSchema = z.enum(['user', 'time_limit', 'quota_exceeded', 'server_shutdown']);
const transcriptFields = { turnIndex: turnIndexSchema, role: roleSchema, text: z.string() };

export const voiceClientEventSchema = z
  .discriminatedUnion('type', [
    z
      .strictObject({ type: z.literal('start'), locale: localeSchema, context: coachContextSchema })
      .meta({
        id: 'VoiceStartEvent',
        description: 'The first message, sent once, within 10 seconds of connecting.',
      }),
    z.strictObject({ type: z.literal('played'), turnIndex: turnIndexSchema }).meta({
      id: 'VoicePlayedEvent',
      description: 'All audio of the coach turn has been played. `listening` follows.',
    }),
    z
      .strictObject({
        type: z.literal('interrupt'),
        turnIndex: turnIndexSchema,
        playedMs: z.number().nonnegative(),
      })
      .meta({
        id: 'VoiceInterruptEvent',
        description:
          'Playback of the coach turn was stopped after `playedMs`. Drop audio frames until the next `speaking`. A `final` with the text that was heard follows, then `listening`.',
      }),
    z.strictObject({ type: z.literal('mute') }).meta({
      id: 'VoiceMuteEvent',
      description:
        'The client stopped sending audio, which completes a user turn in progress. To unmute, send audio again.',
    }),
    z.strictObject({ type: z.literal('end') }).meta({
      id: 'VoiceEndEvent',
      description: 'Ends the conversation. `ended` follows; keep the socket open for `summary`.',
    }),
  ])
  .meta({
    id: 'VoiceClientEvent',
    description:
      'A JSON text frame sent to `WS /ai/voice?persona=<PersonaId>`. The upgrade request needs the bearer header. Microphone audio travels in binary frames: little-endian PCM16, mono, 24 kHz, at most 64 KB each.',
  });

export const voiceServerEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }).meta({
      id: 'VoiceReadyEvent',
      description: 'The conversation is live and the coach is preparing the greeting.',
    }),
    z.object({ type: z.literal('listening') }).meta({
      id: 'VoiceListeningEvent',
      description: 'Send microphone audio from now until `speaking` or `ended`.',
    }),
    z.object({ type: z.literal('thinking') }).meta({
      id: 'VoiceThinkingEvent',
      description:
        'The user turn is complete. Keep sending audio: if the user continues, `listening` follows instead of a reply.',
    }),
    z.object({ type: z.literal('speaking'), turnIndex: turnIndexSchema }).meta({
      id: 'VoiceSpeakingEvent',
      description:
        'Stop capture and play the binary frames that follow, which can arrive faster than real time. Microphone audio is ignored until `played` or `interrupt`.',
    }),
    z.object({ type: z.literal('audio_end'), turnIndex: turnIndexSchema }).meta({
      id: 'VoiceAudioEndEvent',
      description: 'The coach turn has no more audio frames. Send `played` when playback finishes.',
    }),
    z.object({ type: z.literal('partial'), ...transcriptFields }).meta({
      id: 'VoicePartialEvent',
      description:
        'The whole text of a turn so far. Order turns by `turnIndex`, not by arrival; indexes can have gaps.',
    }),
    z.object({ type: z.literal('final'), ...transcriptFields }).meta({
      id: 'VoiceFinalEvent',
      description:
        'The complete text of a turn. It is sent again when a coach turn is interrupted or withdrawn. Empty `text` removes the turn.',
    }),
    z.object({ type: z.literal('blocked'), crisis: z.boolean() }).meta({
      id: 'VoiceBlockedEvent',
      description:
        'The coach cannot help with the last user turn. Stop playback and drop buffered audio; send neither `played` nor `interrupt`. The server returns to `listening`, unless it has sent `ended`.',
    }),
    z.object({ type: z.literal('turn_failed') }).meta({
      id: 'VoiceTurnFailedEvent',
      description:
        'The transcription, the safety check or the reply failed. Stop playback as for `blocked` and ask the user to repeat. The conversation continues.',
    }),
    z.object({ type: z.literal('time_warning'), remainingMs: z.int() }).meta({
      id: 'VoiceTimeWarningEvent',
      description: 'Sent after 28 minutes. The server ends the conversation in `remainingMs`.',
    }),
    z.object({ type: z.literal('heartbeat') }).meta({
      id: 'VoiceHeartbeatEvent',
      description: 'Sent every 5 seconds. Treat 15 seconds without any frame as a lost connection.',
    }),
    z.object({ type: z.literal('ended'), reason: endReasonSchema }).meta({
      id: 'VoiceEndedEvent',
      description:
        'Stop capture and playback. Outstanding `final` and `blocked` events follow, then `summary`.',
    }),
    z.object({ type: z.literal('summary'), text: z.string().nullable() }).meta({
      id: 'VoiceSummaryEvent',
      description:
        'The last event; the server then closes the socket. `text` is null when the user said nothing or the summary failed.',
    }),
    z.object({ type: z.literal('error'), code: errorCodeSchema, message: z.string() }).meta({
      id: 'VoiceErrorEvent',
      description: 'The conversation was refused or has failed; the server then closes the socket.',
    }),
  ])
  .meta({
    id: 'VoiceServerEvent',
    description:
      'A JSON text frame received from `WS /ai/voice`. Coach audio travels in binary frames: little-endian PCM16, mono, 24 kHz.',
  });

export type VoiceClientEvent = z.infer<typeof voiceClientEventSchema>;
export type VoiceStartEvent = Extract<VoiceClientEvent, { type: 'start' }>;
export type VoiceServerEvent = z.infer<typeof voiceServerEventSchema>;
export type TurnRole = z.infer<typeof roleSchema>;
export type EndReason = z.infer<typeof endReasonSchema>;
