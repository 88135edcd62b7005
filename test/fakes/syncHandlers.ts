export function createSyncHandlers() {
  return {};
}
