const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Counts Unicode code points, the unit of every text limit in the app and the server. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

/** Removes case, accents and quote style, so that "CANCIÓN" and "cancion" compare equal. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}
