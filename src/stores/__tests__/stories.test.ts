import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { MEBIBYTE } from '../../../domain/media';
import { buildPlace } from '../../../test/support/placeFixtures';
import { waitUntil } from '../../../test/support/waitUntil';
import { createStoryCache } from '../storyCache';
import { createStoryPlayer } from '../storyPlayer';

const STORY_BYTES = 30 * MEBIBYTE;
const buildStory = (id) => ({
  id,
  title: `סיפור ${id}`,
  url: `https://shvilon.test/${id}/audio.m4a`,
  sizeBytes: STORY_BYTES,
  durationSec: 60,
});

function createCache(downloadedBytes = STORY_BYTES) {
  let savedAtMs = 0;
  return createStoryCache({
    listFiles: async () => [],
    deleteFile: async () => {},
    downloadFile: async (_directoryName, name) => ({
      name,
      uri: `file:///${name}`,
      sizeBytes: downloadedBytes,
      savedAtMs: ++savedAtMs,
    }),
  });
}

describe('the story cache', () => {
  test.each([
    ['a whole download is cached', STORY_BYTES, 'file:///a.m4a'],
    ['a truncated download is not cached', STORY_BYTES - 1, undefined],
  ])('%s', async (_description, downloadedBytes, expectedUri) => {
    const cache = createCache(downloadedBytes);
    await cache.saveStory(buildStory('a'));
    expect(await cache.findStoryUri(buildStory('a'))).toBe(expectedUri);
  });

  test('the oldest story is evicted above 200 MB', async () => {
    const cache = createCache();
    for (const id of 'abcdefg') await cache.saveStory(buildStory(id));
    expect((await cache.listFiles()).map((file) => file.name[0])).toEqual([...'bcdefg']);
  });
});

describe('the story player', () => {
  const METHOD_NAMES = [
    'play',
    'pause',
    'seekTo',
    'remove',
    'release',
    'addListener',
    'removeAllListeners',
    'setActiveForLockScreen',
    'clearLockScreenControls',
  ];
  const place = buildPlace();
  let player;

  beforeEach(() => {
    player = createStoryPlayer(createCache(), () => false);
  });

  /** Returns the native player. */
  async function playStory(id) {
    const nativePlayer = Object.fromEntries(METHOD_NAMES.map((name) => [name, jest.fn()]));
    createAudioPlayer.mockReturnValue(nativePlayer);
    player.playTrack({ place, story: buildStory(id) });
    await waitUntil(() => nativePlayer.play.mock.calls.length > 0);
    return nativePlayer;
  }

  test('enables background playback', async () => {
    await playStory('a');
    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
      shouldPlayInBackground: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
  });

  test('shows lock-screen controls', async () => {
    expect((await playStory('a')).setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      { title: 'סיפור a', artist: place.name },
      { showSeekBackward: true, showSeekForward: true },
    );
  });

  test('releases the previous native player', async () => {
    const firstPlayer = await playStory('a');
    await playStory('b');
    expect(firstPlayer.release).toHaveBeenCalledTimes(1);
  });

  test('does not seek before the start', async () => {
    const nativePlayer = await playStory('a');
    player.seekTo(-12);
    expect(nativePlayer.seekTo).toHaveBeenCalledWith(0);
  });

  test('continues from the same position after a lost stream', async () => {
    const [, emitStatus] = (await playStory('a')).addListener.mock.calls[0];
    emitStatus({ playing: true, currentTime: 35, duration: 60 });
    emitStatus({ error: 'Connection lost' });
    expect((await playStory('a')).seekTo).toHaveBeenCalledWith(35);
  });

  test('reports a playback error', async () => {
    const [, emitStatus] = (await playStory('a')).addListener.mock.calls[0];
    emitStatus({ error: 'Decoder failed' });
    expect(player.getState()).toMatchObject({ isPlaying: false, error: 'failed' });
  });
});
