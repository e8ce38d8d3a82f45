import { View } from 'react-native';
import { formatCheckDate, listCheckFacts } from '../../../brand/placeText';
import type { CheckResult } from '../../../domain/placeRecords';
import { createStylesHook } from '../../contexts/ColorsContext';
import { MAX_BAR_FONT_SCALE, RADII } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ATTRIBUTE_ICONS } from './attributeIcons';

const FACT_ICONS = {
  difficulty: 'speedometer-outline',
  shade: 'partly-sunny-outline',
  duration: 'time-outline',
  stroller: ATTRIBUTE_ICONS.stroller,
} as const;

export function CheckTiles({ check }: { check: CheckResult }) {
  const styles = useStyles();
  const checkDateText = formatCheckDate(check);

  return (
    <Column gap={8}>
      <Row>
        {listCheckFacts(check).map(({ key, label, value }) => (
          <View key={key} accessible style={styles.tile}>
            <Icon name={FACT_ICONS[key]} size={22} color="accentIcon" />
            <AppText
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
            <AppText variant="label" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {value}
            </AppText>
          </View>
        ))}
      </Row>
      {checkDateText !== null && (
        <Row gap={4}>
          <Icon name="checkmark-circle" size={16} color="positive" />
          <AppText variant="caption" color="secondaryText">
            {checkDateText}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: RADII.row,
    backgroundColor: colors.sunken,
  },
}));
