export function EntryEditorScreen(): null {
  return null;
}
