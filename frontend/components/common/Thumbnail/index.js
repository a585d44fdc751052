import { Image } from 'expo-image';
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { useFilePreview } from '@/hooks/useFile';
import styles from './styles';

/** A square preview of a form file, or of `{url}` for an uploaded file. */
export default function Thumbnail({ file, style }) {
  const { uri, isPdf } = useFilePreview(file);
  return (
    <View style={[styles.container, style]}>
      {uri && !isPdf ? (
        <Image source={uri} accessibilityLabel="" cachePolicy="memory" style={styles.image} />
      ) : (
        <Icon name={isPdf ? 'document-text-outline' : 'image-outline'} size={26} />
      )}
    </View>
  );
}
