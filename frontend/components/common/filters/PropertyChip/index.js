import { useTranslation } from 'react-i18next';
import { FilterChip } from '@/components/modals';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listAllProperties } from '@/store/endpoints/properties';

/** Selects a property id, or undefined for all. Archived properties still have history, so they are listed. */
export default function PropertyChip({ value, extraOptions = [], onChange }) {
  const { t } = useTranslation('filters');
  const query = useScreenQuery(listAllProperties, { includeArchived: true });
  const properties = query.data?.items ?? [];
  const options = [
    { value: undefined, label: t('allProperties') },
    ...properties.map(({ id, name, archivedOn }) => ({
      value: id,
      label: name,
      detail: archivedOn && t('archived'),
    })),
    ...extraOptions,
  ];
  return (
    <FilterChip
      title={t('property')}
      options={options}
      query={query}
      value={value}
      onChange={onChange}
    />
  );
}
