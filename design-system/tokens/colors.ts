const sharedColors = {
  onAccent: '#FFFFFF',
  primaryStart: '#C2185B',
  primaryEnd: '#C44832',
  /** The decoration gradient never sits under text. */
  decorationStart: '#FD2B7B',
  decorationEnd: '#FF7158',
  emergency: '#D93049',
  scrim: 'rgba(0, 0, 0, 0.6)',
  viewerCanvas: '#000000',
};

export const lightColors = {
  ...sharedColors,
  canvas: '#F9F9F9',
  card: '#FFFFFF',
  raised: '#F3F3F3',
  strong: '#E8E8E8',
  /** A toast or banner above the screen. The dark theme has no shadow to lift it. */
  floating: '#FFFFFF',
  hairline: '#E8E8E8',
  text: '#3B3B3B',
  secondary: '#616161',
  placeholder: '#757575',
  /** Text on a surface that is filled with `text`. */
  inverse: '#FFFFFF',
  brand: '#C2185B',
  brandFill: '#FFF0F5',
  success: '#075F42',
  successFill: '#E6F7EF',
  warning: '#8A650D',
  warningFill: '#FFF8E6',
  error: '#AE263A',
  errorFill: '#FDE8EA',
  neutral: '#616161',
  neutralFill: '#F3F3F3',
  star: '#B88612',
  shadow: 'rgba(0, 0, 0, 0.06)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  canvas: '#0A0A0B',
  card: '#141416',
  raised: '#1F1F23',
  strong: '#26262B',
  floating: '#2E2E34',
  hairline: 'rgba(255, 255, 255, 0.07)',
  text: '#F5F5F7',
  secondary: '#A1A1A6',
  placeholder: '#8E8E95',
  inverse: '#0A0A0B',
  brand: '#FF85B4',
  brandFill: '#351724',
  success: '#6FD39A',
  successFill: '#1D2723',
  warning: '#E2C27A',
  warningFill: '#2D2922',
  error: '#E58A8A',
  errorFill: '#292022',
  neutral: '#A1A1A6',
  neutralFill: '#1F1F23',
  star: '#E2C27A',
  shadow: 'transparent',
};

/** A status colour. Its background is the colour named `${tone}Fill`. */
export type Tone = 'brand' | 'success' | 'warning' | 'error' | 'neutral';
