export function SyncRow(): null {
  return null;
}
