import LedgerButtons from '@/components/landlord/ledger/LedgerButtons';
import PayButton from '@/components/tenant/payments/PayButton';
import { Grid, QueryBoundary, Stack } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useUser } from '@/hooks/useUser';
import { getLedger } from '@/store/endpoints/ledger';
import BalanceCard from '../BalanceCard';
import DepositSection from '../DepositSection';
import LedgerHistory from '../LedgerHistory';

/** A lease's balance and history, with the actions of the signed-in user's role. */
export default function LedgerView({ lease }) {
  const isLandlord = useUser().role === 'landlord';
  const query = useScreenQuery(getLedger, { id: lease.id });
  return (
    <QueryBoundary query={query}>
      {(ledger) => (
        <Grid minWidth={400} gap="md">
          <Stack gap="md">
            <BalanceCard
              totals={ledger}
              openCharges={ledger.charges.filter(({ status }) => status === 'open')}
            >
              {isLandlord ? (
                <LedgerButtons lease={lease} ledger={ledger} />
              ) : (
                <PayButton leaseId={lease.id} totals={ledger} />
              )}
            </BalanceCard>
            <DepositSection lease={lease} ledger={ledger} isLandlord={isLandlord} />
          </Stack>
          <LedgerHistory ledger={ledger} />
        </Grid>
      )}
    </QueryBoundary>
  );
}
