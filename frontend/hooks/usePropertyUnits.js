import { listAllUnits } from '@/store/endpoints/properties';
import { useScreenQuery } from './useScreenQuery';

/** Returns the `units` of `propertyId` and their `query`. There are none while they load, or for null. */
export function usePropertyUnits(propertyId) {
  const query = useScreenQuery(listAllUnits, { propertyId }, { skip: !propertyId });
  // The previous property's units stay loaded until the next response arrives.
  const units = query.data?.items.filter((unit) => unit.propertyId === propertyId) ?? [];
  return { units, query };
}
