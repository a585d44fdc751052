import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ListingEditor from '@/components/landlord/listings/ListingEditor';
import { Screen } from '@/components/ui';
import { useFreshQuery } from '@/hooks/useFreshQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { toFormFile } from '@/services/file-picker';
import { getListing } from '@/store/endpoints/listings';

export default function EditListingScreen() {
  const { t } = useTranslation('listings');
  const { id } = useLocalSearchParams();
  const query = useFreshQuery(useScreenQuery(getListing, { id }));
  const listing = query.data;
  const headerProps = { title: t('edit'), back: `/listings/${id}` };
  if (!listing) return <Screen narrow query={query} {...headerProps} />;

  const defaultValues = { ...listing, photoIds: listing.photoUrls.map(toFormFile) };
  return (
    <ListingEditor
      listing={listing}
      defaultValues={defaultValues}
      subtitle={formatClampedPlace(listing)}
      {...headerProps}
    />
  );
}
