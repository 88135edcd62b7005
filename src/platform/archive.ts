export type ArchiveServices = object;

export const archiveServices: ArchiveServices = {};
