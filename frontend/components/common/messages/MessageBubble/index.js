import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { formatTimestamp, getFirstName, joinParts } from '@/services/formatting';
import FileViewer from '../../FileViewer';
import ThumbnailButton from '../../ThumbnailButton';
import styles from './styles';

function MessageBubble({ message, isOwn, showReadMark }) {
  const { t } = useTranslation('messages');
  const { body, photoUrl, sentAt, senderName, readerNames } = message;
  // Only a landlord's account can be without a name.
  const getShortName = (name) => getFirstName(name) || t('roles.landlord');
  const readMark =
    readerNames.length > 0
      ? t('readBy', { names: readerNames.map(getShortName).join(', ') })
      : t('sent');
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {Boolean(photoUrl) && (
        <MessagePhoto url={photoUrl} title={t('photoFrom', { name: getShortName(senderName) })} />
      )}
      {Boolean(body) && (
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
          <Text selectable tone={isOwn ? 'onAccent' : 'text'}>
            {body}
          </Text>
        </View>
      )}
      <Text variant="caption">
        {joinParts(
          !isOwn && getShortName(senderName),
          formatTimestamp(sentAt),
          showReadMark && readMark,
        )}
      </Text>
    </View>
  );
}

function MessagePhoto({ url, title }) {
  const viewer = useSheet();
  return (
    <>
      <ThumbnailButton
        url={url}
        label={title}
        style={styles.photo}
        onPress={() => viewer.open(FileViewer, { urls: [url], title })}
      />
      {viewer.element}
    </>
  );
}

export default memo(MessageBubble);
