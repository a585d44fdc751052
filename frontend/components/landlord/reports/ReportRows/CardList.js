import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChip } from '@/components/modals';
import ReportList from '../ReportList';
import { getInitialSort } from '../table-columns';
import ListHeader from './ListHeader';
import styles from './styles';

export default function CardList({
  report,
  rows,
  title,
  columns,
  sortKeys,
  sort,
  onSortChange,
  renderCard,
  getRowKey,
  children,
}) {
  const { t } = useTranslation('reports');
  const sortChip = (
    <FilterChip
      title={t('sort')}
      options={sortKeys.map((key) => ({
        value: key,
        label: t('sortedBy', { column: columns[key].title.toLowerCase() }),
      }))}
      value={sort.key}
      onChange={(key) => onSortChange(getInitialSort(columns[key]))}
    />
  );
  return (
    <ReportList
      report={report}
      data={rows}
      keyExtractor={getRowKey}
      initialNumToRender={2}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      ListHeaderComponent={
        <ListHeader title={title} control={sortChip}>
          {children}
        </ListHeader>
      }
    />
  );
}
