import { transactionInput } from '@gablebook/rules/inputs/books.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import FileField from '@/components/common/FileField';
import { DateField, MoneyField, SegmentsField, SelectField, TextField } from '@/components/fields';
import { FormSheet, Sheet } from '@/components/modals';
import { Grid, QueryBoundary } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import { getPresetDate } from '@/hooks/form/preset-date';
import { useInputForm } from '@/hooks/useInputForm';
import { toFormFile } from '@/services/file-picker';
import { createEntry, updateEntry } from '@/store/endpoints/accounting';
import { getCategoryOptions, getTaxHint } from '../category-text';
import { usePortfolio } from '../usePortfolio';

// Payments book these categories automatically, so a manual entry may be a duplicate.
const LEDGER_CATEGORIES = ['rent', 'late_fee', 'security_deposit'];

/** Edits `entry`, or without it creates one that is preset from the list's `filters`. */
export default function EntrySheet({ entry, filters, onClose }) {
  const { t } = useTranslation('navigation');
  const portfolio = usePortfolio();
  if (!entry && !portfolio.query.data) {
    return (
      <Sheet icon="wallet-outline" title={t('accounting')} onClose={onClose}>
        <QueryBoundary query={portfolio.query} />
      </Sheet>
    );
  }
  const defaultValues = entry
    ? { ...entry, receiptId: toFormFile(entry.receiptUrl) }
    : getNewEntryValues(filters, portfolio);
  return (
    <EntryForm
      entryId={entry?.id}
      defaultValues={defaultValues}
      portfolio={portfolio}
      onClose={onClose}
    />
  );
}

function getNewEntryValues(filters, { properties, today, query: { cachedAt } }) {
  const property =
    properties.length === 1
      ? properties[0]
      : properties.find(({ id }) => id === filters.propertyId);
  return {
    type: filters.type === 'income' ? 'income' : 'expense',
    amountCents: null,
    date: getPresetDate({ today: property?.today ?? today, cachedAt }),
    category: null,
    propertyId: property?.id ?? null,
    note: '',
    receiptId: null,
  };
}

/** Until the properties have loaded, an entry's own property is the only option. */
function getPropertyOptions({ properties, query }, { propertyId, propertyName }) {
  if (!query.data && propertyId) return [{ value: propertyId, label: propertyName }];
  return properties.map(({ id, name }) => ({ value: id, label: name }));
}

function EntryForm({ entryId, defaultValues, portfolio, onClose }) {
  const { t } = useTranslation('accounting');
  const showToast = useToast();

  async function addEntry(input, mutate) {
    const { id } = await mutate(createEntry, input);
    // The list's filters may hide the new entry, so the toast links to it.
    showToast(t(`added.${input.type}`, { amount: formatMoney(input.amountCents) }), {
      action: { label: t('view'), onPress: () => router.push(`/accounting/${id}`) },
    });
  }

  const form = useInputForm({
    schema: transactionInput,
    defaultValues,
    draftKey: `entry:${entryId ?? `new-${defaultValues.type}`}`,
    isEdit: Boolean(entryId),
    async onSubmit(input, mutate) {
      if (entryId) await mutate(updateEntry, { id: entryId, ...form.pickChanges(input) });
      else await addEntry(input, mutate);
      onClose();
    },
  });
  const [type, category] = form.watch(['type', 'category']);
  // The type and property of a work order's cost are fixed by the order.
  const isWorkOrderCost = Boolean(defaultValues.workOrderId);

  return (
    <FormSheet
      form={form}
      icon="wallet-outline"
      title={t(entryId ? `edit.${type}` : `add.${type}`)}
      submitLabel={t(`save.${type}`)}
      onClose={onClose}
    >
      {!isWorkOrderCost && (
        <SegmentsField
          name="type"
          label={t('fields.type')}
          options={['expense', 'income'].map((value) => ({ value, label: t(`types.${value}`) }))}
          onValueChange={() => form.setValue('category', null)}
        />
      )}
      <Grid minWidth={160}>
        <MoneyField name="amountCents" label={t('amount')} />
        <DateField name="date" label={t('date')} />
      </Grid>
      <SelectField
        name="category"
        label={t('fields.category')}
        hint={
          LEDGER_CATEGORIES.includes(category) ? t('categoryHint.ledger') : getTaxHint(category)
        }
        options={getCategoryOptions(type)}
      />
      {!isWorkOrderCost && (
        <SelectField
          name="propertyId"
          label={t('fields.property')}
          emptyLabel={t('noProperty')}
          options={getPropertyOptions(portfolio, defaultValues)}
          query={portfolio.query}
        />
      )}
      <TextField name="note" label={t('fields.note')} />
      <FileField
        name="receiptId"
        label={t('fields.receipt')}
        sources={['camera', 'library', 'pdf']}
      />
    </FormSheet>
  );
}
