export function DeleteDataScreen(): null {
  return null;
}
