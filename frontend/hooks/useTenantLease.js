import { getHome } from '@/store/endpoints/home';
import { useQueryParams } from './useQueryParams';
import { useScreenQuery } from './useScreenQuery';

/** Returns the tenant's Home `query`, and the `lease` named by the `leaseId` parameter or else the current one. */
export function useTenantLease() {
  const { leaseId } = useQueryParams();
  const query = useScreenQuery(getHome);
  const leases = query.data?.leases ?? [];
  const lease = leases.find(({ id }) => id === leaseId) ?? leases[0];
  return { query, leases, lease };
}
