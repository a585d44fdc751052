import { Stack } from '@/components/ui';
import ReportList from '../ReportList';
import { listCards } from './cards';
import CategoryCard from './CategoryCard';

/** The statement on a phone, below `children` and `viewSelector`. */
export default function StatementCards({ viewSelector, children, ...statement }) {
  const { report } = statement;
  return (
    <ReportList
      report={report}
      data={listCards(statement)}
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      renderItem={({ item }) => <CategoryCard report={report} {...item} />}
      ListHeaderComponent={
        <Stack>
          {children}
          {viewSelector}
        </Stack>
      }
    />
  );
}
