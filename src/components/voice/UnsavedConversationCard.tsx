export function UnsavedConversationCard(): null {
  return null;
}
