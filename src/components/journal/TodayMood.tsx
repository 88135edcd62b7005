export function TodayMood(): null {
  return null;
}
