import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import ListingEditor from '@/components/landlord/listings/ListingEditor';
import { Screen } from '@/components/ui';
import { useFreshQuery } from '@/hooks/useFreshQuery';
import { useQueryParams } from '@/hooks/useQueryParams';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getUnit } from '@/store/endpoints/properties';

export default function NewListingScreen() {
  const { t } = useTranslation('listings');
  const { unitId } = useQueryParams();
  const query = useFreshQuery(useScreenQuery(getUnit, { id: unitId }));
  const unit = query.data;
  const headerProps = { title: t('new'), back: unit ? `/units/${unit.id}` : '/properties' };
  if (!unit) return <Screen narrow query={query} {...headerProps} />;

  const defaultValues = {
    unitId: unit.id,
    title: '',
    description: '',
    rentCents: unit.rentCents,
    availableOn: unit.status === 'occupied' ? null : unit.today,
    photoIds: [],
  };
  return (
    <ListingEditor
      defaultValues={defaultValues}
      subtitle={formatClampedPlace({ ...unit, unitLabel: unit.label })}
      {...headerProps}
    />
  );
}
