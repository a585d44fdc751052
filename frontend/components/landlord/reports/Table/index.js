export { default as AmountCell } from './AmountCell';
export { default as DataRow } from './DataRow';
export { default as HeaderRow } from './HeaderRow';
export { default as TableRow } from './TableRow';
export { default as TextCell } from './TextCell';
export { default as TotalRow } from './TotalRow';
export { TABLE_INSET, getAmountWidth } from './layout';
