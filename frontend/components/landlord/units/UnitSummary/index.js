import { useTranslation } from 'react-i18next';
import { Amount, Card, KeyValue, Row, RowGroup, Stack, Text } from '@/components/ui';
import AdvertiseRow from '../../listings/AdvertiseRow';
import InviteTenantRow from '../InviteTenantRow';
import UnitStatusPill from '../UnitStatusPill';

/** The unit's figures, and the actions that can be started from it. */
export default function UnitSummary({ unit, leases }) {
  const { t } = useTranslation('units');
  return (
    <Stack gap="md">
      <Card variant="hero">
        <Stack gap="none">
          <Stack row spread>
            <Text variant="label">{t('marketRent')}</Text>
            <UnitStatusPill status={unit.status} />
          </Stack>
          <Amount variant="hero" cents={unit.rentCents} />
        </Stack>
        <KeyValue label={t('size')} value={t('rooms', { count: unit.beds, baths: unit.baths })} />
        <KeyValue label={t('fields.deposit')} cents={unit.depositCents} />
      </Card>
      <RowGroup>
        <AdvertiseRow unit={unit} />
        <InviteTenantRow unit={unit} leases={leases} />
        <Row
          icon="document-text-outline"
          title={t('leases:new')}
          detail={t('newLeaseDetail')}
          href={`/leases/new?unitId=${unit.id}`}
        />
      </RowGroup>
    </Stack>
  );
}
