import { ENTRY_TYPES, NO_PROPERTY } from '@gablebook/rules/inputs/books.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import DateRangeChip from '@/components/common/filters/DateRangeChip';
import PropertyChip from '@/components/common/filters/PropertyChip';
import { FilterChip } from '@/components/modals';
import { Chip, SearchBox, Stack } from '@/components/ui';
import { getCategoryOptions } from '../category-text';

/** Calls `onChange`, which must be stable, with the filters that changed. */
export default function EntryFilters({ filters, today, onChange }) {
  const { t } = useTranslation('accounting');
  const handleSearch = useCallback((text) => onChange({ search: text || undefined }), [onChange]);
  const typeOptions = ENTRY_TYPES.map((value) => ({ value, label: t(`totals.${value}`) }));
  const netIncomeLabel =
    filters.inNetIncome && t(`filters.inNetIncome.${filters.inNetIncome !== 'false'}`);
  return (
    <Stack>
      <SearchBox label={t('searchLabel')} defaultValue={filters.search} onSearch={handleSearch} />
      <Stack row wrap gap="sm">
        <DateRangeChip allowUnbounded value={filters} today={today} onChange={onChange} />
        <PropertyChip
          value={filters.propertyId}
          extraOptions={[{ value: NO_PROPERTY, label: t('noProperty') }]}
          onChange={(propertyId) => onChange({ propertyId })}
        />
        <FilterChip
          title={t('fields.type')}
          options={[{ value: undefined, label: t('filters.allTypes') }, ...typeOptions]}
          value={filters.type}
          onChange={(type) => onChange({ type, category: undefined })}
        />
        <FilterChip
          title={t('fields.category')}
          options={[
            { value: undefined, label: t('filters.allCategories') },
            ...getCategoryOptions(filters.type),
          ]}
          value={filters.category}
          onChange={(category) => onChange({ category, inNetIncome: undefined })}
        />
        {Boolean(netIncomeLabel) && (
          <Chip
            selected
            icon="close"
            label={netIncomeLabel}
            aria-label={t('filters.remove', { label: netIncomeLabel })}
            onPress={() => onChange({ inNetIncome: undefined })}
          />
        )}
      </Stack>
    </Stack>
  );
}
