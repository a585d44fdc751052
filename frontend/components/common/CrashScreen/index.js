import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import styles from './styles';

/** Shown when rendering throws. */
export default function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('crash.title')}
        text={t('crash.text')}
        action={{ label: t('tryAgain'), onPress: retry }}
      />
    </View>
  );
}
