import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTypeAndRegion } from '../../brand/placeText';
import { PLACE_STATUSES, type PlaceStatus } from '../../domain/place';
import { searchPlaces } from '../../domain/search';
import { STATUS_APPEARANCE } from '../components/editor/statusAppearance';
import { PlaceRow } from '../components/place/PlaceRow';
import { Badge } from '../components/ui/Badge';
import { ChipCarousel } from '../components/ui/ChipCarousel';
import { StackHeader } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { OfflineNotice } from '../components/ui/OfflineNotice';
import { PageList } from '../components/ui/PageList';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { Skeleton } from '../components/ui/Skeleton';
import { LoadErrorMessage, NoMatchesMessage, StateMessage } from '../components/ui/StateMessage';
import { useEditorPlaces } from '../hooks/editor/editorQueries';
import type { ScreenProps } from '../types/routes';

export function EditorListScreen({ navigation }: ScreenProps<'EditorList'>) {
  const { t } = useTranslation();
  const { data: places, error, refetch } = useEditorPlaces();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<PlaceStatus | null>(null);

  const statusLabels = t('editor.statuses', { returnObjects: true });
  const matches = searchPlaces(places ?? [], query).filter(
    (place) => !status || place.status === status,
  );
  const openNewPlace = () =>
    navigation.navigate('PlaceEditor', { placeId: randomUUID(), isNew: true });

  function clearFilters() {
    setQuery('');
    setStatus(null);
  }

  function renderEmptyState() {
    if (!places && error) return <LoadErrorMessage error={error} onRetry={refetch} />;
    if (!places) return <Skeleton heights={[96, 96, 96, 96]} />;
    if (places.length > 0) return <NoMatchesMessage onClear={clearFilters} />;
    return (
      <StateMessage
        icon="create-outline"
        title={t('home.empty')}
        detail={t('editor.emptyDetail')}
        actionLabel={t('editor.addFirst')}
        onAction={openNewPlace}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t('editor.listTitle')}
        action={
          <IconButton
            variant="filled"
            icon="add"
            label={t('editor.newPlace')}
            onPress={openNewPlace}
          />
        }
      />
      <PageList
        items={matches}
        emptyState={renderEmptyState()}
        onRefresh={refetch}
        header={
          <>
            <SearchField
              value={query}
              placeholder={t('editor.searchPlaceholder')}
              onChange={setQuery}
            />
            <ChipCarousel
              options={PLACE_STATUSES}
              labels={statusLabels}
              allLabel={t('common.all')}
              value={status}
              onChange={setStatus}
            />
            {places && <OfflineNotice text={t('common.offline')} />}
          </>
        }
        renderItem={(place) => (
          <PlaceRow
            place={place}
            name={place.name}
            detail={formatTypeAndRegion(place)}
            badge={
              <Badge label={statusLabels[place.status]} {...STATUS_APPEARANCE[place.status]} />
            }
            onPress={() => navigation.navigate('PlaceEditor', { placeId: place.id, isNew: false })}
          />
        )}
      />
    </Screen>
  );
}
