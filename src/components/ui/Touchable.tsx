import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStrayTapGuard } from '../../hooks/useStrayTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role, visible pressed and disabled states, and no stray taps. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps) {
  const { recordTouch, consumeStrayTap } = useStrayTapGuard();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onTouchStart={recordTouch}
      onPress={(event) => {
        if (!consumeStrayTap()) onPress?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.45 },
});
