import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance, formatPlaceSummary, joinFacts } from '../../../brand/placeText';
import type { CrowdLevel } from '../../../domain/crowd';
import type { Place } from '../../../domain/place';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { RADII, SHADOWS, TOUCH_TARGET } from '../../theme/layout';
import { CrowdBadge } from '../crowd/CrowdBadge';
import { NavigateIconButton } from '../directions/NavigateButton';
import { HeartButton } from '../favorites/HeartButton';
import { CoverPhoto, PhotoScrim } from '../place/PlacePhoto';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface PlaceCardProps {
  place: Place;
  crowdLevel: CrowdLevel | null;
  distanceKm: number | null;
}

export const PlaceCard = memo(function PlaceCard({
  place,
  crowdLevel,
  distanceKm,
}: PlaceCardProps) {
  const navigation = useStackNavigation();
  const facts = joinFacts(
    formatPlaceSummary(place),
    distanceKm === null ? null : formatDistance(distanceKm),
  );

  return (
    <View role="article">
      <Touchable
        role="link"
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        style={styles.card}
      >
        <CoverPhoto place={place} style={StyleSheet.absoluteFill} />
        <PhotoScrim style={styles.caption}>
          <AppText variant="heading" color="onPhoto" numberOfLines={2}>
            {place.name}
          </AppText>
          <AppText variant="small" color="onPhoto">
            {facts}
          </AppText>
        </PhotoScrim>
        {crowdLevel && (
          <View style={styles.badge}>
            <CrowdBadge level={crowdLevel} />
          </View>
        )}
      </Touchable>
      <HeartButton place={place} style={styles.heart} />
      <NavigateIconButton place={place} variant="filled" style={styles.navigate} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    minHeight: 216,
    paddingTop: 32,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  caption: { paddingTop: 48, paddingBottom: 14, paddingStart: 16, paddingEnd: TOUCH_TARGET + 20 },
  badge: { position: 'absolute', top: 16, start: 16 },
  heart: { position: 'absolute', top: 12, end: 12 },
  navigate: { position: 'absolute', bottom: 14, end: 12 },
});
