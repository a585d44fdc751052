import { formatDate } from '@gablebook/rules/date-text.js';
import { useTranslation } from 'react-i18next';
import { Amount, Card, KeyValue, Section, Stack, Text } from '@/components/ui';
import styles from './styles';

/** A listing's rent, key facts and description. `children` render under the facts. */
export default function ListingDetails({ listing, children }) {
  const { t } = useTranslation('listings');
  const { beds, baths, availableOn, today, landlordName, description } = listing;
  return (
    <>
      <Card variant="hero">
        <Stack row wrap gap="sm" style={styles.rent}>
          <Amount variant="hero" cents={listing.rentCents} />
          <Text tone="secondary">{t('perMonth')}</Text>
        </Stack>
        <KeyValue label={t('units:unit')} value={listing.unitLabel} />
        <KeyValue label={t('units:size')} value={t('units:rooms', { count: beds, baths })} />
        <KeyValue
          label={t('available')}
          value={availableOn <= today ? t('availableNow') : formatDate(availableOn)}
        />
        {listing.depositCents > 0 && (
          <KeyValue label={t('units:fields.deposit')} cents={listing.depositCents} />
        )}
        {Boolean(landlordName) && <KeyValue label={t('listedBy')} value={landlordName} />}
        {children}
      </Card>
      {Boolean(description) && (
        <Section title={t('about')}>
          <Text selectable>{description}</Text>
        </Section>
      )}
    </>
  );
}
