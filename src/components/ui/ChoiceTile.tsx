import { View } from 'react-native';
import { createStylesHook } from '../../contexts/ColorsContext';
import { CENTERED, MAX_BAR_FONT_SCALE, RADII } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceTileProps {
  label: string;
  detail?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** A large radio button. Tiles share the width of their row. */
export function ChoiceTile({ label, detail, icon, isSelected, onPress }: ChoiceTileProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'primaryText';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={28} color="accentIcon" />}
      <AppText variant="strong" color={color} isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {detail}
        </AppText>
      )}
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon name="checkmark" size={14} color="onFill" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.fill, backgroundColor: colors.accentTint },
  checkMark: {
    ...CENTERED,
    position: 'absolute',
    top: -6,
    start: -4,
    width: 20,
    height: 20,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
}));
