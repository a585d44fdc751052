import { useTranslation } from 'react-i18next';
import { SwitchField, TextField } from '@/components/fields';
import { RowGroup } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

/** The entry permission and its note. `children` are further switch rows, rendered first. */
export default function EntryPermissionFields({ children }) {
  const { t } = useTranslation('workOrders');
  const { role } = useUser();
  return (
    <>
      <RowGroup>
        {children}
        <SwitchField name="entryPermitted" icon="key-outline" title={t(`entry.switch.${role}`)} />
      </RowGroup>
      <TextField
        name="entryNote"
        label={t('entry.note')}
        placeholder={t('entry.noteExample')}
        submitOnReturn={false}
      />
    </>
  );
}
