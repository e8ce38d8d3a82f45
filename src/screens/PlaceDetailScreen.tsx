import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PlaceDetail } from '../components/place/PlaceDetail';
import { StackHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { LoadErrorMessage, StateMessage } from '../components/ui/StateMessage';
import { usePlace } from '../hooks/useCatalog';
import { hasErrorCode } from '../services/api/requestError';
import { PAGE_CONTENT } from '../theme/layout';
import type { ScreenProps } from '../types/routes';

export function PlaceDetailScreen({ route, navigation }: ScreenProps<'PlaceDetail'>) {
  const { t } = useTranslation();
  const { placeId, day, time = null } = route.params;
  const { place, error, refetch } = usePlace(placeId);
  if (place) return <PlaceDetail place={place} outing={day ? { placeId, day, time } : undefined} />;

  const isUnavailable = hasErrorCode(error, 'not_found');
  return (
    <Screen>
      <StackHeader />
      <ScrollView contentContainerStyle={PAGE_CONTENT}>
        {!error && <Skeleton heights={[240, 80, 160]} />}
        {error && !isUnavailable && <LoadErrorMessage error={error} onRetry={refetch} />}
        {isUnavailable && (
          <StateMessage
            icon="trail-sign-outline"
            title={t('place.unavailable')}
            detail={t('place.unavailableDetail')}
            actionLabel={t('place.browse')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
