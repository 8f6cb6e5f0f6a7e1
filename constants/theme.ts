import type { TextStyle } from 'react-native';

/** Colours of the black frame: screen background, header, footer and tab bar. */
export const frameColors = {
  background: '#000000',
  surface: '#1A1A1A',
  border: '#333333',
  dashedBorder: '#6B6B6B',
  text: '#FFFFFF',
  secondaryText: '#A0A0A0',
  accent: '#FFD600',
  accentText: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  ripple: 'rgba(255, 255, 255, 0.18)',
} as const;

/** Colours of white cards, sheets and dialogs. */
export const cardColors = {
  background: '#FFFFFF',
  text: '#1E293B',
  secondaryText: '#475569',
  placeholder: '#64748B',
  divider: '#E2E8F0',
  inset: '#F8FAFC',
  control: '#F1F5F9',
  fieldBorder: '#7C8BA1',
  ripple: 'rgba(30, 41, 59, 0.14)',
} as const;

export type Tone = 'ok' | 'warning' | 'error' | 'info' | 'neutral';
export interface ColorPair {
  text: string;
  fill: string;
}

export const cardTones: Record<Tone, ColorPair> = {
  ok: { text: '#166534', fill: '#DCFCE7' },
  warning: { text: '#92400E', fill: '#FEF3C7' },
  error: { text: '#991B1B', fill: '#FEE2E2' },
  info: { text: '#1E40AF', fill: '#EFF6FF' },
  neutral: { text: '#475569', fill: '#F1F5F9' },
};

export const frameTones = {
  ok: { text: '#6EE7B7', fill: '#064E3B' },
  warning: { text: '#FCD34D', fill: '#78350F' },
  error: { text: '#FCA5A5', fill: '#7F1D1D' },
} as const;

/** Fills of a selected option or a destructive button, under white text. */
export const solidColors = {
  ok: '#047857',
  error: '#DC2626',
  neutral: '#475569',
  selected: '#1E293B',
} as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  header: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  reading: {
    fontFamily: fonts.semiBold,
    fontSize: 19,
    lineHeight: 24,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 20 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  medium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { control: 8, card: 12, dialog: 16, round: 999 } as const;
export const sizes = { touchTarget: 48, control: 52, maxColumnWidth: 640 } as const;
