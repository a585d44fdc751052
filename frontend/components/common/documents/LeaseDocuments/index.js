import { useTranslation } from 'react-i18next';
import { Pill, QueryBoundary, Row, RowGroup, Section } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { listAllDocuments } from '@/store/endpoints/documents';
import DocumentSheet from '../DocumentSheet';

const STATUS_TONES = { draft: 'neutral', sent: 'warning', signed: 'good', void: 'neutral' };

export default function LeaseDocuments({ lease }) {
  const { t } = useTranslation('documents');
  const sheet = useSheet();
  const query = useScreenQuery(listAllDocuments, { leaseId: lease.id });
  const addAction = useUser().role === 'landlord' && {
    label: t('editor.add'),
    onPress: () => sheet.open(DocumentSheet, { leaseId: lease.id }),
  };
  return (
    <Section title={t('listTitle')} action={addAction}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map((document) => (
              <DocumentRow key={document.id} document={document} />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
      {sheet.element}
    </Section>
  );
}

function DocumentRow({ document: { id, title, status, awaitsMySignature, signatures, signers } }) {
  const { t } = useTranslation('documents');
  const progress =
    status === 'draft'
      ? t('notSent')
      : t('signedCount', { signedCount: signatures.length, total: signers.length });
  return (
    <Row
      icon="document-text-outline"
      tone={STATUS_TONES[status]}
      title={title}
      detail={awaitsMySignature ? t('awaitsYou') : progress}
      lines={2}
      href={`/documents/${id}`}
    >
      <Pill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
    </Row>
  );
}
