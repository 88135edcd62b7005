import { deleteRecords } from '@/database/records';
import { startConversation, startListening } from '@test/voice/conversationFixture';
import { ANSWER_EVENT, createFinalEvent, GREETING_EVENT } from '@test/voice/events';
import { installFakeTimers } from '@test/voice/fakeTimers';

import { recoverVoiceSessions } from './recoverVoiceSessions';

installFakeTimers();

describe('the stored session', () => {
  it('holds each final turn while the conversation is live', async () => {
    const { receiveEvents, findStoredSession } = await startListening();
    await receiveEvents(ANSWER_EVENT);
    expect(await findStoredSession()).toMatchObject({
      state: 'live',
      transcript: [{ text: GREETING_EVENT.text }, { text: ANSWER_EVENT.text }],
    });
  });

  it('puts a user turn before a reply that was transcribed 800 ms earlier', async () => {
    const { receiveEvents, findStoredSession } = await startListening();
    await receiveEvents(createFinalEvent(2, 'coach', 'What makes it hard?'));
    await jest.advanceTimersByTimeAsync(800);
    await receiveEvents(ANSWER_EVENT);
    const session = await findStoredSession();
    expect(session?.transcript.map(({ role }) => role)).toEqual(['coach', 'user', 'coach']);
  });

  it('keeps only what was heard of an interrupted turn', async () => {
    const { receiveEvents, findStoredSession } = await startListening();
    await receiveEvents({ ...GREETING_EVENT, text: 'Where would…' });
    expect(await findStoredSession()).toMatchObject({ transcript: [{ text: 'Where would…' }] });
  });

  it('loses a turn that the server withdraws', async () => {
    const { receiveEvents, findStoredSession } = await startListening();
    await receiveEvents({ ...GREETING_EVENT, text: '' });
    expect(await findStoredSession()).toMatchObject({ transcript: [] });
  });

  it('is failed and keeps a partial turn after the socket drops', async () => {
    const { receiveEvents, getSocket, findStoredSession } = await startListening();
    await receiveEvents({ ...ANSWER_EVENT, type: 'partial', text: 'With the' });
    getSocket().emitClose();
    expect(await findStoredSession()).toMatchObject({
      state: 'failed',
      transcript: [{ text: GREETING_EVENT.text }, { text: 'With the' }],
    });
  });

  it('gains the last words and the summary that follow End', async () => {
    const { conversation, receiveEvents, findStoredSession } = await startListening();
    conversation.end();
    await receiveEvents(ANSWER_EVENT, { type: 'summary', text: 'A summary.' });
    expect(await findStoredSession()).toMatchObject({
      state: 'ended',
      summary: 'A summary.',
      transcript: [{ role: 'coach' }, { role: 'user' }],
    });
  });

  it('is not restored by a late summary after it was deleted', async () => {
    const { conversation, database, receiveEvents, findStoredSession } = await startListening();
    conversation.end();
    await database.runTransaction((transaction) =>
      deleteRecords(transaction, 'voiceSession', [conversation.state.sessionId]),
    );
    await receiveEvents({ type: 'summary', text: 'A summary.' });
    expect(await findStoredSession()).toBeNull();
  });

  it('is deleted when nothing was said', async () => {
    const { conversation, receiveEvents, findStoredSession } = await startConversation();
    await receiveEvents({ type: 'ready' });
    conversation.close();
    expect(await findStoredSession()).toBeNull();
  });
});

describe('recovery after termination', () => {
  it('marks a live session as failed at the time of its last turn', async () => {
    const { database, findStoredSession } = await startListening();
    const lastTurnAt = Date.now();
    jest.setSystemTime(lastTurnAt + 3_600_000);
    await recoverVoiceSessions({ database });
    expect(await findStoredSession()).toMatchObject({ state: 'failed', endedAt: lastTurnAt });
  });

  it('deletes a session without a transcript', async () => {
    const { database, receiveEvents, findStoredSession } = await startConversation();
    await receiveEvents({ type: 'ready' });
    await recoverVoiceSessions({ database });
    expect(await findStoredSession()).toBeNull();
  });
});
