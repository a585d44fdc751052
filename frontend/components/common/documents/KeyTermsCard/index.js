import { Card, KeyValue } from '@/components/ui';

/** Renders `terms`, each `{label, value}`. */
export default function KeyTermsCard({ terms }) {
  return (
    <Card>
      {terms.map(({ label, value }) => (
        <KeyValue key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
