import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceForm } from '../components/editor/PlaceForm';
import { StackHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { LoadErrorMessage } from '../components/ui/StateMessage';
import { useEditorPlace } from '../hooks/editor/editorQueries';
import { PAGE_CONTENT } from '../theme/layout';
import type { ScreenProps } from '../types/routes';

export function PlaceEditorScreen({ route }: ScreenProps<'PlaceEditor'>) {
  const { t } = useTranslation();
  const { placeId, isNew } = route.params;
  const { data: place, error, refetch } = useEditorPlace(placeId, isNew);

  return (
    <Screen>
      <StackHeader title={t(isNew ? 'editor.newPlace' : 'editor.editPlace')} />
      {isNew || place ? (
        <PlaceForm placeId={placeId} place={place} />
      ) : (
        <View style={PAGE_CONTENT}>
          {error ? (
            <LoadErrorMessage error={error} onRetry={refetch} />
          ) : (
            <Skeleton heights={[56, 400]} />
          )}
        </View>
      )}
    </Screen>
  );
}
