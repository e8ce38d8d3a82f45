import type { ViewStyle } from 'react-native';
import type { ColorName } from '../../../brand/colors';
import { useColors } from '../../contexts/ColorsContext';

export type Tone = 'neutral' | 'accent' | 'positive' | 'info' | 'negative';

/** Returns the text color and the matching background of `tone`. */
export function useTone(tone: Tone): { color: ColorName; background: ViewStyle } {
  const colors = useColors();
  if (tone === 'neutral') {
    return { color: 'secondaryText', background: { backgroundColor: colors.sunken } };
  }
  return { color: tone, background: { backgroundColor: colors[`${tone}Tint`] } };
}
