export function DayEntriesScreen(): null {
  return null;
}
