import { createStore } from 'zustand/vanilla';
import type { CachedFile, FileCache } from '../services/device/types';

export interface RemoteFile {
  name: string;
  url: string;
  sizeBytes: number;
}

/** A file counts only at its expected size, which excludes partial files and captive portals. */
export function findCachedUri(files: CachedFile[], { name, sizeBytes }: RemoteFile) {
  return files.find((file) => file.name === name && file.sizeBytes === sizeBytes)?.uri;
}

/** An observable index of one directory of downloaded files. */
export function createMediaCache(fileCache: FileCache, directoryName: string) {
  const store = createStore<{ files: CachedFile[] }>(() => ({ files: [] }));
  const indexPromise = fileCache.listFiles(directoryName).then(
    (files) => store.setState({ files }),
    // An unreadable directory is an empty cache.
    () => {},
  );

  const listOtherFiles = (name: string) =>
    store.getState().files.filter((file) => file.name !== name);

  async function listFiles(): Promise<CachedFile[]> {
    await indexPromise;
    return store.getState().files;
  }

  async function saveFile(remoteFile: RemoteFile): Promise<void> {
    if (findCachedUri(await listFiles(), remoteFile)) return;
    const file = await fileCache.downloadFile(directoryName, remoteFile.name, remoteFile.url);
    store.setState({ files: [...listOtherFiles(file.name), file] });
  }

  async function deleteFile(name: string): Promise<void> {
    store.setState({ files: listOtherFiles(name) });
    await fileCache.deleteFile(directoryName, name);
  }

  return { ...store, listFiles, saveFile, deleteFile };
}
