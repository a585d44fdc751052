import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { readStoredValue, removeStoredValue, writeStoredValue } from '@/services/device-storage';
import { deleteFormFiles } from './form-files';

const getUserId = (store) => store.getState().session.user?.id;
const isEmpty = (changes) => Object.keys(changes).length === 0;

/**
 * Persists a form's values under `draftKey` until they are submitted or discarded. Only changed
 * fields are stored, so restoring a draft cannot revert another user's edit to a different field.
 */
export function useDraft(
  draftKey,
  { getFieldState, getValues, setValue, reset, subscribe },
  initialValues,
  runner,
) {
  const [isRestored, setIsRestored] = useState(false);
  const store = useStore();
  const [ownerId] = useState(() => getUserId(store));
  const storageKey = draftKey && `draft:${ownerId}:${draftKey}`;

  const save = useCallback(async () => {
    // A submit can fail because the session has ended, after the stored data was cleared.
    if (!storageKey || getUserId(store) !== ownerId) return;
    const changes = getChangedFields(getValues(), initialValues);
    const touchedNames = Object.keys(changes).filter((name) => getFieldState(name).isTouched);
    const keyState = runner.getKeyState();
    // Once submitted, even an unchanged form has an idempotency key that a retry must reuse.
    if (isEmpty(changes) && !keyState.isAttempted) await removeStoredValue(storageKey);
    else await writeStoredValue(storageKey, { changes, touchedNames, keyState });
  }, [storageKey, store, ownerId, getFieldState, getValues, initialValues, runner]);

  useEffect(() => {
    if (!storageKey) return undefined;
    readStoredValue(storageKey).then((draft) => {
      if (!draft) return;
      runner.restoreKeyState(draft.keyState);
      for (const [name, value] of Object.entries(draft.changes))
        setValue(name, value, {
          shouldDirty: true,
          shouldTouch: draft.touchedNames.includes(name),
        });
      setIsRestored(!isEmpty(draft.changes));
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
