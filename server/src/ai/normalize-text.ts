/** Lowercases `text`, removes accents and apostrophes, and collapses whitespace, for comparison. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
