import { startListening } from '@test/voice/conversationFixture';
import { ANSWER_EVENT } from '@test/voice/events';
import { installFakeTimers } from '@test/voice/fakeTimers';

import type { ApiSchemas } from '../api/types';
import { buildCoachContext } from '../coach/coachContext';
import { saveVoiceEntry } from './voiceSessionStorage';

const BLOCKED_EVENT = { type: 'blocked', crisis: false } as const;

installFakeTimers();

/** Saves the stored session, as Home does after a termination. */
async function listCoachEntriesAfterSaving(...events: ApiSchemas['VoiceServerEvent'][]) {
  const { database, receiveEvents, findStoredSession } = await startListening();
  await receiveEvents(...events);
  const session = await findStoredSession();
  if (!session) throw new Error('The session was not stored');
  await saveVoiceEntry(database, session, {
    id: 'entry',
    area: 'personal',
    mood: 'calm',
    title: null,
    body: ANSWER_EVENT.text,
  });
  return (await buildCoachContext(database)).context.entries;
}

describe('a saved conversation', () => {
  it('is part of the coach context', async () => {
    expect(await listCoachEntriesAfterSaving(ANSWER_EVENT)).toHaveLength(1);
  });

  it('is hidden from the coach when a turn was blocked', async () => {
    expect(await listCoachEntriesAfterSaving(ANSWER_EVENT, BLOCKED_EVENT)).toEqual([]);
  });

  it('is hidden from the coach when the block precedes the transcript', async () => {
    expect(await listCoachEntriesAfterSaving(BLOCKED_EVENT, ANSWER_EVENT)).toEqual([]);
  });
});
