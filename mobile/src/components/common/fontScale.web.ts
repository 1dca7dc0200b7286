import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

const USUAL_FONT_SIZE = 16;
const FONT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export function useFontScale(): number {
  return FONT_SCALE;
}

/** Sizes in pixels ignore the browser's font size, so it is applied here as a phone applies its own. */
export function atFontScale(style: StyleProp<TextStyle>, limit = Infinity): StyleProp<TextStyle> {
  const scale = Math.min(FONT_SCALE, limit);
  if (scale <= 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
