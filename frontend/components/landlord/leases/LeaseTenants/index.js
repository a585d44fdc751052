import { useTranslation } from 'react-i18next';
import { Pill, Row, RowGroup, Section } from '@/components/ui';

const INVITE_TONES = { sent: 'info', expired: 'danger', accepted: 'good' };

export default function LeaseTenants({ lease }) {
  const { t } = useTranslation('leases');
  return (
    <Section title={t('tenants', { count: lease.tenants.length })}>
      <RowGroup>
        {lease.tenants.map(({ id, name, email, invite }) => (
          <Row
            key={id}
            icon="person-outline"
            tone="info"
            title={name}
            detail={email ?? t('noEmail')}
          >
            {invite && <Pill tone={INVITE_TONES[invite]} label={t(`invite.${invite}`)} />}
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
