import type { ArchiveServices } from '@/platform/archive';

export const browserArchiveServices: ArchiveServices = {};
