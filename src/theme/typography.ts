import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

/** Android needs each weight registered as a family of its own. */
export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

function createTextStyle(
  weight: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight };
}

/** For text with changing numbers. Inter's tabular form also widens hyphens, which spoils prose. */
function createTabularStyle(...parameters: Parameters<typeof createTextStyle>): TextStyle {
  return { ...createTextStyle(...parameters), fontVariant: ['tabular-nums'] };
}

export const TEXT_STYLES = {
  display: createTextStyle('bold', 30, 38),
  heading: createTextStyle('bold', 22, 28),
  value: createTabularStyle('semibold', 22, 27),
  title: createTextStyle('semibold', 18, 24),
  boldTitle: createTextStyle('bold', 18, 24),
  button: createTextStyle('bold', 16, 21),
  strong: createTabularStyle('semibold', 16, 21),
  rowTitle: createTextStyle('medium', 16, 21),
  rowValue: createTabularStyle('medium', 16, 21),
  body: createTextStyle('regular', 15, 22),
  control: createTabularStyle('semibold', 14, 19),
  label: createTabularStyle('semibold', 13, 18),
  hint: createTabularStyle('regular', 13, 18),
  footnote: createTabularStyle('regular', 11.5, 15),
  tab: createTextStyle('semibold', 11, 14),
  caption: {
    ...createTextStyle('semibold', 11, 14),
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  plotLabel: createTextStyle('semibold', 10.5, 13),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
