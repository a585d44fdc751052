import { combineQueries, useScreenQuery } from '@/hooks/useScreenQuery';
import { getLease, listAllLeases } from '@/store/endpoints/leases';
import { getLedger } from '@/store/endpoints/ledger';

/** Returns the `query` of the lease `id`, and once it has loaded, the `lease`, `ledger` and `renewal`. */
export function useLeaseDetails(id) {
  const query = combineQueries(
    useScreenQuery(getLease, { id }),
    useScreenQuery(getLedger, { id }),
    useScreenQuery(listAllLeases, { previousLeaseId: id }),
  );
  const [lease, ledger, renewals] = query.data ?? [];
  const renewal = renewals?.items.find(({ activatedOn }) => activatedOn) ?? renewals?.items[0];
  return { query, lease, ledger, renewal };
}
