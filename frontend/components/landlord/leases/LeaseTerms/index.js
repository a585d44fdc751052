import { describeMoneyTerms } from '@gablebook/rules/lease-terms.js';
import { useTranslation } from 'react-i18next';
import DocumentBody from '@/components/common/documents/DocumentBody';
import KeyTermsCard from '@/components/common/documents/KeyTermsCard';
import { Section } from '@/components/ui';

/** The lease's figures. A draft has no document yet, so it also shows its written terms and PDF. */
export default function LeaseTerms({ lease, ledger }) {
  const { t } = useTranslation('leases');
  const { status, terms, fileUrl } = lease;
  const keyTerms = describeMoneyTerms(lease, ledger.charges);
  if (status === 'draft')
    return <DocumentBody document={{ title: t('lease'), keyTerms, terms, fileUrl }} />;
  return (
    <Section title={t('terms')}>
      <KeyTermsCard terms={keyTerms} />
    </Section>
  );
}
