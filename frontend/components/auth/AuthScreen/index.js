import { Screen, Stack, Text, Wordmark } from '@/components/ui';
import styles from './styles';

/** The centered layout shared by the sign-in, role selection and invite screens. */
export default function AuthScreen({ title, text, children }) {
  return (
    <Screen hideHeader pageTitle={title}>
      <Stack gap="lg" style={styles.column}>
        <Wordmark />
        <Stack gap="sm" style={styles.intro}>
          <Text variant="figure" role="heading" aria-level={1}>
            {title}
          </Text>
          <Text tone="secondary">{text}</Text>
        </Stack>
        {children}
      </Stack>
    </Screen>
  );
}
