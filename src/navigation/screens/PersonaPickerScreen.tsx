export function PersonaPickerScreen(): null {
  return null;
}
