import { t } from 'i18next';

/** Returns the `CategoryCard` props of one month or property: its nonzero lines and its totals. */
function createGroupCard(sections, group, groupIndex) {
  const lines = Object.values(sections).flatMap((section) => [
    ...section.lines.filter(({ amountsCents }) => amountsCents[groupIndex] !== 0),
    ...(section.total ? [section.total] : []),
  ]);
  return { title: group.title, group, groupIndex, lines };
}

/** Returns a phone's `CategoryCard` props: per property, for the selected month, or else per section. */
export function listCards({ report, sections, groups, selectedIndex, onClearSelection }) {
  if (report.by === 'property')
    return groups.map((group, index) => createGroupCard(sections, group, index));
  if (selectedIndex >= 0) {
    const action = { label: t('reports:income.allMonths'), onPress: onClearSelection };
    return [{ ...createGroupCard(sections, groups[selectedIndex], selectedIndex), action }];
  }
  return Object.values(sections)
    .filter(({ lines }) => lines.length > 0)
    .map(({ title, lines }) => ({
      title,
      lines: [...lines].sort((a, b) => b.amountCents - a.amountCents),
    }));
}
