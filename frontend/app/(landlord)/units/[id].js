import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import UnitLeases from '@/components/landlord/units/UnitLeases';
import UnitMenu from '@/components/landlord/units/UnitMenu';
import UnitSummary from '@/components/landlord/units/UnitSummary';
import UnitWorkOrders from '@/components/landlord/work-orders/UnitWorkOrders';
import { Grid, Screen, Stack } from '@/components/ui';
import { combineQueries, useScreenQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { joinParts } from '@/services/formatting';
import { listAllLeases } from '@/store/endpoints/leases';
import { getUnit } from '@/store/endpoints/properties';

export default function UnitScreen() {
  const { t } = useTranslation('units');
  const { id } = useLocalSearchParams();
  const sheet = useSheet();
  const query = combineQueries(
    useScreenQuery(getUnit, { id }),
    useScreenQuery(listAllLeases, { unitId: id }),
  );
  const [unit, leases] = query.data ?? [];
  const openMenu = () => sheet.open(UnitMenu, { unit, openSheet: sheet.open });
  return (
    <>
      <Screen
        back={unit ? `/properties/${unit.propertyId}` : '/properties'}
        pageTitle={unit && joinParts(unit.propertyName, unit.label)}
        title={unit?.label ?? t('unit')}
        subtitle={unit?.propertyName}
        actions={[
          unit && {
            icon: 'ellipsis-horizontal',
            iconOnly: true,
            label: t('moreActions'),
            onPress: openMenu,
          },
        ]}
        query={query}
      >
        {() => (
          <Grid minWidth={400} gap="md">
            <UnitSummary unit={unit} leases={leases.items} />
            <Stack gap="md">
              <UnitLeases unit={unit} leases={leases.items} />
              <UnitWorkOrders unit={unit} />
            </Stack>
          </Grid>
        )}
      </Screen>
      {sheet.element}
    </>
  );
}
