import { formatMoney } from '@gablebook/rules/money.js';
import { space } from '@/styles/theme';

const DIGIT_WIDTH = 8.6;

export const CELL_PADDING = 6;

/** The width that a table's padding and borders take from its columns. */
export const TABLE_INSET = 2 * (space.ms + 1);

/** Returns the width of a cell that holds `cents` on one line. */
export const getAmountWidth = (cents) => formatMoney(cents).length * DIGIT_WIDTH + 2 * CELL_PADDING;

/** Text columns get most of the spare width. */
export const getCellStyle = ({ type, width }) => ({
  flexBasis: width,
  flexGrow: type === 'text' ? 3 : 1,
});
