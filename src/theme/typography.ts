import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { Rubik_700Bold } from '@expo-google-fonts/rubik/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_ASSETS = {
  Rubik_400Regular,
  Rubik_500Medium,
  Rubik_600SemiBold,
  Rubik_700Bold,
  ...Ionicons.font,
};

export const TEXT_VARIANTS = {
  title: { fontFamily: 'Rubik_700Bold', fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: 'Rubik_600SemiBold', fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: 'Rubik_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Rubik_400Regular', fontSize: 16, lineHeight: 24 },
  label: { fontFamily: 'Rubik_500Medium', fontSize: 14, lineHeight: 20 },
  small: { fontFamily: 'Rubik_400Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Rubik_400Regular', fontSize: 13, lineHeight: 18 },
};
export type TextVariant = keyof typeof TEXT_VARIANTS;

// TextInput reads "right" as the physical right edge in RTL, unlike Text, which mirrors it.
export const INPUT_TEXT_STYLE = {
  fontFamily: TEXT_VARIANTS.body.fontFamily,
  fontSize: TEXT_VARIANTS.body.fontSize,
  textAlign: 'right',
  writingDirection: 'rtl',
} as const;
