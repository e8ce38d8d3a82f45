import { createStylesHook } from '../../contexts/ColorsContext';
import { CENTERED, RADII, SHADOWS, TOUCH_TARGET } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** For chips that float over a map. */
  isRaised?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  role = 'button',
  isSelected = false,
  isRaised,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  // The check mark shows the selection without relying on color.
  const iconName = isSelected ? 'checkmark' : icon;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isRaised && styles.raised, isSelected && styles.selected]}
    >
      {iconName && <Icon name={iconName} size={16} color={isSelected ? 'onFill' : 'accent'} />}
      <AppText variant="label" color={isSelected ? 'onFill' : 'primaryText'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    ...CENTERED,
    flexDirection: 'row',
    gap: 6,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.sunken,
  },
  raised: { backgroundColor: colors.card, boxShadow: SHADOWS.card },
  selected: { backgroundColor: colors.fill },
}));
