// The server's CSV files use the same names.
export { CATEGORY_NAMES as default } from '@gablebook/rules/categories.js';
