import { listAllUnits } from '@/store/endpoints/properties';
import { useScreenQuery } from './useScreenQuery';

/** Returns the units of `propertyId`, or none while they load or if it is null. */
export function usePropertyUnits(propertyId) {
  const { data } = useScreenQuery(listAllUnits, { propertyId }, { skip: !propertyId });
  // The previous property's units stay loaded until the next response arrives.
  return data?.items.filter((unit) => unit.propertyId === propertyId) ?? [];
}
