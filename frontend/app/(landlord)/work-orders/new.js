import { useTranslation } from 'react-i18next';
import OrderForm from '@/components/landlord/work-orders/OrderForm';
import { Screen } from '@/components/ui';
import { useQueryParams } from '@/hooks/useQueryParams';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { goToTab } from '@/services/navigation';
import { listAllProperties } from '@/store/endpoints/properties';

/** The optional query parameters `propertyId` and `unitId` prefill the form. */
export default function NewWorkOrderScreen() {
  const { t } = useTranslation('workOrders');
  const { propertyId, unitId } = useQueryParams();
  const query = useScreenQuery(listAllProperties);
  const properties = query.data?.items ?? [];
  if (properties.length > 0)
    return <OrderForm properties={properties} propertyId={propertyId} unitId={unitId} />;
  return (
    <Screen
      narrow
      back="/work-orders"
      title={t('new')}
      query={query}
      empty={{
        icon: 'business-outline',
        title: t('form.noProperties'),
        text: t('form.noPropertiesText'),
        action: { label: t('form.goToProperties'), href: '/properties', navigate: goToTab },
      }}
    />
  );
}
