import { formatClampedPlace } from '@gablebook/rules/place.js';
import { Sheet } from '@/components/modals';
import { Button, KeyValue, Stack } from '@/components/ui';
import { EMPTY_CELL, formatCell } from '../report-text';

const HEADER_KEYS = ['propertyName', 'unitLabel', 'tenantNames'];

/** Shows every column of a report's `row`. `actions` hold `Button` props, and close the sheet. */
export default function RowDetailsSheet({ row, columns, actions, onClose }) {
  const footer = (
    <Stack row wrap gap="sm">
      {actions.filter(Boolean).map(({ onPress, ...action }, index) => (
        <Button
          key={action.href ?? action.label}
          grow
          compact
          variant={index === 0 ? 'primary' : 'secondary'}
          {...action}
          onPress={() => {
            onClose();
            onPress?.();
          }}
        />
      ))}
    </Stack>
  );
  return (
    <Sheet
      title={formatClampedPlace(row)}
      subtitle={row.tenantNames}
      footer={footer}
      onClose={onClose}
    >
      <Stack gap="sm">
        {columns
          .filter(
            (column) => !HEADER_KEYS.includes(column.key) && formatCell(column, row) !== EMPTY_CELL,
          )
          .map((column) => (
            <KeyValue key={column.key} label={column.title} value={formatCell(column, row)} />
          ))}
      </Stack>
    </Sheet>
  );
}
