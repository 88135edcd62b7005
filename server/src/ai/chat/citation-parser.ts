import type { CoachContext } from '../coach-context.schema.js';
import type { ChatCitationEvent, ChatEvent } from './chat.schema.js';

// The prompt asks for "[E0]". Models also write "[[E0]]", "[e0]" and "[E0, G1]".
const MARKER_PATTERN = / ?\[{1,2}[EG]\d[^\]\n]{0,80}\]{1,2}/gi;
const REFERENCE_PATTERN = /\b([EG])(\d+)/g;

/** Matches the longest suffix that the next chunk could still turn into, or add to, a marker. */
const PARTIAL_MARKER_PATTERN = / ?(?:\[{1,2}(?:[EG](?:\d[^\]\n]{0,80}\]?)?)?)?$/i;

/** Splits streamed model text into visible text and citations, wherever the chunks are cut. */
export class CitationParser {
  private pendingText = '';
  private readonly citedKeys = new Set<string>();

  constructor(private readonly context: CoachContext) {}

  parseChunk(chunk: string): ChatEvent[] {
    const text = this.pendingText + chunk;
    const partialMarkerIndex = text.search(PARTIAL_MARKER_PATTERN);
    this.pendingText = text.slice(partialMarkerIndex);

    const settledText = text.slice(0, partialMarkerIndex);
    const visibleText = settledText.replace(MARKER_PATTERN, '');
    const citations = this.collectCitations(settledText);
    return visibleText ? [{ type: 'delta', text: visibleText }, ...citations] : citations;
  }

  /** Returns the citations of a marker that ends the reply. An unfinished marker is dropped. */
  flushCitations(): ChatCitationEvent[] {
    return this.collectCitations(this.pendingText);
  }

  private collectCitations(text: string): ChatCitationEvent[] {
    const markers = (text.match(MARKER_PATTERN) ?? []).join('').toUpperCase();
    const citations: ChatCitationEvent[] = [];
    for (const [, prefix, digits] of markers.matchAll(REFERENCE_PATTERN)) {
      const source = prefix === 'E' ? 'entry' : 'goal';
      const records = source === 'entry' ? this.context.entries : this.context.goals;
      const index = Number(digits);
      const key = `${source}:${index}`;
      if (index < records.length && !this.citedKeys.has(key)) {
        this.citedKeys.add(key);
        citations.push({ type: 'citation', source, index });
      }
    }
    return citations;
  }
}
