import type { TextStyle } from 'react-native';
import { human, iOSUIKit, systemWeights } from 'react-native-typography';

export const typography = {
  largeTitle: {
    ...iOSUIKit.largeTitleEmphasizedObject,
    ...systemWeights.bold,
    letterSpacing: -0.6,
  },
  title: {
    ...human.title2Object,
    ...systemWeights.bold,
    letterSpacing: -0.3,
  },
  heading: { ...iOSUIKit.title3EmphasizedObject, letterSpacing: -0.3 },
  bodyStrong: iOSUIKit.bodyEmphasizedObject,
  body: iOSUIKit.bodyObject,
  subheadStrong: iOSUIKit.subheadEmphasizedObject,
  subhead: iOSUIKit.subheadObject,
  footnoteStrong: iOSUIKit.footnoteEmphasizedObject,
  footnote: iOSUIKit.footnoteObject,
  caption: iOSUIKit.caption2EmphasizedObject,
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
