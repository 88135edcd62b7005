export function GoalScreen(): null {
  return null;
}
