import type { LocalFile } from '../types';

/** React Native's FormData streams an object with `uri` from disk, in place of a Blob. */
export async function createUploadPart({ uri, mimeType }: LocalFile): Promise<Blob> {
  // The server ignores the name, but needs one to treat the part as a file.
  return { uri, type: mimeType, name: 'upload' } as unknown as Blob;
}
