import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { color } from '@/styles/theme';
import styles from './styles';

export default function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={color.accent}
      style={styles.spinner}
    />
  );
}
