import { countCharacters, truncateText } from './text';

describe('countCharacters', () => {
  it('counts a surrogate pair once', () => {
    expect(countCharacters('a🌱b')).toBe(3);
  });
});

describe('truncateText', () => {
  it('does not split a surrogate pair', () => {
    expect(truncateText('a🌱b', 2)).toBe('a🌱');
  });
});
