import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { type Colors, darkColors, lightColors } from '../tokens/colors';

const NARROW_SCREEN_WIDTH = 375;
const LARGE_FONT_SCALE = 1.3;

/** Provided once, so that each styled component does not subscribe to the system setting itself. */
export const IsDarkThemeContext = createContext(false);

export function useColors(): Colors {
  return use(IsDarkThemeContext) ? darkColors : lightColors;
}

/** Builds a style sheet for each theme, and returns a hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return use(IsDarkThemeContext) ? darkStyles : lightStyles;
  };
}

/** Returns the horizontal margin of a screen's content. */
export function useGutter(): number {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 16 : 20;
}

/** Returns whether the phone's text size is too large for side-by-side layouts. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
