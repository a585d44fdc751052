import { useCallback, useEffect, useState } from 'react';
import { readStoredValue, removeStoredValue, writeStoredValue } from '@/services/device-storage';
import { deleteFormFiles } from './form-files';

/**
 * Persists a form's values under `draftKey` until they are submitted or discarded. Only changed
 * fields are stored, so restoring a draft cannot revert another user's edit to a different field.
 */
export function useDraft(
  draftKey,
  { getValues, setValue, reset, subscribe },
  initialValues,
  runner,
) {
  const [isRestored, setIsRestored] = useState(false);
  const storageKey = draftKey && `draft:${draftKey}`;

  const save = useCallback(async () => {
    if (!storageKey) return;
    const changes = getChangedFields(getValues(), initialValues);
    if (Object.keys(changes).length === 0) await removeStoredValue(storageKey);
    else await writeStoredValue(storageKey, { changes, keyState: runner.getKeyState() });
  }, [storageKey, getValues, initialValues, runner]);

  useEffect(() => {
    if (!storageKey) return undefined;
    readStoredValue(storageKey).then((draft) => {
      if (!draft) return;
      runner.restoreKeyState(draft.keyState);
      for (const [name, value] of Object.entries(draft.changes))
        setValue(name, value, { shouldDirty: true, shouldTouch: true });
      setIsRestored(true);
    });
    return subscribe({ formState: { values: true }, callback: save });
  }, [storageKey, subscribe, setValue, save, runner]);

  async function clear() {
    setIsRestored(false);
    await Promise.all([deleteFormFiles(getValues()), storageKey && removeStoredValue(storageKey)]);
  }

  async function discard() {
    await clear();
    runner.resetKeyState();
    reset(initialValues);
  }

  return { isRestored, save, clear, discard };
}

export const getChangedFields = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  );
