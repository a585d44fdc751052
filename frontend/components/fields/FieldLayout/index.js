import { Stack, Text } from '@/components/ui';

/** Renders a field's label above it, and its error or hint below it. */
export default function FieldLayout({ label, hint, error, children }) {
  return (
    <Stack gap="sm">
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && <Text variant="caption">{hint}</Text>}
    </Stack>
  );
}
