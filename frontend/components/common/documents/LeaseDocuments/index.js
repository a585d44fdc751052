import { useTranslation } from 'react-i18next';
import { Pill, QueryBoundary, Row, RowGroup, Section } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listAllDocuments } from '@/store/endpoints/documents';

const STATUS_TONES = { draft: 'neutral', sent: 'warning', signed: 'good', void: 'neutral' };

export default function LeaseDocuments({ lease }) {
  const { t } = useTranslation('documents');
  const query = useScreenQuery(listAllDocuments, { leaseId: lease.id });
  return (
    <Section title={t('listTitle')}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map(({ id, title, status, awaitsMySignature, signatures, signers }) => (
              <Row
                key={id}
                icon="document-text-outline"
                tone={STATUS_TONES[status]}
                title={title}
                detail={
                  awaitsMySignature
                    ? t('awaitsYou')
                    : t('signedCount', { signedCount: signatures.length, total: signers.length })
                }
                lines={2}
                href={`/documents/${id}`}
              >
                <Pill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
              </Row>
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
    </Section>
  );
}
