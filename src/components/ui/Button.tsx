import { ActivityIndicator } from 'react-native';
import { createStylesHook, useColors } from '../../contexts/ColorsContext';
import { CENTERED, RADII, TOUCH_TARGET } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'primaryText',
  destructive: 'negative',
  text: 'accent',
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  isCompact?: boolean;
  isBusy?: boolean;
  /** Shares the free width of its row. */
  grows?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  grows,
  disabled,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.base, styles[variant], isCompact && styles.compact, grows && styles.growing]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <AppText variant={isCompact ? 'label' : 'strong'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  base: {
    ...CENTERED,
    flexDirection: 'row',
    gap: 8,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.sheet,
  },
  compact: { gap: 6, minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
  growing: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: colors.fill },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  destructive: {
    backgroundColor: colors.negativeTint,
    borderWidth: 1,
    borderColor: colors.negative,
  },
  text: {},
}));
