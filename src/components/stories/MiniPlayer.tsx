import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createStylesHook } from '../../contexts/ColorsContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getStoryTitle } from '../../stores/storyPlayer';
import { MAX_BAR_FONT_SCALE, MINI_PLAYER_HEIGHT, RADII, SHADOWS } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { PlayPauseButton } from './PlayPauseButton';

/** Keeps the player reachable after its sheet closes. */
export function MiniPlayer() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { storyPlayer } = useServices();
  const navigation = useStackNavigation();
  const track = useStore(storyPlayer, (state) => state.track);
  if (!track) return null;

  return (
    <Row style={styles.bar}>
      <PlayPauseButton track={track} />
      <Touchable
        aria-label={t('stories.openPlayer')}
        onPress={() => navigation.navigate('StoryPlayer')}
        style={styles.titles}
      >
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {getStoryTitle(track.story)}
        </AppText>
        <AppText
          variant="caption"
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {track.place.name}
        </AppText>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        label={t('stories.stop')}
        onPress={storyPlayer.stopPlayback}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    height: MINI_PLAYER_HEIGHT,
    paddingHorizontal: 6,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentTint,
    boxShadow: SHADOWS.card,
  },
  titles: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
}));
