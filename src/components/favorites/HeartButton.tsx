import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useIsFavorite } from '../../hooks/useFavorites';
import type { NamedPlace } from '../../stores/favoritesStore';
import { Icon } from '../ui/Icon';
import { RoundButton, type RoundButtonVariant } from '../ui/IconButton';

interface HeartButtonProps {
  place: NamedPlace;
  variant?: RoundButtonVariant;
  style?: StyleProp<ViewStyle>;
  /** Replaces the plain removal. */
  onRemove?: () => void;
}

export function HeartButton({ place, onRemove, ...buttonProps }: HeartButtonProps) {
  const { t } = useTranslation();
  const { favorites } = useServices();
  const isFavorite = useIsFavorite(place.id);
  const [scale] = useState(() => new Animated.Value(1));

  function toggleFavorite() {
    if (!isFavorite) favorites.addFavorite(place);
    else if (onRemove) onRemove();
    else favorites.removeFavorite(place.id);

    void impactAsync(ImpactFeedbackStyle.Light);
    scale.setValue(0.6);
    Animated.spring(scale, {
      toValue: 1,
      friction: 4,
      tension: 160,
      useNativeDriver: true,
    }).start();
  }

  return (
    <RoundButton
      {...buttonProps}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      accessibilityHint={place.name}
      onPress={toggleFavorite}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon
          name={isFavorite ? 'heart' : 'heart-outline'}
          size={22}
          color={isFavorite ? 'negative' : 'primaryText'}
        />
      </Animated.View>
    </RoundButton>
  );
}
