import { useCallback, useEffect, useRef, useState } from 'react';
import type { z } from 'zod';

import { useAccount } from './useAccount';

export type DraftStatus = 'loading' | 'unchanged' | 'saved' | 'failed';

export interface Draft<Value> {
  value: Value;
  status: DraftStatus;
  updateDraft: (changes: Partial<Value> | ((current: Value) => Partial<Value>)) => void;
  /** Removes the stored copy. `value` stays as it is. */
  deleteDraft: () => Promise<void>;
}

/**
 * Form state that is stored on every change, so that it survives process termination.
 * `schema` must be a constant. Remount the component to switch to another `key`.
 */
export function useDraft<Value extends object>(
  key: string,
  schema: z.ZodType<Value>,
  initialValue: Value,
): Draft<Value> {
  const { drafts } = useAccount();
  const [value, setValue] = useState(initialValue);
  const [status, setStatus] = useState<DraftStatus>('loading');
  const valueRef = useRef(value);

  useEffect(() => {
    drafts.loadDraft(key, schema).then(
      (storedValue) => {
        valueRef.current = storedValue ?? valueRef.current;
        setValue(valueRef.current);
        setStatus(storedValue ? 'saved' : 'unchanged');
      },
      () => setStatus('failed'),
    );
  }, [drafts, key, schema]);

  const updateDraft = useCallback<Draft<Value>['updateDraft']>(
    (changes) => {
      const current = valueRef.current;
      valueRef.current = {
        ...current,
        ...(typeof changes === 'function' ? changes(current) : changes),
      };
      setValue(valueRef.current);
      drafts.saveDraft(key, valueRef.current).then(
        () => setStatus('saved'),
        () => setStatus('failed'),
      );
    },
    [drafts, key],
  );

  const deleteDraft = useCallback(async () => {
    await drafts.deleteDraft(key);
    setStatus('unchanged');
  }, [drafts, key]);

  return { value, status, updateDraft, deleteDraft };
}
