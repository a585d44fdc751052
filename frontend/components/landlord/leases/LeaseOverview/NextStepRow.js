import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getDocument } from '@/store/endpoints/documents';

/** Links to what the landlord still has to do before `lease` can become active, if anything. */
export default function NextStepRow({ lease }) {
  if (lease.status === 'sent') return <SignatureStep documentId={lease.documentId} />;
  const needsTerms = lease.status === 'draft' && !lease.terms && !lease.fileId;
  return needsTerms && <Step name="addTerms" href={`/leases/${lease.id}/edit`} />;
}

function SignatureStep({ documentId }) {
  const { data: leaseDocument } = useScreenQuery(getDocument, { id: documentId });
  return leaseDocument?.awaitsMySignature && <Step name="sign" href={`/documents/${documentId}`} />;
}

function Step({ name, href }) {
  const { t } = useTranslation('leases');
  return (
    <RowGroup>
      <Row
        icon="create-outline"
        tone="warning"
        title={t(`${name}.title`)}
        detail={t(`${name}.detail`)}
        href={href}
      />
    </RowGroup>
  );
}
