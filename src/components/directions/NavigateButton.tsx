import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Place } from '../../../domain/place';
import { usePlaceDirections } from '../../hooks/useDirections';
import { Button } from '../ui/Button';
import { IconButton, type RoundButtonVariant } from '../ui/IconButton';

export function NavigateButton({ place, isCompact }: { place: Place; isCompact?: boolean }) {
  const { t } = useTranslation();
  const { startDriving, showAppChoices } = usePlaceDirections(place);
  return (
    <Button
      grows
      isCompact={isCompact}
      icon="navigate"
      label={t('directions.navigate')}
      accessibilityHint={place.name}
      onPress={startDriving}
      onLongPress={showAppChoices}
    />
  );
}

interface NavigateIconButtonProps {
  place: Place;
  variant: RoundButtonVariant;
  style: StyleProp<ViewStyle>;
}

export function NavigateIconButton({ place, ...buttonProps }: NavigateIconButtonProps) {
  const { t } = useTranslation();
  const { startDriving, showAppChoices } = usePlaceDirections(place);
  return (
    <IconButton
      {...buttonProps}
      icon="navigate"
      label={t('directions.navigateTo', { name: place.name })}
      onPress={startDriving}
      onLongPress={showAppChoices}
    />
  );
}
