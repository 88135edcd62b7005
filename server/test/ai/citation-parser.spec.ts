import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CitationParser } from '../../src/ai/chat/citation-parser.js';
import { joinDeltas, SAMPLE_CONTEXT } from './ai-test-support.js';

/** Parses against a context of two entries and one goal. */
function parseChunks(chunks: string[]) {
  const parser = new CitationParser(SAMPLE_CONTEXT);
  const events = [
    ...chunks.flatMap((chunk) => parser.parseChunk(chunk)),
    ...parser.flushCitations(),
  ];
  const citations = events.flatMap((event) =>
    event.type === 'citation' ? [`${event.source} ${event.index}`] : [],
  );
  return { text: joinDeltas(events), citations };
}

describe('CitationParser', () => {
  it.each([
    ['a marker after a sentence', 'You tried. [E1] Again.', 'You tried. Again.', ['entry 1']],
    ['a marker before punctuation', 'You tried [G0].', 'You tried.', ['goal 0']],
    ['a marker that ends the reply', 'You tried. [E0]', 'You tried.', ['entry 0']],
    ['adjacent markers', 'Both.[E0][G0]', 'Both.', ['entry 0', 'goal 0']],
    ['a list in one marker', 'Both [E0, G0].', 'Both.', ['entry 0', 'goal 0']],
    ['double brackets and lowercase', 'One [[e1]].', 'One.', ['entry 1']],
    ['a repeated marker', 'A [E0] b [E0].', 'A b.', ['entry 0']],
    ['an index outside the context', 'A [E2] b [G1].', 'A b.', []],
    ['an unfinished marker', 'You tried. [E', 'You tried.', []],
  ])('removes %s', (_description, reply, text, citations) => {
    expect(parseChunks([reply])).toEqual({ text, citations });
  });

  it('keeps brackets that are not markers', () => {
    const reply = 'After [Evening tea], I will [go for a walk] and play a G7 chord [1].';

    expect(parseChunks([reply])).toEqual({ text: reply, citations: [] });
  });

  it('gives the same result wherever the chunks are cut', () => {
    const reply = 'One. [E0] Two [[G0]], [not a marker] and\n\nthree.[E1, E9][G4]';

    fc.assert(
      fc.property(
        fc.uniqueArray(fc.nat(reply.length), { size: 'large', maxLength: reply.length }),
        (indexes) => {
          const offsets = [0, ...indexes.toSorted((left, right) => left - right)];
          const chunks = offsets.map((offset, index) => reply.slice(offset, offsets[index + 1]));
          expect(parseChunks(chunks)).toEqual(parseChunks([reply]));
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
