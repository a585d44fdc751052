import { leaseInput } from '@gablebook/rules/inputs/leases.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import FileField from '@/components/common/FileField';
import { Form, FormButtons, TextField } from '@/components/fields';
import { Screen } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { usePropertyUnits } from '@/hooks/usePropertyUnits';
import { goBack } from '@/services/navigation';
import { createLease, updateLease } from '@/store/endpoints/leases';
import { addDependentFields, toLeaseInput } from './form-values';
import LateFeeFields from './LateFeeFields';
import RentFields from './RentFields';
import TenantFields from './TenantFields';
import TermFields from './TermFields';
import TermsPreview from './TermsPreview';
import UnitFields from './UnitFields';

/**
 * Edits the draft lease `leaseId`, or without it creates a draft. `children` go above the fields.
 * `hasMoreUnits` means `units` is only a first page, so units are then loaded by property.
 */
export default function LeaseEditor({
  title,
  subtitle,
  leaseId,
  units,
  hasMoreUnits,
  defaultValues,
  draftKey,
  children,
}) {
  const { t } = useTranslation('leases');
  const form = useInputForm({
    schema: leaseInput,
    defaultValues,
    draftKey,
    isEdit: Boolean(leaseId),
    toInput: toLeaseInput,
    async onSubmit(input, mutate) {
      const lease = await (leaseId
        ? mutate(updateLease, {
            id: leaseId,
            ...addDependentFields(form.pickChanges(input), input),
          })
        : mutate(createLease, input));
      const navigate = leaseId ? goBack : router.replace;
      navigate(`/leases/${lease.id}`);
    },
  });
  const isRenewal = Boolean(defaultValues.previousLeaseId);
  const [propertyId, unitId] = form.watch(['propertyId', 'unitId']);
  const { units: propertyUnits, query: unitsQuery } = usePropertyUnits(
    hasMoreUnits ? propertyId : null,
  );
  const selectableUnits = hasMoreUnits ? propertyUnits : units;
  const { today } = selectableUnits.find(({ id }) => id === unitId) ?? units[0];

  return (
    <Screen
      narrow
      back="/leases"
      title={title}
      subtitle={subtitle}
      footer={<FormButtons form={form} label={t('editor.submit')} />}
    >
      <Form form={form}>
        {children}
        {!isRenewal && (
          <UnitFields
            form={form}
            units={selectableUnits}
            unitsQuery={unitsQuery}
            isFilteredByProperty={hasMoreUnits}
          />
        )}
        <TenantFields form={form} />
        <TermFields form={form} today={today} isRenewal={isRenewal} isSaved={Boolean(leaseId)} />
        <RentFields isRenewal={isRenewal} />
        <LateFeeFields form={form} />
        <TextField name="terms" label={t('editor.terms')} hint={t('editor.termsHint')} multiline />
        <FileField name="fileId" label={t('editor.pdf')} sources={['pdf']} />
        <TermsPreview form={form} today={today} />
      </Form>
    </Screen>
  );
}
