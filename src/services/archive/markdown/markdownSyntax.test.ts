import { escapeText, formatHeading } from './markdownSyntax';

it.each([
  ['emphasis and code', '*a* _b_ ~c~ `d`', '\\*a\\* \\_b\\_ \\~c\\~ \\`d\\`'],
  ['an image', '![a](b.png)', '!\\[a\\](b.png)'],
  ['HTML', '<img src=x>', '\\<img src=x\\>'],
  ['a character reference', '&amp;', '\\&amp;'],
  ['an autolink', 'https://www.example.com/a_b', 'https\\://www\\.example.com/a\\_b'],
  ['a bullet', '- milk', '\\- milk'],
  ['a numbered item', '2020. What a year', '2020\\. What a year'],
  ['a heading underline', 'Title\n===', 'Title  \n\\==='],
  ['an indented code block', '    verse', '\u00a0\u00a0\u00a0\u00a0verse'],
  ['a backslash', '¯\\(ツ)/¯', '¯\\\\(ツ)/¯'],
])('escapes %s', (_description, text, expectedMarkdown) => {
  expect(escapeText(text)).toBe(expectedMarkdown);
});

it('leaves ordinary punctuation unescaped', () => {
  const text = '3.5 km, ¡qué día! Tom & I met at 10:30 (a well-earned break) 🌱';
  expect(escapeText(text)).toBe(text);
});

it('preserves line breaks and paragraphs', () => {
  expect(escapeText('a\r\nb\nc\n\nd')).toBe('a  \nb  \nc\n\nd');
});

it('keeps a heading on one line', () => {
  expect(formatHeading(2, 'First\nsecond #')).toBe('## First second \\#');
});
