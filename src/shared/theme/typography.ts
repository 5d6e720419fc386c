import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet } from 'react-native';

import JetBrainsMono_700Bold from '../../../assets/fonts/JetBrainsMono-Bold.ttf';
import JetBrainsMono_400Regular from '../../../assets/fonts/JetBrainsMono-Regular.ttf';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_400Regular,
  JetBrainsMono_700Bold,
};

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
  monoBold: 'JetBrainsMono_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = StyleSheet.create({
  largeTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  subheadline: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: FONT_FAMILY.mono, fontSize: 16, lineHeight: 24 },
  monoSmall: { fontFamily: FONT_FAMILY.mono, fontSize: 14, lineHeight: 20 },
  monoSmallBold: { fontFamily: FONT_FAMILY.monoBold, fontSize: 14, lineHeight: 20 },
  monoCaption: { fontFamily: FONT_FAMILY.mono, fontSize: 12, lineHeight: 18 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = {
  body: 2,
  /** Keeps a MAC on one line of a row at 320 points. */
  mono: 1.75,
  /** Both platforms scale their own titles less than body text. */
  title: 1.5,
  /** Keeps an IPv4 address inside its field, and most of the screen free of the action bar. */
  control: 1.5,
  toolbar: 1.2,
};
