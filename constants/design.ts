import type { TariffType } from '@/types/package';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { card: 12, gradient: 16, round: 999 } as const;
export const MIN_TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;

/** A screen's centred column. Its maximum width keeps lines readable on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
  gap: SPACING.md,
} as const;

const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** `maxScale` caps the system's text size for type that is already large or sits in a fixed space. */
export const TYPOGRAPHY = {
  heroFigure: { fontSize: 36, lineHeight: 44, fontFamily: FONT_FAMILY.bold, maxScale: 1.2 },
  pageTitle: { fontSize: 34, lineHeight: 41, fontFamily: FONT_FAMILY.bold, maxScale: 1.1 },
  summaryFigure: { fontSize: 32, lineHeight: 39, fontFamily: FONT_FAMILY.bold, maxScale: 1.2 },
  section: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILY.semibold, maxScale: 1.5 },
  cardTitle: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILY.semibold, maxScale: 1.5 },
  amount: { fontSize: 18, lineHeight: 23, fontFamily: FONT_FAMILY.bold, maxScale: 1.7 },
  headerTitle: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILY.semibold, maxScale: 1.3 },
  button: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILY.semibold, maxScale: 1.8 },
  body: { fontSize: 17, lineHeight: 23, fontFamily: FONT_FAMILY.regular, maxScale: 1.8 },
  label: { fontSize: 16, lineHeight: 21, fontFamily: FONT_FAMILY.semibold, maxScale: 1.8 },
  explanation: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILY.regular, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILY.regular, maxScale: 2 },
  badge: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILY.semibold, maxScale: 2 },
  micro: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILY.semibold, maxScale: 1.1 },
} as const;

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'muted';

export interface Theme {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  inset: string;
  divider: string;
  text: string;
  filledButton: string;
  /** Text and icons on filled buttons and gradients. */
  onFill: string;
  /** `graphic` is for icons and bars, `text` passes WCAG AA, and `wash` is a tinted background. */
  tones: Record<Tone, { graphic: string; text: string; wash: string }>;
}

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  page: '#FFFFFF',
  card: '#F9F9F9',
  inset: '#F2F2F7',
  divider: '#E5E5EA',
  text: '#1C1C1E',
  filledButton: '#0056CC',
  onFill: '#FFFFFF',
  tones: {
    accent: { graphic: '#007AFF', text: '#0056CC', wash: '#007AFF1A' },
    success: { graphic: '#34C759', text: '#006900', wash: '#34C75926' },
    warning: { graphic: '#FF9500', text: '#664800', wash: '#FF950026' },
    danger: { graphic: '#FF3B30', text: '#CC2F26', wash: '#FF3B301A' },
    muted: { graphic: '#8E8E93', text: '#6D6D70', wash: '#8E8E931A' },
  },
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  page: '#000000',
  card: '#1C1C1E',
  inset: '#2C2C2E',
  divider: '#38383A',
  text: '#FFFFFF',
  filledButton: '#0056CC',
  onFill: '#FFFFFF',
  tones: {
    accent: { graphic: '#0A84FF', text: '#3399FF', wash: '#0A84FF26' },
    success: { graphic: '#30D158', text: '#30D158', wash: '#30D15826' },
    warning: { graphic: '#FF9F0A', text: '#FF9F0A', wash: '#FF9F0A26' },
    danger: { graphic: '#FF453A', text: '#FF453A', wash: '#FF453A26' },
    muted: { graphic: '#8E8E93', text: '#999999', wash: '#8E8E9326' },
  },
};

export const GRADIENTS: Record<TariffType, readonly [string, string]> = {
  spot: ['#1565C0', '#0D47A1'],
  fixed: ['#00695C', '#004D40'],
  daynight: ['#303F9F', '#1A237E'],
  mixed: ['#6A1B9A', '#4A148C'],
};
