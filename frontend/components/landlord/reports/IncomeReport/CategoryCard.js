import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, Row, RowGroup, Section } from '@/components/ui';
import { joinParts } from '@/services/formatting';
import { buildEntriesHref, formatChange } from './statement';
import styles from './styles';

/** Statement `lines` on a phone: for the whole report, or for `group`, which is at `groupIndex`. */
export default function CategoryCard({ report, title, action, lines, group, groupIndex }) {
  const { t } = useTranslation('reports', { keyPrefix: 'income' });
  function describeLine(line) {
    if (!group) return joinParts(t('entryCount', { count: line.entryCount }), formatChange(line));
    if (!line.category) return null;
    if (!line.inNetIncome) return t('belowNet');
    return report.by === 'property' ? t('line', { line: line.scheduleELine }) : null;
  }
  return (
    <View style={styles.item}>
      <Section title={title} action={action}>
        <RowGroup>
          {lines.map((line) => {
            const cents = group ? line.amountsCents[groupIndex] : line.amountCents;
            return (
              <Row
                key={line.title}
                title={line.title}
                detail={describeLine(line)}
                href={buildEntriesHref(report, line, group)}
              >
                <Amount cents={cents} tone={cents < 0 ? 'danger' : line.tone} />
              </Row>
            );
          })}
        </RowGroup>
      </Section>
    </View>
  );
}
