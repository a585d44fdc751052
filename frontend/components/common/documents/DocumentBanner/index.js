import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

const STATUS_TONES = { draft: 'neutral', sent: 'info', signed: 'good', void: 'warning' };

export default function DocumentBanner({ document: { status, awaitsMySignature, replacementId } }) {
  const { t } = useTranslation('documents');
  return (
    <Banner
      tone={STATUS_TONES[status]}
      text={t(awaitsMySignature ? 'banner.awaitsYou' : `banner.${status}`)}
      action={replacementId && { label: t('openReplacement'), href: `/documents/${replacementId}` }}
    />
  );
}
