import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Button, Card, Stack, Text } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import { useAction } from '@/hooks/useAction';
import { publishListing, unpublishListing } from '@/store/endpoints/listings';
import ListingStatusPill from '../ListingStatusPill';

/** The listing's status, with its link while it is published. */
export default function PublicLinkCard({ listing }) {
  const { t } = useTranslation('listings');
  const { id, status, publicUrl } = listing;
  const showToast = useToast();
  const publishAction = useAction((mutate) => mutate(publishListing, { id }));
  const unpublishAction = useAction((mutate) => mutate(unpublishListing, { id }));
  const openAction = useAction(() => Linking.openURL(publicUrl));
  const copyAction = useAction(async () => {
    const isCopied = await Clipboard.setStringAsync(publicUrl);
    if (isCopied) showToast(t('link.copied'));
    else showToast(t('link.copyFailed'), { tone: 'danger' });
  });
  return (
    <Card>
      <Stack row spread>
        <Text variant="label">{t('link.title')}</Text>
        <ListingStatusPill status={status} />
      </Stack>
      <Text variant="small">{t(`statusDetail.${status}`)}</Text>
      {publicUrl ? (
        <>
          <Text variant="strong" selectable>
            {publicUrl}
          </Text>
          <Stack row wrap>
            <Button grow icon="copy-outline" label={t('link.copy')} onPress={copyAction.run} />
            <Button
              grow
              variant="secondary"
              icon="open-outline"
              label={t('link.open')}
              onPress={openAction.run}
            />
          </Stack>
          <Button
            compact
            variant="quietDanger"
            label={t('unpublish')}
            busy={unpublishAction.isPending}
            onPress={unpublishAction.run}
          />
        </>
      ) : (
        <Button label={t('publish')} busy={publishAction.isPending} onPress={publishAction.run} />
      )}
    </Card>
  );
}
