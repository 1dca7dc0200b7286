import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

/** How much the user has enlarged text in the system's settings. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone scales text by itself. */
export function atFontScale(style: StyleProp<TextStyle>, _limit?: number): StyleProp<TextStyle> {
  return style;
}
