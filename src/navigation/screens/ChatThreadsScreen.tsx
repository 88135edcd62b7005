export function ChatThreadsScreen(): null {
  return null;
}
