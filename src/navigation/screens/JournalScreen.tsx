export function JournalScreen(): null {
  return null;
}
