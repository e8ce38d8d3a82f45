import { coalesceCalls } from '../../domain/coalesceCalls';
import type { Photo } from '../../domain/media';
import type { FileCache } from '../services/device/types';
import { createMediaCache, type RemoteFile } from './mediaCache';

export function toCoverFile(photo: Photo): RemoteFile {
  return { name: `${photo.id}.webp`, url: photo.thumbnailUrl, sizeBytes: photo.thumbnailSizeBytes };
}

/** Keeps the cover photos of favorites on the device; the image library's cache may evict them. */
export function createCoverCache(fileCache: FileCache) {
  const cache = createMediaCache(fileCache, 'covers-v1');
  let expectedFiles: RemoteFile[] = [];

  const reconcileFiles = coalesceCalls(async () => {
    const expectedNames = new Set(expectedFiles.map((file) => file.name));
    for (const { name } of await cache.listFiles()) {
      if (!expectedNames.has(name)) await cache.deleteFile(name).catch(() => {});
    }
    for (const file of expectedFiles) await cache.saveFile(file).catch(() => {});
  });

  /** Downloads `photos` and deletes every other file. The next call retries what failed. */
  function retainCovers(photos: Photo[]): Promise<void> {
    expectedFiles = photos.map(toCoverFile);
    return reconcileFiles();
  }

  return { ...cache, retainCovers };
}
