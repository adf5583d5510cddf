export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  bubbleTail: 6,
  plate: 8,
  button: 12,
  card: 16,
  bubble: 18,
  sheet: 24,
  full: 999,
} as const;

export const sizes = { control: 52, compactControl: 48, touchTarget: 44, tabBar: 64 } as const;
