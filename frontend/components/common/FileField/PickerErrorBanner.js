import { LIMITS } from '@gablebook/rules/limits.js';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

const PERMISSION_REASONS = ['cameraDenied', 'photosDenied'];
const MAX_MEGABYTES = LIMITS.fileBytes / 1024 ** 2;

export default function PickerErrorBanner({ reason, maxCount }) {
  const { t } = useTranslation('files');
  const action = PERMISSION_REASONS.includes(reason) && {
    label: t('openSettings'),
    onPress: openSettings,
  };
  return (
    <Banner
      tone="warning"
      text={t(`pickerError.${reason}`, { maxCount, megabytes: MAX_MEGABYTES })}
      action={action}
    />
  );
}
