export function GoalSuggestionsScreen(): null {
  return null;
}
