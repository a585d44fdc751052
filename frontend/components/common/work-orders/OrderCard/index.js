import { formatClampedPlace } from '@gablebook/rules/place.js';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { Card, IconSquare, Stack, Text, Touchable } from '@/components/ui';
import { useUploadedFile } from '@/hooks/useFile';
import { joinParts } from '@/services/formatting';
import { ICONS_BY_CATEGORY, getOrderTone } from '../appearance';
import styles from './styles';

/**
 * A list card that opens `order`, with `children` under its heading. Only the heading has the link
 * role, because a link may not contain the buttons that `children` can hold.
 */
export default function OrderCard({ order, note, noteTone, children }) {
  const href = `/work-orders/${order.id}`;
  return (
    <Card role="article" accessible={false} tabIndex={-1} onPress={() => router.push(href)}>
      <Touchable href={href} style={styles.heading}>
        <OrderThumbnail order={order} />
        <Stack grow gap="none">
          <Text variant="strong" numberOfLines={3}>
            {order.title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {joinParts(`#${order.number}`, formatClampedPlace(order))}
          </Text>
          {Boolean(note) && (
            <Text variant="caption" tone={noteTone} numberOfLines={3}>
              {note}
            </Text>
          )}
        </Stack>
      </Touchable>
      {children}
    </Card>
  );
}

/** Renders the first photo's thumbnail, or the category icon while there is none. */
function OrderThumbnail({ order }) {
  const thumbnail = useUploadedFile(order.photoUrls[0], 'thumbnail').data;
  if (!thumbnail)
    return <IconSquare icon={ICONS_BY_CATEGORY[order.category]} tone={getOrderTone(order)} />;
  return (
    <Image
      source={thumbnail.uri}
      accessibilityLabel=""
      cachePolicy="memory"
      style={styles.thumbnail}
    />
  );
}
