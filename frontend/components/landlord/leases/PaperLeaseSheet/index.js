import { earlierOf } from '@gablebook/rules/calendar.js';
import { paperSigningInput } from '@gablebook/rules/inputs/leases.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import FileField from '@/components/common/FileField';
import { DateField, SwitchField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { RowGroup } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import { useInputForm } from '@/hooks/useInputForm';
import { toFormFile } from '@/services/file-picker';
import { activatePaperLease } from '@/store/endpoints/leases';
import RunningLeaseFields from './RunningLeaseFields';

/** Activates the draft `lease`, which everyone has signed on paper. */
export default function PaperLeaseSheet({ lease, onClose }) {
  const { t } = useTranslation('tenancy');
  const showToast = useToast();
  const isRenewal = Boolean(lease.previousLeaseId);
  const asksAboutDeposit = lease.depositCents > 0 && !isRenewal;
  const invitees = lease.tenants.filter(({ email, userId }) => email && !userId);
  const form = useInputForm({
    schema: paperSigningInput,
    defaultValues: {
      fileId: toFormFile(lease.fileUrl),
      signedOn: earlierOf(lease.startOn, lease.today),
      billFrom: lease.billFrom,
      depositHeld: lease.depositHeld,
      arrearsCents: null,
      arrearsDueOn: lease.today,
      sendInvites: invitees.length > 0,
    },
    draftKey: `paper-lease:${lease.id}`,
    async onSubmit(input, mutate) {
      await mutate(activatePaperLease, { id: lease.id, ...input });
      showToast(t('paper.toast'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="document-attach-outline"
      title={t('paper.title')}
      subtitle={lease.tenantNames}
      submitLabel={t('paper.submit')}
      onClose={onClose}
    >
      <FileField name="fileId" label={t('paper.file')} sources={['pdf', 'camera', 'library']} />
      <DateField name="signedOn" label={t('paper.signedOn')} submitOnReturn={false} />
      {lease.startOn < lease.today && !isRenewal && (
        <RunningLeaseFields form={form} lease={lease} />
      )}
      {(asksAboutDeposit || invitees.length > 0) && (
        <RowGroup>
          {asksAboutDeposit && (
            <SwitchField
              name="depositHeld"
              title={t('leases:editor.depositHeld.title')}
              detail={t(form.watch('depositHeld') ? 'paper.depositHeld' : 'paper.depositCharged', {
                amount: formatMoney(lease.depositCents),
              })}
            />
          )}
          {invitees.length > 0 && (
            <SwitchField
              name="sendInvites"
              title={t('paper.sendInvites', { count: invitees.length })}
              detail={invitees.map(({ email }) => email).join(', ')}
            />
          )}
        </RowGroup>
      )}
    </FormSheet>
  );
}
