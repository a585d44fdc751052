import { usePathname } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Icon, Text, Wordmark } from '@/components/ui';
import SectionLink from '../SectionLink';
import { SECTIONS_BY_ROLE } from '../sections';
import { useBadgeCounts } from '../useBadgeCounts';
import styles from './styles';

export default function Sidebar({ userRole }) {
  const { t } = useTranslation('navigation');
  const { top } = useSafeAreaInsets();
  const badgeCounts = useBadgeCounts();
  const firstSegment = usePathname().split('/')[1];

  return (
    <View role="navigation" aria-label={t('label')} style={[styles.sidebar, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Wordmark style={styles.wordmark} />
        {SECTIONS_BY_ROLE[userRole].map(({ name, icon, badgeField, childSegments = [] }) => (
          <SidebarLink
            key={name}
            name={name}
            icon={icon}
            badgeCount={badgeCounts[badgeField]}
            isSelected={[name, ...childSegments].includes(firstSegment)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const SidebarLink = memo(function SidebarLink({ name, icon, badgeCount, isSelected }) {
  const { t } = useTranslation('navigation');
  const tone = isSelected ? 'good' : 'secondary';
  return (
    <SectionLink
      name={name}
      isSelected={isSelected}
      style={[styles.link, isSelected && styles.selected]}
    >
      <Icon name={`${icon}-outline`} tone={tone} />
      <Text variant="strong" tone={tone} style={styles.label}>
        {t(name)}
      </Text>
      <Badge count={badgeCount} />
    </SectionLink>
  );
});
