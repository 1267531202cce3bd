import { StyleSheet, type TextStyle } from 'react-native';
import { human, iOSUIKit } from 'react-native-typography';

/** Each weight is its own family, named by PostScript name, which both platforms resolve. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

function createTextStyle(size: TextStyle, fontFamily: string, letterSpacing: number): TextStyle {
  return { fontFamily, fontSize: size.fontSize, lineHeight: size.lineHeight, letterSpacing };
}

export const typography = StyleSheet.create({
  display: createTextStyle({ fontSize: 52, lineHeight: 62 }, fonts.bold, -1.6),
  largeTitle: createTextStyle(iOSUIKit.largeTitleEmphasizedObject, fonts.bold, -1),
  title: createTextStyle(human.title1Object, fonts.bold, -0.7),
  heading: createTextStyle(iOSUIKit.title3Object, fonts.bold, -0.45),
  headline: createTextStyle(iOSUIKit.bodyObject, fonts.semiBold, -0.25),
  body: createTextStyle(iOSUIKit.calloutObject, fonts.regular, -0.15),
  bodyStrong: createTextStyle(iOSUIKit.calloutObject, fonts.semiBold, -0.2),
  subhead: createTextStyle(iOSUIKit.subheadObject, fonts.regular, -0.1),
  subheadMedium: createTextStyle(iOSUIKit.subheadObject, fonts.medium, -0.2),
  subheadStrong: createTextStyle(iOSUIKit.subheadObject, fonts.semiBold, -0.2),
  footnote: createTextStyle(iOSUIKit.footnoteObject, fonts.regular, 0),
  footnoteStrong: createTextStyle(iOSUIKit.footnoteObject, fonts.semiBold, -0.1),
  caption: createTextStyle(human.caption1Object, fonts.semiBold, 0),
  overline: {
    ...createTextStyle(iOSUIKit.caption2Object, fonts.bold, 0.4),
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;

export const LARGE_TEXT_SCALE = 1.3;
const MAX_TEXT_SCALE = 2;

/** Large variants scale less with the system's text size, as both platforms' own titles do. */
export function getMaxFontScale(variant: TextVariant): number {
  return ['display', 'largeTitle', 'title', 'overline'].includes(variant)
    ? LARGE_TEXT_SCALE
    : MAX_TEXT_SCALE;
}
