import { useTranslation } from 'react-i18next';
import { I18nManager, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { formatPlaceSummary } from '../../../brand/placeText';
import { createStylesHook } from '../../contexts/ColorsContext';
import { useRemoveWithUndo, type FavoriteItem } from '../../hooks/useFavorites';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { CENTERED, RADII } from '../../theme/layout';
import { PlaceRow } from '../place/PlaceRow';
import { PlaceRowActions } from '../place/PlaceRowActions';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { HeartButton } from './HeartButton';

export function FavoriteRow({ item }: { item: FavoriteItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const removeWithUndo = useRemoveWithUndo();
  const { id, name, place } = item;

  // The sides are physical: the left action is revealed by a swipe to the right, as RTL expects.
  const renderRemoveAction = () => (
    <View aria-hidden style={styles.removeAction}>
      <Icon name="heart-dislike-outline" size={24} color="negative" />
      <AppText variant="label" color="negative">
        {t('favorites.swipeRemove')}
      </AppText>
    </View>
  );

  return (
    <ReanimatedSwipeable
      // The key resets the swipe offset when the list recycles this row.
      key={id}
      renderLeftActions={renderRemoveAction}
      onSwipeableOpen={() => removeWithUndo(item)}
      // The library measures its actions assuming the direction that I18nManager reports.
      containerStyle={{ direction: I18nManager.isRTL ? 'rtl' : 'ltr' }}
      childrenContainerStyle={{ direction: 'rtl' }}
    >
      <PlaceRow
        place={place}
        name={name}
        detail={place ? formatPlaceSummary(place) : t('favorites.unavailable')}
        accessory={
          <HeartButton place={item} variant="plain" onRemove={() => removeWithUndo(item)} />
        }
        onPress={() => navigation.navigate('PlaceDetail', { placeId: id })}
      >
        {place && <PlaceRowActions place={place} />}
      </PlaceRow>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  removeAction: {
    ...CENTERED,
    width: 128,
    borderRadius: RADII.card,
    backgroundColor: colors.negativeTint,
  },
}));
