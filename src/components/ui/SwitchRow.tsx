import { Pressable, StyleSheet, Switch } from 'react-native';
import { useColors } from '../../contexts/ColorsContext';
import { TOUCH_TARGET } from '../../theme/layout';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, icon, value, onChange }: SwitchRowProps) {
  const colors = useColors();

  return (
    <Row>
      {/* The label widens the touch target. Screen readers use the switch itself. */}
      <Pressable aria-hidden tabIndex={-1} onPress={() => onChange(!value)} style={styles.label}>
        {icon && <Icon name={icon} color="accentIcon" />}
        <AppText>{label}</AppText>
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.fieldLine, true: colors.fill }}
        thumbColor={colors.onPhoto}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET },
});
