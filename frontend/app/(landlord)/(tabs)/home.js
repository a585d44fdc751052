import { monthName } from '@gablebook/rules/date-text.js';
import { useTranslation } from 'react-i18next';
import DeletionBanner from '@/components/common/settings/DeletionBanner';
import Dashboard from '@/components/landlord/home/Dashboard';
import PropertySheet from '@/components/landlord/properties/PropertySheet';
import { EmptyState, Screen } from '@/components/ui';
import { useInboxAction } from '@/hooks/useInboxAction';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { useUser } from '@/hooks/useUser';
import { getFirstName } from '@/services/formatting';
import { getHome } from '@/store/endpoints/home';

function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export default function LandlordHomeScreen() {
  const { t } = useTranslation('home');
  const user = useUser();
  const sheet = useSheet();
  const query = useScreenQuery(getHome);
  const inboxAction = useInboxAction(query.data);
  const hasProperties = query.data?.propertyCount > 0;
  const addPropertyAction = { label: t('empty.action'), onPress: () => sheet.open(PropertySheet) };
  return (
    <>
      <Screen
        pageTitle={t('navigation:home')}
        title={t(`greeting.${getDayPeriod()}`, { name: getFirstName(user.name) })}
        eyebrow={hasProperties && t('eyebrow', { month: monthName(query.data.today) })}
        actions={[inboxAction]}
        query={query}
      >
        {(home) => (
          <>
            <DeletionBanner />
            {hasProperties ? (
              <Dashboard home={home} />
            ) : (
              <EmptyState
                icon="business-outline"
                title={t('empty.title')}
                text={t('empty.text')}
                action={addPropertyAction}
              />
            )}
          </>
        )}
      </Screen>
      {sheet.element}
    </>
  );
}
