import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, SearchBox, Stack } from '@/components/ui';
import FilterChips from './FilterChips';

/** Takes the result of `useOrderFilters`. `children` render beside the search box. */
export default function FilterBar({ setSearch, children, ...filterState }) {
  const { t } = useTranslation('workOrders');
  const [isExpanded, setIsExpanded] = useState(false);
  const { filters, activeCount } = filterState;
  return (
    <Stack>
      <Stack row>
        <Stack grow>
          <SearchBox label={t('filters.search')} defaultValue={filters.search} onSearch={setSearch}>
            <IconButton
              variant="bare"
              icon="options-outline"
              tone={isExpanded || activeCount > 0 ? 'good' : 'secondary'}
              label={t('filters.title')}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </SearchBox>
        </Stack>
        {children}
      </Stack>
      {(isExpanded || activeCount > 0) && (
        <FilterChips {...filterState} showInactive={isExpanded} />
      )}
    </Stack>
  );
}
