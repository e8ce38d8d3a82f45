import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CENTERED, RADII, TOUCH_TARGET } from '../../theme/layout';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { useTone, type Tone } from './tone';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
}

export function ListRow({
  icon,
  title,
  detail,
  tone = 'accent',
  accessory,
  onPress,
}: ListRowProps) {
  const { color, background } = useTone(tone);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.iconBox, background]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Column fills gap={0}>
        <AppText variant="strong" color={tone === 'negative' ? color : 'primaryText'}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        )}
      </Column>
      <View>{accessory || <Icon name="chevron-back" size={18} color="secondaryText" />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  iconBox: { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADII.row },
});
