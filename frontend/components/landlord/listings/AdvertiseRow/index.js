import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listListings } from '@/store/endpoints/listings';
import ListingStatusPill from '../ListingStatusPill';

/** Links to the unit's published or newest listing, or to the editor if it has none. */
export default function AdvertiseRow({ unit }) {
  const { t } = useTranslation('listings');
  const { data, error } = useScreenQuery(listListings, { unitId: unit.id });
  const isLoading = !data && !error;
  const listing = data?.items.find(({ status }) => status === 'published') ?? data?.items[0];
  const href = listing ? `/listings/${listing.id}` : `/listings/new?unitId=${unit.id}`;
  return (
    <Row
      icon="megaphone-outline"
      tone="warning"
      title={t('advertise.title')}
      detail={listing?.title ?? t('advertise.detail')}
      lines={2}
      chevron={!listing}
      href={isLoading ? undefined : href}
    >
      {listing && <ListingStatusPill status={listing.status} />}
    </Row>
  );
}
