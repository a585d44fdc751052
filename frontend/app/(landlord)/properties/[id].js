import { addressLine } from '@gablebook/rules/place.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PropertyMenu from '@/components/landlord/properties/PropertyMenu';
import UnitCard from '@/components/landlord/units/UnitCard';
import UnitSheet from '@/components/landlord/units/UnitSheet';
import { ListScreen, Screen } from '@/components/ui';
import { usePagedQuery, useScreenQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { getProperty, listUnits } from '@/store/endpoints/properties';

export default function PropertyScreen() {
  const { t } = useTranslation('properties');
  const { id } = useLocalSearchParams();
  const sheet = useSheet();
  const propertyQuery = useScreenQuery(getProperty, { id });
  const unitsQuery = usePagedQuery(listUnits, { propertyId: id });
  const property = propertyQuery.data;
  if (!property) return <Screen back="/properties" title={t('property')} query={propertyQuery} />;

  const openUnitSheet = () => sheet.open(UnitSheet, { property });
  return (
    <>
      <ListScreen
        back="/properties"
        title={property.name}
        subtitle={addressLine(property)}
        actions={[
          {
            icon: 'ellipsis-horizontal',
            iconOnly: true,
            label: t('moreActions'),
            onPress: () => sheet.open(PropertyMenu, { property, openSheet: sheet.open }),
          },
          { icon: 'add', primary: true, label: t('units:add'), onPress: openUnitSheet },
        ]}
        query={unitsQuery}
        empty={{
          icon: 'home-outline',
          title: t('units:empty.title'),
          text: t(`units:empty.${property.type}`),
          action: { label: t('units:empty.action'), onPress: openUnitSheet },
        }}
        renderItem={(unit) => <UnitCard unit={unit} />}
      />
      {sheet.element}
    </>
  );
}
