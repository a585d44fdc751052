import { inviteInput } from '@gablebook/rules/inputs/leases.js';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { useToast } from '@/contexts/toasts';
import { useInputForm } from '@/hooks/useInputForm';
import { createInvite } from '@/store/endpoints/leases';

export default function InviteSheet({ lease, tenant, onClose }) {
  const { t } = useTranslation('tenancy');
  const showToast = useToast();
  const context = tenant.invite ? 'again' : undefined;
  const form = useInputForm({
    schema: inviteInput,
    defaultValues: { leaseId: lease.id, partyId: tenant.id, email: tenant.email ?? '' },
    draftKey: `invite:${tenant.id}`,
    async onSubmit(input, mutate) {
      await mutate(createInvite, input);
      showToast(t('invite.toast', { email: input.email }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="person-add-outline"
      tone="info"
      title={t('invite.title', { context })}
      subtitle={tenant.name}
      submitLabel={t('invite.submit')}
      onClose={onClose}
    >
      <TextField
        name="email"
        label={t('invite.email')}
        hint={t('invite.hint', { context })}
        autoComplete="off"
        {...EMAIL_INPUT_PROPS}
      />
    </FormSheet>
  );
}
