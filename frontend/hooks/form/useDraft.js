import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { readStoredValue, removeStoredValue, writeStoredValue } from '@/services/device-storage';
import { getChangedFields, hasConflict, pickFields } from './field-changes';
import { deleteFormFiles } from './form-files';

const getUserId = (store) => store.getState().session.user?.id;
const isEmpty = (changes) => Object.keys(changes).length === 0;

/**
 * Persists a form's values under `draftKey` until they are submitted or discarded. Only changed
 * fields are stored, so restoring a draft cannot revert a later edit to a different field. With
 * `isEdit`, a draft whose own fields were edited later is held back until `restore` is called.
 */
export function useDraft({ draftKey, isEdit, formMethods, initialValues, runner }) {
  const { getFieldState, getValues, setValue, reset, subscribe } = formMethods;
  const [isRestored, setIsRestored] = useState(false);
  const [conflictingDraft, setConflictingDraft] = useState(null);
  const store = useStore();
  const [ownerId] = useState(() => getUserId(store));
  const storageKey = draftKey && `draft:${ownerId}:${draftKey}`;

  const save = useCallback(async () => {
    // A submit can fail because the session has ended, after the stored data was cleared.
    if (!storageKey || getUserId(store) !== ownerId) return;
    const changes = getChangedFields(getValues(), initialValues);
    const changedNames = Object.keys(changes);
    const baseValues = pickFields(initialValues, changedNames);
    const touchedNames = changedNames.filter((name) => getFieldState(name).isTouched);
    const keyState = runner.getKeyState();
    // Once submitted, even an unchanged form has an idempotency key that a retry must reuse.
    if (isEmpty(changes) && !keyState.isAttempted) await removeStoredValue(storageKey);
    else await writeStoredValue(storageKey, { changes, baseValues, touchedNames, keyState });
  }, [storageKey, store, ownerId, getFieldState, getValues, initialValues, runner]);

  const applyChanges = useCallback(
    ({ changes, touchedNames }) => {
      for (const [name, value] of Object.entries(changes))
        setValue(name, value, { shouldDirty: true, shouldTouch: touchedNames.includes(name) });
      setConflictingDraft(null);
      setIsRestored(!isEmpty(changes));
    },
    [setValue],
  );

  useEffect(() => {
    if (!storageKey) return undefined;
    readStoredValue(storageKey).then((draft) => {
      if (!draft) return;
      if (isEdit && hasConflict(draft, initialValues)) {
        setConflictingDraft(draft);
      } else {
        runner.restoreKeyState(draft.keyState);
        applyChanges(draft);
      }
    });
    return subscribe({ formState: { values: true }, callback: save });
  }, [storageKey, isEdit, initialValues, subscribe, applyChanges, save, runner]);

  async function clear() {
    setIsRestored(false);
    await Promise.all([deleteFormFiles(getValues()), storageKey && removeStoredValue(storageKey)]);
  }

  async function discard() {
    await clear();
    runner.resetKeyState();
    reset(initialValues);
  }

  return {
    isRestored,
    hasConflict: Boolean(conflictingDraft),
    restore: () => applyChanges(conflictingDraft),
    save,
    clear,
    discard,
  };
}
