import { cardColors, cardTones } from '@/constants/theme';

export interface TextStyle {
  fontSizePx: number;
  lineHeightPx: number;
  weight: 'regular' | 'bold';
  /** Further CSS declarations. They must not change the width of the text. */
  css?: string;
}

const SECONDARY_COLOR = `color:${cardColors.secondaryText}`;
const MISSING_VALUE = `${SECONDARY_COLOR};font-style:italic`;

/** Both the text measurement and the stylesheet derive from this table. */
export const TEXT_STYLES = {
  display: { fontSizePx: 24, lineHeightPx: 30, weight: 'bold' },
  title: { fontSizePx: 21, lineHeightPx: 27, weight: 'bold' },
  figure: { fontSizePx: 17, lineHeightPx: 22, weight: 'bold' },
  heading: { fontSizePx: 15, lineHeightPx: 19, weight: 'bold' },
  prose: { fontSizePx: 12, lineHeightPx: 17, weight: 'regular' },
  term: { fontSizePx: 12, lineHeightPx: 17, weight: 'regular', css: SECONDARY_COLOR },
  body: { fontSizePx: 11, lineHeightPx: 15, weight: 'regular' },
  strong: { fontSizePx: 11, lineHeightPx: 15, weight: 'bold' },
  label: { fontSizePx: 11, lineHeightPx: 15, weight: 'regular', css: SECONDARY_COLOR },
  flagged: {
    fontSizePx: 11,
    lineHeightPx: 15,
    weight: 'bold',
    css: `color:${cardTones.error.text};text-decoration:underline`,
  },
  detail: { fontSizePx: 10, lineHeightPx: 13, weight: 'regular', css: SECONDARY_COLOR },
  caption: { fontSizePx: 10, lineHeightPx: 13, weight: 'bold' },
  badge: { fontSizePx: 10, lineHeightPx: 15, weight: 'bold' },
  small: { fontSizePx: 9, lineHeightPx: 12, weight: 'regular', css: SECONDARY_COLOR },
  missing: { fontSizePx: 11, lineHeightPx: 15, weight: 'regular', css: MISSING_VALUE },
  missingSmall: { fontSizePx: 9, lineHeightPx: 13, weight: 'regular', css: MISSING_VALUE },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;
