import { formatDate } from '@gablebook/rules/date-text.js';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pill, Row, RowGroup, Section } from '@/components/ui';
import { useUploadedFile } from '@/hooks/useFile';
import { formatTimestamp, joinParts } from '@/services/formatting';
import styles from './styles';

export default function SignerList({ document: { signers, signatures } }) {
  const { t } = useTranslation('documents');
  if (signers.length === 0) return null;
  return (
    <Section title={t('signatures')}>
      <RowGroup>
        {signers.map((signer) => (
          <SignerRow
            key={signer.id}
            signer={signer}
            signature={signatures.find(({ signerId }) => signerId === signer.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function SignerRow({ signer, signature }) {
  const { t } = useTranslation('documents');
  const image = useUploadedFile(signature?.imageUrl).data;
  const signedText =
    signature &&
    (signature.onPaper
      ? t('signedOnPaper', { date: formatDate(signature.paperSignedOn) })
      : formatTimestamp(signature.signedAt));
  return (
    <Row
      title={signer.name}
      detail={joinParts(
        t(`roles.${signer.role}`),
        signedText ?? (!signer.userId && t('notJoined')),
      )}
    >
      {image ? (
        <Image
          source={image.uri}
          accessibilityLabel={t('signatureOf', { name: signature.typedName })}
          contentFit="contain"
          cachePolicy="memory"
          style={styles.signature}
        />
      ) : (
        <Pill
          tone={signature ? 'good' : 'warning'}
          label={t(signature ? 'status.signed' : 'notSigned')}
        />
      )}
    </Row>
  );
}
