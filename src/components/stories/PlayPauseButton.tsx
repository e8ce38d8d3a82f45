import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { Track } from '../../stores/storyPlayer';
import { IconButton } from '../ui/IconButton';

export function PlayPauseButton({ track, size }: { track: Track; size?: number }) {
  const { t } = useTranslation();
  const { storyPlayer } = useServices();
  const isPlaying = useStore(storyPlayer, (state) => state.isPlaying);
  const action = isPlaying ? 'pause' : 'play';

  return (
    <IconButton
      variant="filled"
      size={size}
      icon={action}
      label={t(`stories.${action}`)}
      onPress={() => (isPlaying ? storyPlayer.pausePlayback() : storyPlayer.playTrack(track))}
    />
  );
}
