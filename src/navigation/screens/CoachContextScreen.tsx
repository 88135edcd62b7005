export function CoachContextScreen(): null {
  return null;
}
