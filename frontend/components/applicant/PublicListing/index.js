import { addressLine } from '@gablebook/rules/place.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListingDetails from '@/components/common/listings/ListingDetails';
import { Button, Card, EmptyState, Grid, Stack, Text } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import ApplicationForm from '../ApplicationForm';
import PhotoCarousel from '../PhotoCarousel';

/** The listing and its form share one page, so that rereading the listing loses no input. */
export default function PublicListing({ listing }) {
  const { t } = useTranslation('listings');
  const isWide = useIsWide();
  const formRef = useRef(null);
  const [application, setApplication] = useState(null);
  return (
    <>
      <Stack gap="xs">
        <Text variant={isWide ? 'figure' : 'title'} role="heading" aria-level={1}>
          {listing.title}
        </Text>
        <Text tone="secondary" selectable>
          {addressLine(listing)}
        </Text>
      </Stack>
      <Grid minWidth={400} gap="xl">
        <Stack gap="md">
          {listing.photoUrls.length > 0 && <PhotoCarousel urls={listing.photoUrls} />}
          <ListingDetails listing={listing}>
            {!isWide && !application && (
              <Button label={t('applyNow')} onPress={() => formRef.current.focus()} />
            )}
          </ListingDetails>
        </Stack>
        {application ? (
          <Card role="status">
            <EmptyState
              icon="checkmark-circle-outline"
              title={t('applications:form.sent')}
              text={t('applications:form.sentText', { email: application.applicantEmail })}
            />
          </Card>
        ) : (
          <ApplicationForm ref={formRef} slug={listing.publicSlug} onSubmitted={setApplication} />
        )}
      </Grid>
    </>
  );
}
