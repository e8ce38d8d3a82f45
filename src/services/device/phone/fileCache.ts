import { Directory, File, Paths } from 'expo-file-system';
import type { CachedFile, FileCache } from '../types';

// The system may empty Paths.cache, so offline files are kept under Paths.document.
function openDirectory(directoryName: string): Directory {
  const directory = new Directory(Paths.document, directoryName);
  directory.create({ idempotent: true });
  return directory;
}

function toCachedFile({ name, uri, size, lastModified }: File): CachedFile {
  return { name, uri, sizeBytes: size, savedAtMs: lastModified ?? 0 };
}

export const fileCache: FileCache = {
  async listFiles(directoryName) {
    const entries = openDirectory(directoryName).list();
    return entries.filter((entry) => entry instanceof File).map(toCachedFile);
  },
  async downloadFile(directoryName, fileName, url) {
    const destination = new File(openDirectory(directoryName), fileName);
    return toCachedFile(await File.downloadFileAsync(url, destination, { idempotent: true }));
  },
  async deleteFile(directoryName, fileName) {
    const file = new File(openDirectory(directoryName), fileName);
    if (file.exists) file.delete();
  },
};
