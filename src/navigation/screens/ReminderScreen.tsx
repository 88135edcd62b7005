export function ReminderScreen(): null {
  return null;
}
