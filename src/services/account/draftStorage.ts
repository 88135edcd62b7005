import type { z } from 'zod';

import type { KeyValueStorage } from '@/platform/storage';

export interface DraftStorage {
  /** A new field in `schema` needs a default, so that drafts of earlier releases still load. */
  loadDraft: <Value>(key: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  saveDraft: (key: string, value: unknown) => Promise<void>;
  deleteDraft: (key: string) => Promise<void>;
  listDraftKeys: () => Promise<string[]>;
}

export function createDraftStorage(storage: KeyValueStorage, userId: string): DraftStorage {
  const prefix = `drafts/${userId}/`;
  return {
    loadDraft: async (key, schema) => {
      const json = await storage.getItem(prefix + key);
      return json === null ? null : schema.parse(JSON.parse(json));
    },
    saveDraft: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)),
    deleteDraft: (key) => storage.removeItem(prefix + key),
    listDraftKeys: async () => {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
