import { Banner, Button, Stack } from '@/components/ui';

/** The submit button under any form-level error. `children` are secondary buttons. */
export default function FormButtons({ form, label, danger, children }) {
  return (
    <>
      {Boolean(form.formError) && <Banner tone="danger" text={form.formError} />}
      <Stack row>
        {children}
        <Button
          grow
          variant={danger ? 'danger' : 'primary'}
          label={label}
          busy={form.isPending}
          onPress={form.submit}
        />
      </Stack>
    </>
  );
}
