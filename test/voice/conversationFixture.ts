import { findRecord } from '@/database/records';
import { createApiClient } from '@/services/api/apiClient';
import type { ApiSchemas } from '@/services/api/types';
import { saveAiConsent } from '@/services/coach/aiConsent';
import { Conversation } from '@/services/voice/Conversation';

import { createPurpose } from '../factories';
import { TEST_PROVIDER_NAME } from '../fakes/network';
import { createFakePlatform, TEST_SESSION } from '../fakes/platform';
import { createTestDatabase } from '../sqlite';
import { GREETING_EVENT } from './events';
import { flushPromises } from './fakeTimers';

export async function startConversation({ hasConsent = true } = {}) {
  const platform = createFakePlatform();
  const database = await createTestDatabase({ purpose: [createPurpose()] });
  await saveAiConsent(database, { granted: hasConsent, providerName: TEST_PROVIDER_NAME });
  const api = createApiClient(platform.network, TEST_SESSION);
  const conversation = new Conversation({
    account: { api, database, createId: platform.createId },
    platform,
    personaId: 'sol',
    locale: 'en',
    playHaptic: platform.playHaptic,
  });
  await conversation.start();

  function receiveEvents(...events: ApiSchemas['VoiceServerEvent'][]) {
    platform.voice.getSocket().emitEvents(...events);
    return flushPromises();
  }

  return {
    ...platform.voice,
    platform,
    database,
    conversation,
    receiveEvents,
    findStoredSession: async () => {
      await flushPromises();
      return findRecord(database, 'voiceSession', conversation.state.sessionId);
    },
    /** Advances the clock while the server sends heartbeats. */
    advanceSeconds: async (secondCount: number, onSecond?: (second: number) => void) => {
      for (let second = 0; second < secondCount; second += 1) {
        platform.voice.getSocket().emitEvents({ type: 'heartbeat' });
        onSecond?.(second);
        await jest.advanceTimersByTimeAsync(1000);
      }
    },
  };
}

/** The coach is playing a greeting that lasts 21 seconds. */
export async function startSpeaking() {
  const fixture = await startConversation();
  await fixture.receiveEvents({ type: 'ready' }, { type: 'speaking', turnIndex: 0 });
  fixture.getSocket().emitAudio(21_000);
  await fixture.receiveEvents(GREETING_EVENT, { type: 'audio_end', turnIndex: 0 });
  return fixture;
}

export async function startListening() {
  const fixture = await startConversation();
  await fixture.receiveEvents({ type: 'ready' }, GREETING_EVENT, { type: 'listening' });
  return fixture;
}
