import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ListingOverview from '@/components/landlord/listings/ListingOverview';
import { ConfirmSheet } from '@/components/modals';
import { Screen } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { goBack } from '@/services/navigation';
import { deleteListing, getListing } from '@/store/endpoints/listings';

export default function ListingScreen() {
  const { t } = useTranslation('listings');
  const { id } = useLocalSearchParams();
  const sheet = useSheet();
  const query = useScreenQuery(getListing, { id });
  const listing = query.data;
  const backHref = listing ? `/units/${listing.unitId}` : '/properties';

  const confirmDeletion = () =>
    sheet.open(ConfirmSheet, {
      danger: true,
      icon: 'trash-outline',
      title: t('confirmDelete.title'),
      text: t('confirmDelete.text'),
      confirmLabel: t('delete'),
      onConfirm: (mutate) => mutate(deleteListing, { id }).then(() => goBack(backHref)),
    });

  const actions = listing && [
    listing.applicationCount === 0 && {
      icon: 'trash-outline',
      iconOnly: true,
      label: t('delete'),
      onPress: confirmDeletion,
    },
    { icon: 'create-outline', label: t('edit'), href: `/listings/${id}/edit` },
  ];
  return (
    <>
      <Screen
        back={backHref}
        title={t('listing')}
        subtitle={listing && formatClampedPlace(listing)}
        actions={actions}
        query={query}
      >
        {() => <ListingOverview listing={listing} />}
      </Screen>
      {sheet.element}
    </>
  );
}
