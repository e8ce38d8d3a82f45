import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCoverPhoto } from '../../../domain/media';
import type { Place } from '../../../domain/place';
import { createStylesHook } from '../../contexts/ColorsContext';
import { CENTERED, RADII } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { CoverPhoto } from './PlacePhoto';

interface PlaceRowProps extends PropsWithChildren {
  /** Undefined for a place that has left the catalog. */
  place: Pick<Place, 'media' | 'status'> | undefined;
  name: string;
  detail: string;
  badge?: ReactNode;
  /** A button at the far end of the row. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** A bordered row with a square photo. `children` are actions, shown below it. */
export function PlaceRow({
  place,
  name,
  detail,
  badge,
  accessory,
  onPress,
  children,
}: PlaceRowProps) {
  const styles = useStyles();
  return (
    <Column role="article" style={styles.container}>
      <Row gap={4}>
        <Touchable role="link" onPress={onPress} style={styles.link}>
          <View style={styles.photo}>
            {place && getCoverPhoto(place) ? (
              <CoverPhoto place={place} style={StyleSheet.absoluteFill} />
            ) : (
              <Icon name="image-outline" size={28} color="secondaryText" />
            )}
          </View>
          <Column fills gap={2}>
            <AppText variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
            {badge}
          </Column>
        </Touchable>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    padding: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: {
    ...CENTERED,
    width: 72,
    height: 72,
    overflow: 'hidden',
    borderRadius: RADII.row,
    backgroundColor: colors.sunken,
  },
}));
