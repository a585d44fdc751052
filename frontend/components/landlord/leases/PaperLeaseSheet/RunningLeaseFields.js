import { formatDate } from '@gablebook/rules/date-text.js';
import { paperSigningInput } from '@gablebook/rules/inputs/leases.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { nextRent } from '@gablebook/rules/rent-schedule.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, MoneyField } from '@/components/fields';

/** Asks where billing starts on a lease that has already begun, and what is owed from before. */
export default function RunningLeaseFields({ form, lease }) {
  const { t } = useTranslation('tenancy');
  const [typedBillFrom, arrearsCents] = useWatch({
    control: form.control,
    name: ['billFrom', 'arrearsCents'],
  });

  function getBillFromHint() {
    const billFrom = paperSigningInput.shape.billFrom.safeParse(typedBillFrom).data;
    if (!billFrom) return t('leases:editor.billFromHint');
    const firstRent = nextRent({ ...lease, billFrom });
    if (!firstRent) return t('paper.noRent');
    return t('paper.firstRent', {
      amount: formatMoney(firstRent.amountCents),
      date: formatDate(firstRent.dueOn),
    });
  }

  return (
    <>
      <DateField
        name="billFrom"
        label={t('leases:editor.billFrom')}
        hint={getBillFromHint()}
        submitOnReturn={false}
      />
      <MoneyField
        name="arrearsCents"
        label={t('paper.arrears')}
        hint={t('paper.arrearsHint')}
        submitOnReturn={false}
      />
      {arrearsCents > 0 && (
        <DateField name="arrearsDueOn" label={t('paper.arrearsDueOn')} submitOnReturn={false} />
      )}
    </>
  );
}
