import { useTranslation } from 'react-i18next';
import DeletionBanner from '@/components/common/settings/DeletionBanner';
import DeletionSheet from '@/components/common/settings/DeletionSheet';
import { Button } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';

/** A user without a role cannot open Settings, so the deletion request is offered here. */
export default function DeletionControls() {
  const { t } = useTranslation('settings');
  const { deletionDueAt } = useUser();
  const sheet = useSheet();
  return (
    <>
      {!deletionDueAt && (
        <Button
          compact
          variant="quietDanger"
          label={t('deletion.action')}
          onPress={() => sheet.open(DeletionSheet)}
        />
      )}
      <DeletionBanner />
      {sheet.element}
    </>
  );
}
