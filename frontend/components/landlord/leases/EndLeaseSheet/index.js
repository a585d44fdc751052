import { formatDate } from '@gablebook/rules/date-text.js';
import { leaseEndInput } from '@gablebook/rules/inputs/leases.js';
import { lastDayOf } from '@gablebook/rules/rent-schedule.js';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Banner } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import { useInputForm } from '@/hooks/useInputForm';
import { endLease } from '@/store/endpoints/leases';
import EndingPreview from './EndingPreview';

export default function EndLeaseSheet({ lease, ledger, renewal, onClose }) {
  const { t } = useTranslation('tenancy');
  const showToast = useToast();
  const form = useInputForm({
    schema: leaseEndInput,
    defaultValues: { endOn: null, creditUnusedDays: false },
    draftKey: `lease-end:${lease.id}`,
    async onSubmit(input, mutate) {
      await mutate(endLease, { id: lease.id, ...input });
      showToast(t('ending.toast', { date: formatDate(input.endOn) }));
      onClose();
    },
  });
  const endOn = leaseEndInput.shape.endOn.safeParse(form.watch('endOn')).data;
  const isWithinTerm = endOn >= lease.startOn && endOn <= lastDayOf(lease);
  return (
    <FormSheet
      danger
      form={form}
      icon="exit-outline"
      tone="danger"
      title={t('ending.title', { context: lease.status })}
      subtitle={lease.tenantNames}
      submitLabel={t('ending.submit', { context: lease.status })}
      onClose={onClose}
    >
      {renewal?.status === 'active' && (
        <Banner
          tone="warning"
          text={t('ending.hasRenewal', { date: formatDate(renewal.startOn) })}
        />
      )}
      <DateField
        name="endOn"
        label={t('ending.endOn')}
        hint={t('ending.endOnHint')}
        submitOnReturn={false}
      />
      {isWithinTerm && <EndingPreview lease={lease} ledger={ledger} endOn={endOn} />}
    </FormSheet>
  );
}
