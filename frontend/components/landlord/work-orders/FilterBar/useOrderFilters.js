import { router } from 'expo-router';
import { useState } from 'react';
import { useQueryParams } from '@/hooks/useQueryParams';

const FILTER_NAMES = [
  'propertyId',
  'unitId',
  'priority',
  'category',
  'vendorName',
  'overdue',
  'unposted',
];

const buildFilters = (getValue) =>
  Object.fromEntries(FILTER_NAMES.map((name) => [name, getValue(name)]));

/** Keeps the chip filters in the URL, so that other screens can link to a filtered list. */
export function useOrderFilters() {
  const params = useQueryParams();
  const [search, setSearch] = useState('');
  const chipFilters = buildFilters((name) => params[name]);
  return {
    filters: { ...chipFilters, search: search || undefined },
    activeCount: Object.values(chipFilters).filter(Boolean).length,
    setSearch,
    setFilter: (name, value) => router.setParams({ [name]: value }),
    clearFilters: () => router.setParams(buildFilters(() => undefined)),
  };
}
