import { Platform, type TextStyle } from 'react-native';

export const typeface = {
  text: Platform.select({ web: '"Noto Sans", system-ui, sans-serif', default: 'Noto Sans' }),
  icons: 'Ionicons',
} as const;

function face(fontWeight: '400' | '500' | '700', fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: typeface.text, fontWeight, fontSize, lineHeight };
}

export const typeScale = {
  /** Read from two metres: the reception display and the call. */
  poster: face('700', 56, 68),
  figure: face('700', 36, 46),
  headline: face('700', 28, 38),
  heading: face('700', 24, 34),
  pageTitle: face('700', 20, 30),
  cardTitle: face('700', 17, 26),
  rowTitle: face('700', 15, 22),
  label: face('700', 13, 18),
  reading: face('400', 16, 27),
  body: face('400', 15, 24),
  /** Safari zooms the page when a field's text is under 16. */
  input: face('400', 16, 24),
  control: face('500', 14, 20),
  secondary: face('400', 14, 22),
  caption: face('400', 12, 18),
  tag: face('700', 12, 18),
} as const;

export type TextVariant = keyof typeof typeScale;

/** Type that is large already grows less with the user's text size, and stays above body text. */
export const growthLimits: Partial<Record<TextVariant, number>> = {
  poster: 1,
  figure: 1.2,
  headline: 1.3,
  heading: 1.4,
  pageTitle: 1.6,
  cardTitle: 1.8,
};
