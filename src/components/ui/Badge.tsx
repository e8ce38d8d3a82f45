import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/layout';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { useTone, type Tone } from './tone';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps) {
  const { color, background } = useTone(tone);
  return (
    <Row gap={4} style={[styles.badge, background]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.row,
  },
});
