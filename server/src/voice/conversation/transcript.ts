import type { RealtimeConnection } from '../realtime/realtime-connection.js';
import type { ClientConnection } from '../session/client-connection.js';
import type { TurnRole } from '../voice-events.schema.js';

export interface TranscriptLine {
  role: TurnRole;
  text: string;
}

export interface Turn extends TranscriptLine {
  index: number;
  /** A user turn is unchecked until its safety verdict. A discarded turn is out of the history. */
  status: 'unchecked' | 'accepted' | 'discarded';
  /** The completed items that hold this turn in the model's conversation. */
  itemIds: string[];
}

/** The turns in the order in which they began, mirrored to the client and the model's history. */
export class Transcript {
  private readonly turns: Turn[] = [];

  constructor(
    private readonly client: ClientConnection,
    private readonly model: RealtimeConnection,
  ) {}

  get hasUncheckedTurn(): boolean {
    return this.turns.some((turn) => turn.status === 'unchecked');
  }

  addTurn(role: TurnRole): Turn {
    const status = role === 'user' ? 'unchecked' : 'accepted';
    const turn: Turn = { index: this.turns.length, role, text: '', status, itemIds: [] };
    this.turns.push(turn);
    return turn;
  }

  appendText(turn: Turn, delta: string): void {
    turn.text += delta;
    this.sendText('partial', turn);
  }

  finalizeText(turn: Turn, text: string): void {
    turn.text = text.trim();
    this.sendText('final', turn);
  }

  /** Repeatable: a turn discarded during generation gets its `itemIds` afterwards. */
  discardTurn(turn: Turn): void {
    turn.status = 'discarded';
    for (const itemId of turn.itemIds.splice(0)) {
      this.model.sendEvent({ type: 'conversation.item.delete', item_id: itemId });
    }
    // The user's own words stay in the client's transcript.
    if (turn.role === 'coach' && turn.text !== '') this.finalizeText(turn, '');
  }

  findUserTurnBefore({ index }: Turn): Turn | undefined {
    return this.turns.slice(0, index).findLast((turn) => turn.role === 'user');
  }

  listCoachTurnsAfter({ index }: Turn): Turn[] {
    return this.turns.slice(index + 1).filter((turn) => turn.role === 'coach');
  }

  /** Stops at the first unchecked turn, because later replies can repeat its content. */
  listAcceptedLines(): TranscriptLine[] {
    const lines: TranscriptLine[] = [];
    for (const { role, text, status } of this.turns) {
      if (status === 'unchecked') break;
      if (status === 'accepted' && text !== '') lines.push({ role, text });
    }
    return lines;
  }

  private sendText(type: 'partial' | 'final', { index, role, text }: Turn): void {
    this.client.sendEvent({ type, turnIndex: index, role, text });
  }
}
