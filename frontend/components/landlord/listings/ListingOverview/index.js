import { useTranslation } from 'react-i18next';
import FileGallery from '@/components/common/FileGallery';
import ListingDetails from '@/components/common/listings/ListingDetails';
import { Grid, Row, RowGroup, Stack, Text } from '@/components/ui';
import { goToTab } from '@/services/navigation';
import PublicLinkCard from '../PublicLinkCard';

export default function ListingOverview({ listing }) {
  const { t } = useTranslation('listings');
  return (
    <Grid minWidth={400} gap="lg">
      <Stack gap="md">
        <PublicLinkCard listing={listing} />
        <RowGroup>
          <Row
            icon="people-outline"
            tone="info"
            title={t('navigation:applications')}
            detail={t('applicationCount', { count: listing.applicationCount })}
            href={
              listing.applicationCount > 0 ? `/applications?listingId=${listing.id}` : undefined
            }
            navigate={goToTab}
          />
        </RowGroup>
      </Stack>
      <Stack gap="md">
        <Text variant="heading" role="heading" aria-level={2}>
          {listing.title}
        </Text>
        <FileGallery urls={listing.photoUrls} title={t('fields.photos')} />
        <ListingDetails listing={listing} />
      </Stack>
    </Grid>
  );
}
