export function ActiveGoalsSummary(): null {
  return null;
}
