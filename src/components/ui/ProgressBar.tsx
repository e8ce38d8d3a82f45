import { View } from 'react-native';
import type { ColorName } from '../../../brand/colors';
import { createStylesHook, useColors } from '../../contexts/ColorsContext';
import { RADII } from '../../theme/layout';

/** Decorative: the text beside it carries the value. */
export function ProgressBar({ fraction, color = 'fill' }: { fraction: number; color?: ColorName }) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.line },
  fill: { height: '100%', borderRadius: RADII.pill },
}));
