import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../../brand/colors';
import { useColors } from '../../contexts/ColorsContext';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'primaryText',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  // textAlign stays unset: in RTL, phones mirror "right" to the left edge.
  base: { writingDirection: 'rtl', flexShrink: 1 },
  centered: { textAlign: 'center' },
});
