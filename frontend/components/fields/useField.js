import { createContext, useContext, useEffect } from 'react';
import { useController } from 'react-hook-form';

export const FormContext = createContext(null);

/** Binds the field `name` to the enclosing `Form`. */
export function useField(name) {
  const { control, mountedFields, submit, trackPendingEdit } = useContext(FormContext);
  const { field, fieldState } = useController({ name, control });
  useEffect(() => {
    mountedFields.add(name);
    return () => mountedFields.delete(name);
  }, [name, mountedFields]);
  return {
    value: field.value,
    onChange: field.onChange,
    markTouched: field.onBlur,
    inputRef: field.ref,
    error: fieldState.error?.message,
    submit,
    trackPendingEdit,
  };
}
