import { useTranslation } from 'react-i18next';
import LeaseDocuments from '@/components/common/documents/LeaseDocuments';
import { getSigningRows } from '@/components/common/documents/signing-rows';
import BalanceCard from '@/components/common/ledger/BalanceCard';
import ThreadLinkRow from '@/components/common/messages/ThreadLinkRow';
import { Banner, Grid, Row, RowGroup, Section, Stack } from '@/components/ui';
import PayButton from '../../payments/PayButton';
import RentOptions from '../../payments/RentOptions';
import { getRepairRows } from '../../repairs/home-rows';

const renderRow = ({ id, ...rowProps }) => <Row key={id} lines={2} {...rowProps} />;

export default function PortalContent({ home, lease }) {
  const { t } = useTranslation('portal');
  const signingRows = getSigningRows(home);
  return (
    <Grid minWidth={400} gap="md">
      <Stack gap="md">
        {signingRows.length > 0 && <RowGroup>{signingRows.map(renderRow)}</RowGroup>}
        {lease.activatedOn ? (
          <BalanceCard totals={lease} openCharges={lease.openCharges}>
            <PayButton leaseId={lease.id} totals={lease} />
          </BalanceCard>
        ) : (
          <Banner text={t('notActive')} />
        )}
        {Boolean(lease.activatedOn) && <RentOptions lease={lease} />}
      </Stack>
      <Stack gap="md">
        <Section title={t('yourHome')}>
          <RowGroup>
            {getRepairRows(lease).map(renderRow)}
            <ThreadLinkRow lease={lease} />
          </RowGroup>
        </Section>
        <LeaseDocuments lease={lease} />
      </Stack>
    </Grid>
  );
}
