import { createStylesHook } from '../../contexts/ColorsContext';
import { CENTERED, RADII, SHADOWS, TOUCH_TARGET } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  raised: 'primaryText',
  filled: 'onFill',
  tinted: 'accent',
  plain: 'secondaryText',
} as const;

export type RoundButtonVariant = keyof typeof ICON_COLORS;

interface RoundButtonProps extends TouchableProps {
  label: string;
  variant?: RoundButtonVariant;
  size?: number;
}

export function RoundButton({
  label,
  variant = 'raised',
  size = TOUCH_TARGET,
  style,
  ...touchableProps
}: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.base, styles[variant], { width: size, height: size }, style]}
    />
  );
}

export function IconButton({ icon, ...buttonProps }: RoundButtonProps & { icon: IconName }) {
  const { variant = 'raised', size = TOUCH_TARGET } = buttonProps;
  return (
    <RoundButton {...buttonProps}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={ICON_COLORS[variant]} />
    </RoundButton>
  );
}

const useStyles = createStylesHook((colors) => ({
  base: { ...CENTERED, borderRadius: RADII.pill },
  raised: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: SHADOWS.card,
  },
  filled: { backgroundColor: colors.fill },
  tinted: { backgroundColor: colors.accentTint },
  plain: {},
}));
