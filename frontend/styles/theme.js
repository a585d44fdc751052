import { Platform } from 'react-native';

export const color = {
  page: '#0B0F19',
  field: '#111827',
  card: 'rgba(31, 41, 55, 0.65)',
  sheet: '#161E2C',
  raised: '#1F2937',
  tabBar: '#0F172A',
  track: '#374151',
  scrim: 'rgba(0, 0, 0, 0.72)',
  hover: 'rgba(255, 255, 255, 0.04)',
  divider: 'rgba(255, 255, 255, 0.08)',
  border: 'rgba(255, 255, 255, 0.15)',
  fieldBorder: '#6B7280',
  text: '#F9FAFB',
  secondary: '#9CA3AF',
  muted: '#8B93A1',
  accent: '#10B981',
  onAccent: '#0B0F19',
  destructive: '#DC2626',
  paper: '#FFFFFF',
  ink: '#111827',
};

/** Semantic colors: for text, for a solid fill, and for the tinted background behind text. */
export const tones = {
  good: { text: '#34D399', fill: '#10B981', tint: 'rgba(16, 185, 129, 0.15)' },
  warning: { text: '#FBBF24', fill: '#F59E0B', tint: 'rgba(251, 191, 36, 0.13)' },
  danger: { text: '#F87171', fill: '#F87171', tint: 'rgba(248, 113, 113, 0.12)' },
  info: { text: '#60A5FA', fill: '#60A5FA', tint: 'rgba(96, 165, 250, 0.13)' },
  neutral: { text: '#9CA3AF', fill: '#6B7280', tint: 'rgba(156, 163, 175, 0.12)' },
};

/** Returns the text color of `tone`, a key of `tones` or of `color`. */
export const getToneColor = (tone) => tones[tone]?.text ?? color[tone];

/** The fills of the aging buckets, from least to most overdue. */
export const agingColors = ['#FDE68A', '#F59E0B', '#F87171', '#DC2626'];

/** The light palette for printed pages. */
export const paperColor = {
  text: '#111827',
  secondary: '#4B5563',
  divider: '#D1D5DB',
  stripe: '#F3F4F6',
  accent: '#047857',
  danger: '#B91C1C',
};

export const gradient = {
  accent: ['#10B981', '#059669'],
  hero: ['rgba(55, 65, 81, 0.42)', 'rgba(31, 41, 55, 0.22)'],
  pageFade: ['rgba(11, 15, 25, 0)', color.page, color.page],
};

export const space = { none: 0, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 };

export const cornerRadius = { control: 12, list: 16, card: 24, round: 999 };

export const size = {
  touch: 44,
  control: 50,
  thumbnail: 76,
  tabBar: 64,
  sidebar: 232,
  wideBreakpoint: 900,
  form: 680,
  page: 1240,
};

export const elevation = {
  card: '0 6px 14px rgba(0, 0, 0, 0.28)',
  floating: '0 12px 32px rgba(0, 0, 0, 0.5)',
};

export const fontNames = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

// A browser shows the system font until Inter has loaded. A phone accepts only one family.
const addFallback = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const font = {
  regular: addFallback(fontNames.regular),
  semibold: addFallback(fontNames.semibold),
  bold: addFallback(fontNames.bold),
};

export const typeScale = {
  hero: { fontFamily: font.bold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  figure: { fontFamily: font.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: font.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: font.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  button: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20, color: color.secondary },
  caption: { fontFamily: font.regular, fontSize: 12.5, lineHeight: 18, color: color.secondary },
  tag: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18, color: color.secondary },
  tiny: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16, color: color.secondary },
  label: {
    fontFamily: font.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: color.secondary,
  },
};
