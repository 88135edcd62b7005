export function ReminderHandler(): null {
  return null;
}
