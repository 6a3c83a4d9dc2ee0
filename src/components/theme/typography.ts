import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { Rubik_700Bold } from '@expo-google-fonts/rubik/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Rubik_400Regular, Rubik_500Medium, Rubik_600SemiBold, Rubik_700Bold };

/** Android does not pick a bundled font by `fontWeight`, so each weight is a family. */
export const FONT_FAMILIES = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  semibold: 'Rubik_600SemiBold',
  bold: 'Rubik_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  subtitle: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: medium, fontSize: 16, lineHeight: 21 },
  smallLabel: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
