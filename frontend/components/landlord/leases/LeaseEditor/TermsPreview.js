import { leaseInput } from '@gablebook/rules/inputs/leases.js';
import { describeMoneyTerms } from '@gablebook/rules/lease-terms.js';
import { presetBillFrom } from '@gablebook/rules/rent-schedule.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import KeyTermsCard from '@/components/common/documents/KeyTermsCard';
import { Section } from '@/components/ui';
import { toLeaseInput } from './form-values';

// Valid placeholders for the fields that do not affect the amounts.
const IGNORED_FIELDS = { tenants: [{ name: '-' }], terms: null, fileId: null };

/** Shows the first, usual and last charge as soon as the dates and amounts are valid. */
export default function TermsPreview({ form, today }) {
  const { t } = useTranslation('leases');
  const values = useWatch({ control: form.control });
  const { data: lease } = leaseInput.safeParse({ ...toLeaseInput(values), ...IGNORED_FIELDS });
  if (!lease) return null;
  const billFrom = lease.billFrom ?? presetBillFrom(lease.startOn, today);
  return (
    <Section title={t('editor.preview')}>
      <KeyTermsCard
        terms={describeMoneyTerms({ ...lease, billFrom, lateFeeValue: lease.lateFeeValue ?? 0 })}
      />
    </Section>
  );
}
