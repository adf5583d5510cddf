import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
} as const;

const { regular, medium, semiBold } = fontFamilies;

export const typography = {
  title: { fontFamily: semiBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.3 },
  heading: { fontFamily: semiBold, fontSize: 24, lineHeight: 30 },
  subheading: { fontFamily: semiBold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: semiBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 20 },
  captionStrong: { fontFamily: medium, fontSize: 13, lineHeight: 20 },
  plate: { fontFamily: semiBold, fontSize: 13, lineHeight: 20, letterSpacing: 1 },
  overline: {
    fontFamily: medium,
    fontSize: 13,
    lineHeight: 20,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
