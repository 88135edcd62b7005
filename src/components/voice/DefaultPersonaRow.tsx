export function DefaultPersonaRow(): null {
  return null;
}
