import { router } from 'expo-router';
import { useQueryParams } from '@/hooks/useQueryParams';

const FILTER_NAMES = ['type', 'category', 'from', 'to', 'propertyId', 'inNetIncome', 'search'];

const pickFilters = (params) =>
  Object.fromEntries(FILTER_NAMES.map((name) => [name, params[name]]));

const setFilters = (changes) => router.setParams(changes);
const clearFilters = () => setFilters(pickFilters({}));

/** Returns the entry list's `filters`, which are stored in the URL, with their stable setters. */
export function useEntryFilters() {
  const filters = pickFilters(useQueryParams());
  return { filters, hasFilters: Object.values(filters).some(Boolean), setFilters, clearFilters };
}
