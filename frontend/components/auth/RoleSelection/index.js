import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, RowGroup } from '@/components/ui';
import AuthScreen from '../AuthScreen';
import InviteForm from '../InviteForm';
import SwitchAccountButton from '../SwitchAccountButton';
import DeletionControls from './DeletionControls';
import LandlordForm from './LandlordForm';

const ROLE_ICONS = { landlord: 'business-outline', tenant: 'key-outline' };

/** Shown to a signed-in user who has no role yet. */
export default function RoleSelection() {
  const { t } = useTranslation('auth');
  const [selectedRole, setSelectedRole] = useState(null);
  return (
    <AuthScreen title={t('role.title')} text={t('role.text')}>
      <RowGroup role="radiogroup" aria-label={t('role.text')}>
        {Object.entries(ROLE_ICONS).map(([role, icon]) => (
          <ChoiceRow
            key={role}
            icon={icon}
            title={t(`role.${role}.title`)}
            detail={t(`role.${role}.detail`)}
            selected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </RowGroup>
      {selectedRole === 'landlord' && <LandlordForm />}
      {selectedRole === 'tenant' && <InviteForm isInGuard />}
      <SwitchAccountButton />
      <DeletionControls />
    </AuthScreen>
  );
}
