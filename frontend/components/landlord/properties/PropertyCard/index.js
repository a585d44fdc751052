import { addressLine } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import { Pill, Row, RowGroup, Text } from '@/components/ui';

const TYPE_ICONS = { single: 'home-outline', multi: 'business-outline' };

export default function PropertyCard({ property }) {
  const { t } = useTranslation('properties');
  const vacantCount = property.unitCount - property.occupiedCount;
  return (
    <RowGroup>
      <Row
        icon={TYPE_ICONS[property.type]}
        title={property.name}
        detail={addressLine(property)}
        lines={2}
        href={`/properties/${property.id}`}
      >
        <Text variant="tag" tone="text">
          {t('unitCount', { count: property.unitCount })}
        </Text>
        {vacantCount > 0 && (
          <Pill tone="warning" label={t('vacantCount', { count: vacantCount })} />
        )}
      </Row>
    </RowGroup>
  );
}
