import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import {
  entryDraftSchema,
  validateDraft,
  type DraftErrors,
  type EntryDraft,
} from '@/domain/entryDraft';
import { discardEntryDraft, getEntryDraftKey } from '@/services/journal/entryDrafts';
import { saveEntry } from '@/services/journal/saveEntry';

import { useAccount } from '../useAccount';
import { useDraft, type Draft, type DraftStatus } from '../useDraft';
import { useHaptics } from '../useHaptics';

export type UpdateEntryDraft = Draft<EntryDraft>['updateDraft'];

interface EntryEditorState {
  draft: EntryDraft;
  draftStatus: DraftStatus;
  /** Empty until the first attempt to save. */
  errors: DraftErrors;
  writeError: Error | null;
  updateDraft: UpdateEntryDraft;
  /** Saves a valid draft as an entry. Returns the errors of an invalid one. */
  submitDraft: () => DraftErrors | null;
  postponeDraft: () => void;
  discardDraft: () => void;
}

/** `onClose` is called only after the write that ends the edit has succeeded. */
export function useEntryEditor(initialDraft: EntryDraft, onClose: () => void): EntryEditorState {
  const account = useAccount();
  const playHaptic = useHaptics();
  const draftKey = getEntryDraftKey(initialDraft.entryId);
  const {
    value: draft,
    status: draftStatus,
    updateDraft: storeChanges,
  } = useDraft(draftKey, entryDraftSchema, initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isClosingRef = useRef(false);

  const finalWrite = useMutation({
    mutationFn: (runWrite: () => Promise<void>) => runWrite(),
    onSuccess: () => onClose(),
    onError: () => {
      isClosingRef.current = false;
    },
    meta: { showsOwnError: true },
  });

  function closeAfterWrite(runWrite: () => Promise<void>): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    finalWrite.mutate(runWrite);
  }

  // A keyboard commits its pending autocorrection as it closes, which would store the draft again.
  const updateDraft = useCallback<UpdateEntryDraft>(
    (changes) => {
      if (!isClosingRef.current) storeChanges(changes);
    },
    [storeChanges],
  );

  function submitDraft(): DraftErrors | null {
    setWasSubmitted(true);
    const errors = validateDraft(draft);
    if (Object.keys(errors).length > 0) return errors;
    closeAfterWrite(async () => {
      await saveEntry(account, draft);
      playHaptic('success');
    });
    return null;
  }

  return {
    draft,
    draftStatus,
    errors: wasSubmitted ? validateDraft(draft) : {},
    writeError: finalWrite.error,
    updateDraft,
    submitDraft,
    postponeDraft: () =>
      closeAfterWrite(() => account.drafts.saveDraft(draftKey, { ...draft, isPostponed: true })),
    discardDraft: () => closeAfterWrite(() => discardEntryDraft(account, draft)),
  };
}
