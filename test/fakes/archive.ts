export function createFakeArchiveServices() {
  return {};
}
