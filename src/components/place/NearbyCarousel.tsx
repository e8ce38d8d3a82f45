import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PLACE_TYPE_LABELS } from '../../../brand/labels';
import { formatDistance, joinFacts } from '../../../brand/placeText';
import { findNearbyPlaces } from '../../../domain/nearby';
import type { Place } from '../../../domain/place';
import { createStylesHook } from '../../contexts/ColorsContext';
import { useAllPlaces } from '../../hooks/useMatchingPlaces';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { RADII, SHADOWS } from '../../theme/layout';
import { NavigateIconButton } from '../directions/NavigateButton';
import { HeartButton } from '../favorites/HeartButton';
import { AppText } from '../ui/AppText';
import { Carousel } from '../ui/Carousel';
import { Column } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';
import { CoverPhoto } from './PlacePhoto';

export function NearbyCarousel({ origin }: { origin: Place }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const places = useAllPlaces();
  const nearbyPlaces = useMemo(() => findNearbyPlaces(origin, places), [origin, places]);
  if (nearbyPlaces.length === 0) return null;

  return (
    <Column>
      <AppText role="heading" variant="heading">
        {t('place.nearby')}
      </AppText>
      <Carousel gap={12}>
        {nearbyPlaces.map(({ place, distanceKm }) => (
          <View key={place.id} role="article">
            <Touchable
              role="link"
              onPress={() => navigation.push('PlaceDetail', { placeId: place.id })}
              style={styles.card}
            >
              <CoverPhoto place={place} style={styles.photo} />
              <View style={styles.caption}>
                <AppText variant="label" numberOfLines={2}>
                  {place.name}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                  {joinFacts(PLACE_TYPE_LABELS[place.type], formatDistance(distanceKm))}
                </AppText>
              </View>
            </Touchable>
            <HeartButton place={place} style={styles.heart} />
            <NavigateIconButton place={place} variant="tinted" style={styles.navigate} />
          </View>
        ))}
      </Carousel>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 1,
    width: 200,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  photo: { height: 120 },
  caption: { paddingVertical: 12, paddingStart: 12, paddingEnd: 56 },
  heart: { position: 'absolute', top: 8, end: 8 },
  navigate: { position: 'absolute', bottom: 8, end: 8 },
}));
