import { Stack, Text } from '@/components/ui';
import styles from './styles';

/** The report's summary, `children`, and then the rows' `title` beside a `control`. */
export default function ListHeader({ title, control, children }) {
  return (
    <Stack style={styles.header}>
      {children}
      <Stack row spread>
        <Text variant="label" role="heading" aria-level={2}>
          {title}
        </Text>
        {control}
      </Stack>
    </Stack>
  );
}
