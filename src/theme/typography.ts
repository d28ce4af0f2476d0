import { Platform, type TextStyle } from 'react-native';

export const fontFamilies = {
  bold: 'Fredoka_700Bold',
  semiBold: 'Fredoka_600SemiBold',
  monospace: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
} as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 19, lineHeight: 24 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  control: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  overline: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  bodyLarge: { fontSize: 21, lineHeight: 30 },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: fontFamilies.monospace, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Font scale limit for text whose container cannot grow, such as a one-line button label. */
export const MAX_CONTROL_FONT_SCALE = 1.4;
