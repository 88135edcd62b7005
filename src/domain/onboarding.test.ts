import { findAnswerError } from './onboarding';

describe('findAnswerError', () => {
  it.each([
    { description: '19 characters', answer: 'a'.repeat(19), expected: 'tooShort' },
    { description: '20 characters', answer: 'a'.repeat(20), expected: null },
    { description: 'a word padded with spaces', answer: 'music'.padEnd(30), expected: 'tooShort' },
    { description: '1,000 emoji', answer: '🌱'.repeat(1000), expected: null },
    { description: '1,001 characters', answer: 'a'.repeat(1001), expected: 'tooLong' },
  ])('returns $expected for $description', ({ answer, expected }) => {
    expect(findAnswerError(answer)).toBe(expected);
  });
});
