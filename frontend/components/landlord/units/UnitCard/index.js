import { useTranslation } from 'react-i18next';
import { Amount, Row, RowGroup } from '@/components/ui';
import { joinParts } from '@/services/formatting';
import UnitStatusPill from '../UnitStatusPill';

export default function UnitCard({ unit }) {
  const { t } = useTranslation('units');
  const rooms = t('rooms', { count: unit.beds, baths: unit.baths });
  return (
    <RowGroup>
      <Row
        title={unit.label}
        detail={joinParts(rooms, unit.tenantNames)}
        lines={2}
        href={`/units/${unit.id}`}
      >
        <Amount cents={unit.rentCents} />
        <UnitStatusPill status={unit.status} />
      </Row>
    </RowGroup>
  );
}
