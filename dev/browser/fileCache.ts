import type { CachedFile, FileCache } from '../../src/services/device/types';

async function openDirectory(directoryName: string) {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(directoryName, { create: true });
}

async function toCachedFile(handle: FileSystemFileHandle): Promise<CachedFile> {
  const file = await handle.getFile();
  return {
    name: file.name,
    uri: URL.createObjectURL(file),
    sizeBytes: file.size,
    savedAtMs: file.lastModified,
  };
}

/** Stores files in the browser's origin-private file system. */
export const fileCache: FileCache = {
  async listFiles(directoryName) {
    const files: CachedFile[] = [];
    for await (const handle of (await openDirectory(directoryName)).values()) {
      if (handle instanceof FileSystemFileHandle) files.push(await toCachedFile(handle));
    }
    return files;
  },
  async downloadFile(directoryName, fileName, url) {
    const content = await (await fetch(url, { cache: 'no-store' })).blob();
    const directory = await openDirectory(directoryName);
    const handle = await directory.getFileHandle(fileName, { create: true });
    await content.stream().pipeTo(await handle.createWritable());
    return toCachedFile(handle);
  },
  async deleteFile(directoryName, fileName) {
    await (await openDirectory(directoryName)).removeEntry(fileName);
  },
};
