import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '@/components/ui';
import LeaseRow from '../../leases/LeaseRow';
import LedgerLinkRow from '../../leases/LedgerLinkRow';

export default function UnitLeases({ unit, leases }) {
  const { t } = useTranslation('units');
  const currentLease = leases.find((lease) => lease.id === unit.leaseId);
  const otherLeases = leases.filter((lease) => lease !== currentLease);
  return (
    <>
      {currentLease && (
        <Section title={t('currentLease')}>
          <RowGroup>
            <LeaseRow lease={currentLease} />
            <LedgerLinkRow lease={currentLease} />
          </RowGroup>
        </Section>
      )}
      {otherLeases.length > 0 && (
        <Section title={t(currentLease ? 'otherLeases' : 'navigation:leases')}>
          <RowGroup>
            {otherLeases.map((lease) => (
              <LeaseRow key={lease.id} lease={lease} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
