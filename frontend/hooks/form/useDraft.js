import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { readStoredValue, removeStoredValue, writeStoredValue } from '@/services/device-storage';
import { findConflicts, getChangedFields, pickFields } from './field-changes';
import { deleteFormFiles } from './form-files';

const NO_CONFLICTS = { changes: {}, baseValues: {} };

const getUserId = (store) => store.getState().session.user?.id;
const isEmpty = (changes) => Object.keys(changes).length === 0;

/**
 * Persists a form's values under `draftKey` until they are submitted or discarded. Only changed
 * fields are stored, so restoring a draft cannot revert a later edit to a different field. With
 * `isEdit`, a field that was itself edited later keeps its saved value until `applyConflicts`.
 */
export function useDraft({ draftKey, isEdit, formMethods, initialValues, runner }) {
  const { getFieldState, getValues, setValue, reset, subscribe } = formMethods;
  const [isRestored, setIsRestored] = useState(false);
  const [hasConflicts, setHasConflicts] = useState(false);
  const conflictsRef = useRef(NO_CONFLICTS);
  const store = useStore();
  const [ownerId] = useState(() => getUserId(store));
  const storageKey = draftKey && `draft:${ownerId}:${draftKey}`;

  const setConflicts = useCallback((conflicts) => {
    conflictsRef.current = conflicts;
    setHasConflicts(!isEmpty(conflicts.changes));
  }, []);

  const save = useCallback(async () => {
    // A submit can fail because the session has ended, after the stored data was cleared.
    if (!storageKey || getUserId(store) !== ownerId) return;
    const conflicts = conflictsRef.current;
    const formChanges = getChangedFields(getValues(), initialValues);
    const changedNames = Object.keys(formChanges);
    const draft = {
      changes: { ...conflicts.changes, ...formChanges },
      baseValues: { ...conflicts.baseValues, ...pickFields(initialValues, changedNames) },
      touchedNames: changedNames.filter((name) => getFieldState(name).isTouched),
      keyState: runner.getKeyState(),
    };
    // Once submitted, even an unchanged form has an idempotency key that a retry must reuse.
    if (isEmpty(draft.changes) && !draft.keyState.isAttempted) await removeStoredValue(storageKey);
    else await writeStoredValue(storageKey, draft);
  }, [storageKey, store, ownerId, getFieldState, getValues, initialValues, runner]);

  useEffect(() => {
    if (!storageKey) return undefined;
    readStoredValue(storageKey).then((draft) => {
      if (!draft) return;
      runner.restoreKeyState(draft.keyState);
      if (isEdit) setConflicts(findConflicts(draft, initialValues));
      for (const [name, value] of Object.entries(draft.changes)) {
        if (name in conflictsRef.current.changes) continue;
        setValue(name, value, {
          shouldDirty: true,
          shouldTouch: draft.touchedNames.includes(name),
        });
      }
      setIsRestored(!isEmpty(draft.changes));
    });
    return subscribe({ formState: { values: true }, callback: save });
  }, [storageKey, isEdit, initialValues, subscribe, setValue, setConflicts, save, runner]);

  function applyConflicts() {
    for (const [name, value] of Object.entries(conflictsRef.current.changes))
      setValue(name, value, { shouldDirty: true, shouldTouch: true });
    setConflicts(NO_CONFLICTS);
  }

  async function clear() {
    const conflictingValues = conflictsRef.current.changes;
    setIsRestored(false);
    setConflicts(NO_CONFLICTS);
    await Promise.all([
      deleteFormFiles(getValues()),
      deleteFormFiles(conflictingValues),
      storageKey && removeStoredValue(storageKey),
    ]);
  }

  async function discard() {
    await clear();
    runner.resetKeyState();
    reset(initialValues);
  }

  return { isRestored, hasConflicts, applyConflicts, save, clear, discard };
}
