import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Section, Stack, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { formatTimestamp, joinParts } from '@/services/formatting';
import { tones } from '@/styles/theme';
import FileGallery from '../../FileGallery';
import { describeEvent, getEventTone } from './event-text';
import styles from './styles';

export default function Timeline({ events }) {
  const { t } = useTranslation('workOrders');
  return (
    <Section title={t('timeline.title')}>
      <Card role="list">
        {[...events].reverse().map((event) => (
          <TimelineEvent key={event.id} event={event} />
        ))}
      </Card>
    </Section>
  );
}

function TimelineEvent({ event }) {
  const { t } = useTranslation('workOrders');
  const isOwnEvent = event.authorId === useUser().id;
  const isPrivateNote = event.kind === 'comment' && event.private;
  const commentLabel =
    event.kind === 'comment' && t(event.private ? 'comment.private' : 'comment.open');
  const author = isOwnEvent ? t('timeline.you') : event.authorName;
  return (
    <View role="listitem" style={styles.event}>
      <View style={styles.marker}>
        {isPrivateNote ? (
          <Icon name="lock-closed" size={14} tone="warning" />
        ) : (
          <View style={[styles.dot, { backgroundColor: tones[getEventTone(event)].fill }]} />
        )}
      </View>
      <Stack grow gap="sm">
        <View>
          <Text selectable>{describeEvent(event)}</Text>
          <Text variant="caption">
            {joinParts(author, commentLabel, formatTimestamp(event.createdAt))}
          </Text>
        </View>
        <FileGallery urls={event.photoUrls} title={t('comment.photos')} />
      </Stack>
    </View>
  );
}
