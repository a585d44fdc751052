import { Card, KeyValue } from '@/components/ui';

/**
 * Renders `terms`, each `{label, value}`. It is focusable, so that a keyboard can scroll a draft
 * lease, whose content has no control.
 */
export default function KeyTermsCard({ terms }) {
  return (
    <Card tabIndex={0}>
      {terms.map(({ label, value }) => (
        <KeyValue key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
