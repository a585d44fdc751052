// A column is `{key, title, type, getValue?}`. `type` is `text`, `money` (cents), `date` or `number`.

export const getCellValue = (column, row) =>
  column.getValue ? column.getValue(row) : row[column.key];
