import type { StoreApi } from 'zustand';

import type { Database } from '@/database/Database';

import { buildVoiceSession, type ConversationState } from './conversationState';
import { deleteVoiceSession, insertVoiceSession, updateVoiceSession } from './voiceSessionStorage';

/** Stores the session after every final turn, so that it survives the end of the process. */
export function persistConversation(database: Database, store: StoreApi<ConversationState>): void {
  store.subscribe((state, previousState) => {
    // A full disk must not end the conversation. Saving writes it from memory and reports errors.
    writeChanges(database, state, previousState).catch(() => undefined);
  });
}

async function writeChanges(
  database: Database,
  state: ConversationState,
  previousState: ConversationState,
): Promise<void> {
  const session = buildVoiceSession(state);
  if (!session || previousState.isClosed) return;
  if (previousState.startedAt === null) return insertVoiceSession(database, session);
  if (state.isClosed && state.turns.length === 0) return deleteVoiceSession(database, session);

  const hasFinalTurnChanged =
    state.blockedTurnIndex !== previousState.blockedTurnIndex ||
    state.turns.length < previousState.turns.length ||
    state.turns.some((turn, index) => turn.isFinal && turn !== previousState.turns[index]);
  if (hasFinalTurnChanged || state.isClosed) return updateVoiceSession(database, session);
}
