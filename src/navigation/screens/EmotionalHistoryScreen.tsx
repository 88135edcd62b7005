export function EmotionalHistoryScreen(): null {
  return null;
}
