import { Form, FormButtons } from '@/components/fields';
import Sheet from '../Sheet';

/**
 * A sheet for a form from `useInputForm`. Give the form a `draftKey`, so closing loses no input.
 * While `isLoading`, it has no submit button.
 */
export default function FormSheet({
  form,
  submitLabel,
  danger,
  extraButton,
  isLoading,
  children,
  ...sheet
}) {
  const footer = !isLoading && (
    <FormButtons form={form} label={submitLabel} danger={danger}>
      {extraButton}
    </FormButtons>
  );
  return (
    <Sheet footer={footer} {...sheet}>
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
