export function EntryRevisionsNotice(_props: { entryId: string }): null {
  return null;
}
