import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createStylesHook } from '../../contexts/ColorsContext';
import { RADII } from '../../theme/layout';

/** Pulsing placeholder blocks, one per height. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: 16 },
  block: { borderRadius: RADII.card, backgroundColor: colors.sunken },
}));
