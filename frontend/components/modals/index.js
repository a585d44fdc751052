export { default as ConfirmSheet } from './ConfirmSheet';
export { default as FilterChip } from './FilterChip';
export { default as FormSheet } from './FormSheet';
export { default as MenuSheet } from './MenuSheet';
export { default as OptionSheet } from './OptionSheet';
export { default as Sheet } from './Sheet';
