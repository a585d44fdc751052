import { useTranslation } from 'react-i18next';
import PropertyCard from '@/components/landlord/properties/PropertyCard';
import PropertySheet from '@/components/landlord/properties/PropertySheet';
import { ListScreen } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { listProperties } from '@/store/endpoints/properties';

export default function PropertiesScreen() {
  const { t } = useTranslation('properties');
  const sheet = useSheet();
  const query = usePagedQuery(listProperties);
  const openPropertySheet = () => sheet.open(PropertySheet);
  return (
    <>
      <ListScreen
        title={t('navigation:properties')}
        actions={[{ icon: 'add', primary: true, label: t('add'), onPress: openPropertySheet }]}
        query={query}
        empty={{
          icon: 'business-outline',
          title: t('empty.title'),
          text: t('empty.text'),
          action: { label: t('home:empty.action'), onPress: openPropertySheet },
        }}
        renderItem={(property) => <PropertyCard property={property} />}
      />
      {sheet.element}
    </>
  );
}
