import { MEBIBYTE, type Story } from '../../domain/media';
import type { FileCache } from '../services/device/types';
import { createMediaCache, findCachedUri, type RemoteFile } from './mediaCache';

const MAX_CACHE_BYTES = 200 * MEBIBYTE;

export function toStoryFile({ id, url, sizeBytes }: Story): RemoteFile {
  // iOS chooses the decoder for a local file by its extension.
  return { name: id + url.slice(url.lastIndexOf('.')), url, sizeBytes };
}

export function createStoryCache(fileCache: FileCache) {
  const cache = createMediaCache(fileCache, 'stories-v1');
  const downloadingIds = new Set<string>();

  async function evictOldestFiles(): Promise<void> {
    const files = [...(await cache.listFiles())];
    let totalBytes = 0;
    for (const file of files.sort((first, second) => second.savedAtMs - first.savedAtMs)) {
      totalBytes += file.sizeBytes;
      if (totalBytes > MAX_CACHE_BYTES) await cache.deleteFile(file.name);
    }
  }

  async function saveStory(story: Story): Promise<void> {
    if (downloadingIds.has(story.id)) return;
    downloadingIds.add(story.id);
    try {
      await cache.saveFile(toStoryFile(story));
      await evictOldestFiles();
    } catch {
      // Streaming continues, and the next playback retries the download.
    }
    downloadingIds.delete(story.id);
  }

  async function findStoryUri(story: Story) {
    return findCachedUri(await cache.listFiles(), toStoryFile(story));
  }

  return { ...cache, saveStory, findStoryUri };
}

export type StoryCache = ReturnType<typeof createStoryCache>;
