export function EntryRevisionsScreen(): null {
  return null;
}
