import { memo } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../contexts/ColorsContext';
import { CENTERED, RADII } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { Pin } from './usePins';

export const PinView = memo(function PinView({
  markerCount,
  isSelected,
}: Pick<Pin, 'markerCount' | 'isSelected'>) {
  const styles = useStyles();

  if (markerCount > 1) {
    return (
      <View style={[styles.pin, styles.cluster]}>
        <AppText variant="label" color="onFill" allowFontScaling={false}>
          {markerCount}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.pin, isSelected && styles.selected]}>
      <Icon name="location" size={isSelected ? 24 : 16} color={isSelected ? 'page' : 'fill'} />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  pin: {
    ...CENTERED,
    minWidth: 30,
    height: 30,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.card,
  },
  cluster: {
    minWidth: 36,
    height: 36,
    paddingHorizontal: 4,
    borderColor: colors.card,
    backgroundColor: colors.fill,
  },
  selected: {
    minWidth: 44,
    height: 44,
    borderColor: colors.card,
    backgroundColor: colors.primaryText,
  },
}));
