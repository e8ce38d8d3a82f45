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
  positionSec: number;
  error: 'offline' | 'failed' | null;
}

const IDLE_STATE: PlayerState = { track: null, isPlaying: false, positionSec: 0, error: null };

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
  const store = createStore(() => IDLE_STATE);
  let audioPlayer: AudioPlayer | null = null;

  function releasePlayer(): void {
    if (!audioPlayer) return;
    audioPlayer.removeAllListeners('playbackStatusUpdate');
    audioPlayer.pause();
    audioPlayer.clearLockScreenControls();
    // remove() only unregisters the player; release() frees its native decoder.
    audioPlayer.remove();
    audioPlayer.release();
    audioPlayer = null;
  }

  function handleStatus({ error, didJustFinish, playing, currentTime }: AudioStatus): void {
    if (error || didJustFinish) {
      releasePlayer();
      store.setState({ isPlaying: false, positionSec: 0, error: error ? 'failed' : null });
    } else {
      store.setState({ isPlaying: playing, positionSec: currentTime });
    }
  }

  function startPlayer({ place, story }: Track, uri: string): void {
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
    audioPlayer.play();
  }

  async function loadTrack(track: Track): Promise<void> {
    releasePlayer();
    store.setState({ ...IDLE_STATE, track });
    const cachedUri = await storyCache.findStoryUri(track.story);
    await setAudioModeAsync(AUDIO_MODE);
    // A later call took over during the awaits.
    if (store.getState().track !== track || audioPlayer) return;

    if (!cachedUri && isOffline()) return store.setState({ error: 'offline' });
    startPlayer(track, cachedUri ?? track.story.url);
    if (!cachedUri) await storyCache.saveStory(track.story);
  }

  /** Resumes `track` when it is already loaded. */
  function playTrack(track: Track): void {
    if (audioPlayer && store.getState().track?.story.id === track.story.id) audioPlayer.play();
    else loadTrack(track).catch(() => store.setState({ error: 'failed' }));
  }

  function seekTo(seconds: number): void {
    const { track } = store.getState();
    if (!audioPlayer || !track) return;
    const positionSec = Math.min(Math.max(seconds, 0), track.story.durationSec);
    store.setState({ positionSec });
    void audioPlayer.seekTo(positionSec);
  }

  function stopPlayback(): void {
    releasePlayer();
    store.setState(IDLE_STATE);
  }

  return { ...store, playTrack, pausePlayback: () => audioPlayer?.pause(), seekTo, stopPlayback };
}
