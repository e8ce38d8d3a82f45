import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { joinFacts } from '../../brand/placeText';
import { listStories } from '../../domain/media';
import { CoverPhoto } from '../components/place/PlacePhoto';
import { formatSeconds, PlayerControls } from '../components/stories/PlayerControls';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { Sheet } from '../components/ui/Sheet';
import { useServices } from '../contexts/ServicesContext';
import { findCachedUri } from '../stores/mediaCache';
import { toStoryFile } from '../stores/storyCache';
import { getStoryTitle } from '../stores/storyPlayer';
import { RADII } from '../theme/layout';

export function StoryPlayerSheet() {
  const { t } = useTranslation();
  const { storyPlayer, storyCache } = useServices();
  const { track, error } = useStore(storyPlayer);
  const { files } = useStore(storyCache);
  if (!track) return <Sheet title={t('stories.title')} />;

  const { place } = track;
  const stories = listStories(place);
  return (
    <Sheet title={getStoryTitle(track.story)} subtitle={place.name}>
      <CoverPhoto place={place} style={{ height: 140, borderRadius: RADII.card }} />
      {error && <Notice text={t(`stories.errors.${error}`)} />}
      <PlayerControls track={track} />
      {stories.length > 1 && (
        <Card>
          {stories.map((story) => (
            <ListRow
              key={story.id}
              icon={story.id === track.story.id ? 'volume-high' : 'play-outline'}
              tone={story.id === track.story.id ? 'accent' : 'neutral'}
              title={getStoryTitle(story)}
              detail={joinFacts(
                formatSeconds(story.durationSec),
                findCachedUri(files, toStoryFile(story)) && t('stories.cached'),
              )}
              onPress={() => storyPlayer.playTrack({ place, story })}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
