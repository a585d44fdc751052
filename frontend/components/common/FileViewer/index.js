import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ModalLayer from '@/components/modals/ModalLayer';
import { IconButton, Stack, Text } from '@/components/ui';
import FileContent from '../FileContent';
import styles from './styles';

/** A full-screen modal that pages through the uploaded files at `urls`. Open it with `useSheet`. */
export default function FileViewer({ urls, initialIndex = 0, title, onClose }) {
  const { t } = useTranslation('files');
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  return (
    <ModalLayer animationType="fade" label={title} onClose={onClose}>
      <View style={[styles.container, { paddingTop: top, paddingBottom: bottom }]}>
        <Stack row spread style={styles.toolbar}>
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </Stack>
        <View style={styles.content}>
          <FileContent
            key={index}
            zoomable
            url={urls[index]}
            title={title}
            style={styles.content}
          />
        </View>
        {urls.length > 1 && (
          <Stack row spread style={styles.toolbar}>
            <IconButton
              icon="chevron-back"
              label={t('previous')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text variant="tag">{t('position', { number: index + 1, total: urls.length })}</Text>
            <IconButton
              icon="chevron-forward"
              label={t('next')}
              disabled={index === urls.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </Stack>
        )}
      </View>
    </ModalLayer>
  );
}
