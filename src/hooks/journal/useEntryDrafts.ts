import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useId } from 'react';

import { hasUnsavedChanges, type EntryDraft } from '@/domain/entryDraft';
import type { Mood } from '@/domain/mood';
import {
  listEntryDrafts,
  loadDraftForEntry,
  loadDraftForNewEntry,
} from '@/services/journal/entryDrafts';

import { useAccount } from '../useAccount';

export const ENTRY_DRAFTS_QUERY_KEY = ['entryDrafts'];

/** The unfinished drafts, read when the screen gains focus instead of on every keystroke. */
export function useEntryDrafts(): EntryDraft[] {
  const { drafts } = useAccount();
  const { data = [], refetch } = useQuery({
    queryKey: ENTRY_DRAFTS_QUERY_KEY,
    queryFn: async () => (await listEntryDrafts(drafts)).filter(hasUnsavedChanges),
  });
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return data;
}

/** The draft that an editor opens with. It is read once, so a pull never changes an open editor. */
export function useInitialDraft(entryId?: string, mood?: Mood): UseQueryResult<EntryDraft | null> {
  const account = useAccount();
  const editorId = useId();
  return useQuery({
    queryKey: ['initialEntryDraft', editorId, entryId, mood],
    queryFn: () =>
      entryId ? loadDraftForEntry(account, entryId) : loadDraftForNewEntry(account, mood),
    staleTime: 'static',
    gcTime: 0,
  });
}
