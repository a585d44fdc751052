import { formatClampedPlace } from '@gablebook/rules/place.js';
import { WORK_ORDER_CATEGORIES } from '@gablebook/rules/work-orders/order.js';
import { useTranslation } from 'react-i18next';
import PropertyChip from '@/components/common/filters/PropertyChip';
import { FilterChip } from '@/components/modals';
import { Button, Chip, Stack } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getUnit } from '@/store/endpoints/properties';
import { listVendors } from '@/store/endpoints/work-orders';
import { getPriorityOptions } from '../order-text';

/** Each takes the props `{name, value, onChange}`. */
const CHIPS_BY_FILTER = {
  unitId: UnitChip,
  propertyId: PropertyChip,
  priority: PriorityChip,
  category: CategoryChip,
  vendorName: VendorChip,
  overdue: ToggleChip,
  unposted: ToggleChip,
};

/** An active filter's chip is always rendered, so a filtered list never looks complete. */
export default function FilterChips({
  filters,
  activeCount,
  showInactive,
  setFilter,
  clearFilters,
}) {
  const { t } = useTranslation('workOrders');
  const visibleChips = Object.entries(CHIPS_BY_FILTER).filter(
    ([name]) => showInactive || filters[name],
  );
  return (
    <Stack row wrap gap="sm">
      {visibleChips.map(([name, Component]) => (
        <Component
          key={name}
          name={name}
          value={filters[name]}
          onChange={(value) => setFilter(name, value)}
        />
      ))}
      {activeCount > 0 && (
        <Button compact variant="quiet" label={t('filters.clear')} onPress={clearFilters} />
      )}
    </Stack>
  );
}

function SelectChip({ name, options, ...props }) {
  const { t } = useTranslation('workOrders');
  const anyOption = { value: undefined, label: t(`filters.any.${name}`) };
  return <FilterChip title={t(`filters.${name}`)} options={[anyOption, ...options]} {...props} />;
}

function PriorityChip(props) {
  return <SelectChip options={getPriorityOptions().reverse()} {...props} />;
}

function CategoryChip(props) {
  const { t } = useTranslation('workOrders');
  const options = WORK_ORDER_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }));
  return <SelectChip options={options} {...props} />;
}

function VendorChip(props) {
  const query = useScreenQuery(listVendors);
  const options = query.data?.items.map(({ name }) => ({ value: name, label: name })) ?? [];
  return <SelectChip options={options} query={query} {...props} />;
}

function ToggleChip({ name, value, onChange }) {
  const { t } = useTranslation('workOrders');
  const isSelected = Boolean(value);
  return (
    <Chip
      role="checkbox"
      aria-checked={isSelected}
      selected={isSelected}
      label={t(`filters.${name}`)}
      onPress={() => onChange(isSelected ? undefined : 'true')}
    />
  );
}

/** The unit filter is set by a link from Unit detail, so its chip only removes it. */
function UnitChip({ value, onChange }) {
  const { t } = useTranslation('workOrders');
  const unit = useScreenQuery(getUnit, { id: value }, { skip: !value }).data;
  if (!value || !unit) return null;
  const label = formatClampedPlace({ ...unit, unitLabel: unit.label });
  return (
    <Chip
      selected
      icon="close"
      label={label}
      aria-label={t('filters.remove', { label })}
      onPress={() => onChange(undefined)}
    />
  );
}
