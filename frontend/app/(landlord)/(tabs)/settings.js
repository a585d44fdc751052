import SettingsView from '@/components/common/settings/SettingsView';
import PayoutAccount from '@/components/landlord/settings/PayoutAccount';
import { useSectionBackHref } from '@/hooks/useSectionBackHref';

export default function LandlordSettingsScreen() {
  return (
    <SettingsView back={useSectionBackHref()}>
      <PayoutAccount />
    </SettingsView>
  );
}
