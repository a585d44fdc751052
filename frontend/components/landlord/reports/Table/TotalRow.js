import { useTranslation } from 'react-i18next';
import { formatTotal } from '../report-text';
import TableRow from './TableRow';
import TextCell from './TextCell';

export default function TotalRow({ columns: [firstColumn, ...columns], totals, isLast }) {
  const { t } = useTranslation('reports');
  return (
    <TableRow hasActionSpacer isTotal={isLast} isLast={isLast}>
      <TextCell isStrong column={firstColumn}>
        {t('total')}
      </TextCell>
      {columns.map((column) => (
        <TextCell key={column.key} isStrong column={column}>
          {formatTotal(column, totals)}
        </TextCell>
      ))}
    </TableRow>
  );
}
