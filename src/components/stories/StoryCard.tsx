import { useTranslation } from 'react-i18next';
import { listStories } from '../../../domain/media';
import type { Place } from '../../../domain/place';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getStoryTitle } from '../../stores/storyPlayer';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function StoryCard({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { storyPlayer } = useServices();
  const navigation = useStackNavigation();
  const [firstStory] = listStories(place);
  if (!firstStory) return null;

  const openPlayer = () => {
    const { track } = storyPlayer.getState();
    storyPlayer.playTrack(track?.place.id === place.id ? track : { place, story: firstStory });
    navigation.navigate('StoryPlayer');
  };

  return (
    <Card>
      <ListRow
        icon="headset-outline"
        title={t('stories.listen')}
        detail={getStoryTitle(firstStory)}
        onPress={openPlayer}
      />
    </Card>
  );
}
