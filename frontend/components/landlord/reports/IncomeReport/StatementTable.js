import { Stack } from '@/components/ui';
import ReportList from '../ReportList';
import { HeaderRow } from '../Table';
import ColumnPager from './ColumnPager';
import StatementRow from './StatementRow';
import styles from './styles';
import { useStatementTable } from './useStatementTable';

/** The statement on a wide screen, below `children` and `viewSelector`. */
export default function StatementTable({ viewSelector, children, ...statement }) {
  const { report } = statement;
  const { columns, items, sort, setSort, pager } = useStatementTable(statement);
  const renderItem = ({ item, index }) =>
    item.kind === 'header' ? (
      <HeaderRow columns={columns} sort={sort} onSortChange={setSort} />
    ) : (
      <StatementRow
        report={report}
        columns={columns}
        item={item}
        isLast={index === items.length - 1}
      />
    );
  return (
    <ReportList
      report={report}
      data={items}
      hasStickyFirstItem
      initialNumToRender={report.months ? 6 : 11}
      renderItem={renderItem}
      ListHeaderComponent={
        <Stack style={styles.tableHeader}>
          {children}
          <Stack row spread>
            {viewSelector}
            <ColumnPager {...pager} />
          </Stack>
        </Stack>
      }
    />
  );
}
