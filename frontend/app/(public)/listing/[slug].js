import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PublicListing from '@/components/applicant/PublicListing';
import PublicScreen from '@/components/applicant/PublicScreen';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getPublicListing } from '@/store/endpoints/listings';

export default function PublicListingScreen() {
  const { t } = useTranslation('listings');
  const { slug } = useLocalSearchParams();
  const query = useScreenQuery(getPublicListing, { slug });
  return (
    <PublicScreen
      pageTitle={query.data?.title ?? t('forRent')}
      query={query}
      notFound={{
        icon: 'home-outline',
        title: t('unavailable.title'),
        text: t('unavailable.text'),
      }}
    >
      {(listing) => <PublicListing listing={listing} />}
    </PublicScreen>
  );
}
