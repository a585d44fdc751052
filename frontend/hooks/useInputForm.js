import { problemsByField } from '@gablebook/rules/inputs/fields.js';
import { useState } from 'react';
import { get, set, useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { getChangedFields, pickFields } from './form/field-changes';
import { replaceFilesWithIds, uploadFormFiles } from './form/form-files';
import { useDraft } from './form/useDraft';
import { useMutationRunner } from './useMutationRunner';

/**
 * A react-hook-form form validated by the server route's own `schema`. On submit it uploads its
 * files and calls `onSubmit(input, mutate)`. A server error is shown beside the field it names.
 *
 * - `defaultValues`: read once, on mount.
 * - `draftKey`: the key under which unsent changes are persisted on the device.
 * - `isEdit`: `defaultValues` are a saved record's, which an older draft must not silently overwrite.
 * - `toInput(values)`: maps form values to the schema's input, where the two differ.
 */
export function useInputForm({
  schema,
  defaultValues,
  draftKey,
  isEdit = false,
  toInput = (values) => values,
  onSubmit,
}) {
  const dispatch = useDispatch();
  const { runner, isPending } = useMutationRunner();
  const [initialValues] = useState(defaultValues);
  const [mountedFields] = useState(() => new Set());
  const [pendingEdits] = useState(() => new Set());
  const [formError, setFormError] = useState(null);

  function validateValues(values) {
    // Before the upload, a file's local key is the placeholder for its media id.
    const input = toInput(replaceFilesWithIds(values, (file) => file.key));
    return getFieldErrors(values, schema.safeParse(input));
  }

  const formMethods = useForm({
    defaultValues: initialValues,
    resolver: (values) => toResolverResult(values, validateValues(values)),
  });
  const draft = useDraft({ draftKey, isEdit, formMethods, initialValues, runner });

  /** An error that names no mounted field becomes `formError`, shown above the submit button. */
  function showErrors({ message, fields: fieldErrors = {} }) {
    const fieldNames = Object.keys(fieldErrors).filter((name) => mountedFields.has(name));
    fieldNames.forEach((name, index) =>
      formMethods.setError(name, { message: fieldErrors[name] }, { shouldFocus: index === 0 }),
    );
    const firstError = fieldErrors[fieldNames[0]] ?? message ?? Object.values(fieldErrors)[0];
    setFormError(fieldNames.length > 0 ? null : firstError);
    // VoiceOver and TalkBack do not announce an element with the `alert` role.
    if (firstError) AccessibilityInfo.announceForAccessibility(firstError);
  }

  async function submitValues(handler, values) {
    setFormError(null);
    try {
      await runner.runTask(async (mutate) => {
        const input = schema.parse(toInput(await uploadFormFiles(values, dispatch)));
        // The idempotency key is stored first, in case the app is killed before the response.
        await draft.save();
        await handler(input, mutate);
        await draft.clear();
      });
    } catch (error) {
      showErrors(error);
      await draft.save();
    }
  }

  /** Makes a submit wait for the asynchronous edit `promise`, and cancels it if that resolves to false. */
  function trackPendingEdit(promise) {
    pendingEdits.add(promise);
    promise.finally(() => pendingEdits.delete(promise));
  }

  /** Submits with `handler` in place of `onSubmit`, for a second submit button. */
  async function submitWith(handler) {
    const editResults = await Promise.all(pendingEdits);
    if (editResults.includes(false)) return;
    await formMethods.handleSubmit(
      (values) => submitValues(handler, values),
      () => showErrors({ fields: validateValues(formMethods.getValues()) }),
    )();
  }

  /** Returns the properties of `input` that the user changed, so a PATCH leaves the rest alone. */
  function pickChanges(input) {
    const changedNames = Object.keys(getChangedFields(formMethods.getValues(), initialValues));
    return pickFields(input, changedNames);
  }

  const submit = () => submitWith(onSubmit);
  return {
    ...formMethods,
    isPending,
    formError,
    draft,
    mountedFields,
    pickChanges,
    submit,
    submitWith,
    trackPendingEdit,
  };
}

/** An unparsable field's own `parseError` is more specific than the schema's message. */
function getFieldErrors(values, { error }) {
  const entries = Object.entries(problemsByField(error?.issues ?? []));
  return Object.fromEntries(
    entries.map(([name, message]) => [name, get(values, name)?.parseError ?? message]),
  );
}

function toResolverResult(values, fieldErrors) {
  const errors = {};
  for (const [name, message] of Object.entries(fieldErrors))
    set(errors, name, { type: 'schema', message });
  return { values, errors };
}
