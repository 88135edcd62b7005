import { closePartialMarkdown, isSendableMessage } from './chat';

describe('isSendableMessage', () => {
  it.each([
    ['only whitespace', ' \n', false],
    ['2,000 code points', '🌱'.repeat(2000), true],
    ['2,001 code points', 'a'.repeat(2001), false],
  ])('handles %s', (_description, text, expected) => {
    expect(isSendableMessage(text)).toBe(expected);
  });
});

describe('closePartialMarkdown', () => {
  it.each([
    ['It is *', 'It is'],
    ['It is **', 'It is'],
    ['It is **too ', 'It is **too**'],
    ['It is **too small*', 'It is **too small**'],
    ['It is **too small**', 'It is **too small**'],
    ['It is **too small** to', 'It is **too small** to'],
  ])('maps %j to %j', (text, expected) => {
    expect(closePartialMarkdown(text)).toBe(expected);
  });
});
