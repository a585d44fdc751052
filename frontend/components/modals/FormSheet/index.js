import { Form, FormButtons } from '@/components/fields';
import Sheet from '../Sheet';

/** A sheet for a form from `useInputForm`. Give the form a `draftKey`, so closing loses no input. */
export default function FormSheet({ form, submitLabel, danger, extraButton, children, ...sheet }) {
  const footer = (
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
