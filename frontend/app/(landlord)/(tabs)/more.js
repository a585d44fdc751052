import { useTranslation } from 'react-i18next';
import { SECTIONS_BY_ROLE } from '@/components/navigation/sections';
import { useBadgeCounts } from '@/components/navigation/useBadgeCounts';
import { Badge, Row, RowGroup, Screen } from '@/components/ui';
import { goToTab } from '@/services/navigation';

const SECTIONS = SECTIONS_BY_ROLE.landlord.filter((section) => !section.inTabBar);

export default function MoreScreen() {
  const { t } = useTranslation('navigation');
  const badgeCounts = useBadgeCounts();
  return (
    <Screen narrow title={t('more')}>
      <RowGroup>
        {SECTIONS.map(({ name, icon, badgeField }) => (
          <Row
            key={name}
            chevron
            icon={`${icon}-outline`}
            title={t(name)}
            detail={t(`description.${name}`)}
            href={`/${name}`}
            navigate={goToTab}
          >
            <Badge count={badgeCounts[badgeField]} />
          </Row>
        ))}
      </RowGroup>
    </Screen>
  );
}
