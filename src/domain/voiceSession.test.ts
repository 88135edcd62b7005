import { createVoiceSession } from '@test/factories';

import { ENTRY_BODY_MAX_LENGTH } from './entry';
import { countCharacters } from './text';
import { buildEntryBody } from './voiceSession';

function buildBody(texts: string[], summary: string | null = null) {
  const transcript = texts.map((text, index) => ({
    role: index % 2 === 0 ? ('coach' as const) : ('user' as const),
    text,
    at: index,
  }));
  return buildEntryBody(createVoiceSession({ transcript, summary }), { coach: 'Sol', user: 'You' });
}

describe('buildEntryBody', () => {
  it('puts the summary before the transcript', () => {
    expect(buildBody(['Hello.', 'Hi.'], 'A summary.')).toBe(
      'A summary.\n\nSol: Hello.\n\nYou: Hi.',
    );
  });

  it('holds only the transcript without a summary', () => {
    expect(buildBody(['Hello.', 'Hi.'])).toBe('Sol: Hello.\n\nYou: Hi.');
  });

  it('stops before the first turn that does not fit', () => {
    expect(buildBody(['Hello.', 'a'.repeat(9990), 'Bye.'])).toBe('Sol: Hello.');
  });

  it('counts an emoji as one character', () => {
    expect(buildBody(['🌱'.repeat(9000), 'Bye.'])).toMatch(/You: Bye\.$/);
  });

  it('truncates a first turn that exceeds the limit alone', () => {
    expect(countCharacters(buildBody(['🌱'.repeat(12_000)]))).toBe(ENTRY_BODY_MAX_LENGTH);
  });
});
