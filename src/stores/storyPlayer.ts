import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { createStore } from 'zustand/vanilla';
import { getCoverPhoto, type Story } from '../../domain/media';
import type { Place } from '../../domain/place';
import { t } from '../i18n';
import type { StoryCache } from './storyCache';

export interface Track {
  place: Place;
  story: Story;
}

interface PlayerState {
  track: Track | null;
  isPlaying: boolean;
  isBuffering: boolean;
  positionSec: number;
  /** The decoder's value once known; the server estimates it for some MP3 files. */
  durationSec: number;
  error: 'offline' | 'failed' | null;
}

const STOPPED_STATE = { isPlaying: false, isBuffering: false, error: null };

// Playback with the screen locked requires this mode together with setActiveForLockScreen.
const AUDIO_MODE = {
  shouldPlayInBackground: true,
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
} as const;

export function getStoryTitle(story: Story): string {
  return story.title || t('stories.title');
}

/** The app's only audio player. It is not tied to any screen. */
export function createStoryPlayer(storyCache: StoryCache, isOffline: () => boolean) {
  const store = createStore<PlayerState>(() => ({
    ...STOPPED_STATE,
    track: null,
    positionSec: 0,
    durationSec: 0,
  }));
  let audioPlayer: AudioPlayer | null = null;

  function releasePlayer(): void {
    store.setState(STOPPED_STATE);
    if (!audioPlayer) return;
    audioPlayer.removeAllListeners('playbackStatusUpdate');
    audioPlayer.clearLockScreenControls();
    // remove() only unregisters the player; release() stops it and frees its decoder. pause() is
    // avoided because on iOS it deactivates the audio session while the next story buffers.
    audioPlayer.remove();
    audioPlayer.release();
    audioPlayer = null;
  }

  function handleStatus(status: AudioStatus): void {
    if (status.error || status.didJustFinish) {
      releasePlayer();
      // After an error the position is kept, so that Play continues from it.
      store.setState(status.error ? { error: 'failed' } : { positionSec: 0 });
      return;
    }
    store.setState(({ durationSec }) => ({
      isPlaying: status.playing,
      isBuffering: status.isBuffering || !(status.duration > 0),
      positionSec: status.currentTime,
      durationSec: status.duration > 0 ? Math.round(status.duration) : durationSec,
    }));
  }

  function startPlayer({ place, story }: Track, uri: string): void {
    const { positionSec } = store.getState();
    store.setState({ isBuffering: true });
    audioPlayer = createAudioPlayer({ uri });
    audioPlayer.addListener('playbackStatusUpdate', handleStatus);
    audioPlayer.setActiveForLockScreen(
      true,
      {
        title: getStoryTitle(story),
        artist: place.name,
        artworkUrl: getCoverPhoto(place)?.thumbnailUrl,
      },
      { showSeekBackward: true, showSeekForward: true },
    );
    if (positionSec > 0) seekTo(positionSec);
    audioPlayer.play();
  }

  async function loadTrack(track: Track): Promise<void> {
    const cachedUri = await storyCache.findStoryUri(track.story);
    await setAudioModeAsync(AUDIO_MODE);
    // A later call took over during the awaits.
    if (store.getState().track !== track || audioPlayer) return;

    if (!cachedUri && isOffline()) return store.setState({ error: 'offline' });
    startPlayer(track, cachedUri ?? track.story.url);
    if (!cachedUri) await storyCache.saveStory(track.story);
  }

  /** Continues from the current position when `track` is the current story. */
  function playTrack(track: Track): void {
    const isCurrentStory = store.getState().track?.story.id === track.story.id;
    if (isCurrentStory && audioPlayer) return audioPlayer.play();

    releasePlayer();
    store.setState(
      isCurrentStory ? { track } : { track, positionSec: 0, durationSec: track.story.durationSec },
    );
    loadTrack(track).catch(() => store.setState({ error: 'failed' }));
  }

  function seekTo(seconds: number): void {
    const positionSec = Math.min(Math.max(seconds, 0), store.getState().durationSec);
    store.setState({ positionSec });
    void audioPlayer?.seekTo(positionSec);
  }

  function stopPlayback(): void {
    releasePlayer();
    store.setState({ track: null });
  }

  return { ...store, playTrack, pausePlayback: () => audioPlayer?.pause(), seekTo, stopPlayback };
}
