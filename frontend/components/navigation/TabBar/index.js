import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Icon, Text } from '@/components/ui';
import { gradient, space } from '@/styles/theme';
import SectionLink from '../SectionLink';
import { MORE_SECTION } from '../sections';
import { useBadgeCounts } from '../useBadgeCounts';
import styles from './styles';

/** The floating tab bar of a phone. More is selected while one of its sections is open. */
export default function TabBar({ sections, routeName }) {
  const { t } = useTranslation('navigation');
  const { bottom } = useSafeAreaInsets();
  const badgeCounts = useBadgeCounts();
  const mainTabs = sections.filter((section) => section.inTabBar);
  const tabs = mainTabs.length < sections.length ? [...mainTabs, MORE_SECTION] : mainTabs;
  const selectedTab = mainTabs.find(({ name }) => name === routeName) ?? MORE_SECTION;

  return (
    <LinearGradient
      colors={gradient.pageFade}
      style={[styles.backdrop, { paddingBottom: Math.max(bottom, space.ms) }]}
    >
      <View role="navigation" aria-label={t('label')} style={styles.bar}>
        {tabs.map((tab) => {
          const isSelected = tab === selectedTab;
          const tone = isSelected ? 'good' : 'secondary';
          return (
            <SectionLink key={tab.name} name={tab.name} isSelected={isSelected} style={styles.tab}>
              <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={22} tone={tone} />
              <Text
                variant="tiny"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {t([`short.${tab.name}`, tab.name])}
              </Text>
              <Badge count={badgeCounts[tab.badgeField]} style={styles.badge} />
            </SectionLink>
          );
        })}
      </View>
    </LinearGradient>
  );
}
