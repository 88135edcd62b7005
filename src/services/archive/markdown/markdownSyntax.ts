const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/;
/** Emphasis, code, links, HTML, tables, headings, math, character references and autolinks. */
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>~|#$]|&(?=#?\w+;)|:(?=\/\/)/g;
const WWW_AUTOLINK_PATTERN = /(www)\./gi;
/** Bullets, thematic breaks, heading underlines and table delimiter rows. */
const BLOCK_MARKER_PATTERN = /^(?:[-+=]|:(?=-))/;
const ORDERED_LIST_MARKER_PATTERN = /^(\d+)([.)])(?=\s|$)/;
const INDENTATION_PATTERN = /^[ \t]+/;
const NO_BREAK_SPACE = '\u00a0';
const HARD_LINE_BREAK = '  \n';

export interface MarkdownDocument {
  name: string;
  title: string;
  /** Generated lazily, one part for each record. */
  parts: Iterable<string>;
}

export function* serializeDocument({ title, parts }: MarkdownDocument): Generator<string> {
  yield joinBlocks([formatHeading(1, title)]);
  yield* parts;
}

/** Returns Markdown that renders as exactly `text`, with its line breaks. */
export function escapeText(text: string): string {
  return text
    .split(LINE_BREAK_PATTERN)
    .map(escapeLine)
    .join('\n')
    .replace(/(.)\n(?=.)/g, `$1${HARD_LINE_BREAK}`);
}

/** `text` is escaped and put on one line. */
export function formatHeading(level: number, text: string): string {
  return `${'#'.repeat(level)} ${escapeInlineSyntax(text.trim().replace(/\s+/g, ' '))}`;
}

/** Returns `text` below its bold `label`, or null when `text` is empty. */
export function formatLabeledText(label: string, text: string | null): string | null {
  return text ? `**${label}**${HARD_LINE_BREAK}${escapeText(text)}` : null;
}

/** Ends each block with a blank line, and omits empty blocks. */
export function joinBlocks(blocks: (string | null)[]): string {
  return blocks.map((block) => (block ? `${block}\n\n` : '')).join('');
}

function escapeLine(line: string): string {
  return (
    escapeInlineSyntax(line.trimEnd())
      .replace(BLOCK_MARKER_PATTERN, '\\$&')
      .replace(ORDERED_LIST_MARKER_PATTERN, '$1\\$2')
      // Ordinary indentation would be dropped, or would start a code block.
      .replace(INDENTATION_PATTERN, (indentation) => NO_BREAK_SPACE.repeat(indentation.length))
  );
}

function escapeInlineSyntax(text: string): string {
  return text.replace(INLINE_SYNTAX_PATTERN, '\\$&').replace(WWW_AUTOLINK_PATTERN, '$1\\.');
}
