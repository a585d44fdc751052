import { MAX_LISTING_PHOTOS, listingInput } from '@gablebook/rules/inputs/listings.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FileField from '@/components/common/FileField';
import { DateField, Form, FormButtons, MoneyField, TextField } from '@/components/fields';
import { Button, Grid, Screen } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { goBack } from '@/services/navigation';
import { createListing, publishListing, updateListing } from '@/store/endpoints/listings';
import styles from './styles';

/** Edits `listing`, or without it creates one. The remaining props are those of `Screen`. */
export default function ListingEditor({ listing, defaultValues, ...screenProps }) {
  const { t } = useTranslation('listings');
  // If saving succeeds and publishing fails, the retry must not create a second listing.
  const [savedId, setSavedId] = useState(listing?.id);
  const isPublished = listing?.status === 'published';

  const createSubmitHandler =
    ({ shouldPublish }) =>
    async (input, mutate) => {
      const changes = listing ? form.pickChanges(input) : input;
      const { id } = await (savedId
        ? mutate(updateListing, { id: savedId, ...changes })
        : mutate(createListing, input));
      setSavedId(id);
      if (shouldPublish) await mutate(publishListing, { id });
      const navigate = listing ? goBack : router.replace;
      navigate(`/listings/${id}`);
    };
  const form = useInputForm({
    schema: listingInput,
    defaultValues,
    draftKey: `listing:${listing?.id ?? defaultValues.unitId}`,
    isEdit: Boolean(listing),
    onSubmit: createSubmitHandler({ shouldPublish: !isPublished }),
  });
  const saveDraft = () => form.submitWith(createSubmitHandler({ shouldPublish: false }));

  const footer = (
    <FormButtons form={form} label={t(isPublished ? 'saveChanges' : 'publish')}>
      {!isPublished && (
        <Button
          variant="secondary"
          label={t('saveDraft')}
          disabled={form.isPending}
          onPress={saveDraft}
        />
      )}
    </FormButtons>
  );
  return (
    <Screen narrow footer={footer} {...screenProps}>
      {/* The Return key must not publish an unfinished listing. */}
      <Form form={form}>
        <TextField
          name="title"
          label={t('fields.title')}
          placeholder={t('fields.titleExample')}
          submitOnReturn={false}
        />
        <TextField
          name="description"
          label={t('fields.description')}
          hint={t('fields.descriptionHint')}
          multiline
          style={styles.description}
        />
        <Grid minWidth={160}>
          <MoneyField name="rentCents" label={t('units:fields.rent')} submitOnReturn={false} />
          <DateField name="availableOn" label={t('fields.availableOn')} submitOnReturn={false} />
        </Grid>
        <FileField
          name="photoIds"
          label={t('fields.photos')}
          hint={t('fields.photosHint', { maxCount: MAX_LISTING_PHOTOS })}
          maxCount={MAX_LISTING_PHOTOS}
        />
      </Form>
    </Screen>
  );
}
