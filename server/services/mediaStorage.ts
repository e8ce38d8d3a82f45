import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { ConfigError } from '../config';
import type { ServerContext } from '../context';
import { HttpError } from '../errors';

/** The first segment of every storage key. */
const LAYOUT_VERSION = 'v1';

export function getUploadDirectory(mediaDirectory: string): string {
  return path.join(mediaDirectory, 'uploads');
}

export function createStorageError(cause: unknown): HttpError {
  return new HttpError('storage_unavailable', 'The media directory is not writable', { cause });
}

export async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await fs.mkdir(getUploadDirectory(mediaDirectory), { recursive: true });
    await fs.access(mediaDirectory, fs.constants.W_OK);
  } catch {
    throw new ConfigError(`MEDIA_DIR "${mediaDirectory}" is not a writable directory`);
  }
}

/** Writes `files` to a new directory and returns its storage key. */
export async function writeMediaFiles(
  mediaDirectory: string,
  files: Record<string, Buffer>,
): Promise<string> {
  const storageKey = `${LAYOUT_VERSION}/${randomUUID()}`;
  const outputDirectory = path.join(mediaDirectory, storageKey);
  try {
    await fs.mkdir(outputDirectory, { recursive: true });
    await Promise.all(
      Object.entries(files).map(([fileName, content]) =>
        fs.writeFile(path.join(outputDirectory, fileName), content, { flush: true }),
      ),
    );
  } catch (error) {
    throw createStorageError(error);
  }
  return storageKey;
}

/** Only logs a failure: the rows are already deleted, so the files are unreachable. */
export async function deleteMediaFiles({ config, logger }: ServerContext, storageKeys: string[]) {
  for (const storageKey of storageKeys) {
    await fs
      .rm(path.join(config.MEDIA_DIR, storageKey), { recursive: true, force: true })
      .catch((error: unknown) => logger.error({ error, storageKey }, 'Media deletion failed'));
  }
}

/** Deletes the partial uploads that a killed process left behind. */
export async function deleteStaleUploads(mediaDirectory: string, cutoff: Date): Promise<void> {
  const uploadDirectory = getUploadDirectory(mediaDirectory);
  for (const fileName of await fs.readdir(uploadDirectory)) {
    const filePath = path.join(uploadDirectory, fileName);
    // An upload that finishes during this loop deletes its own file.
    const stats = await fs.stat(filePath).catch(() => null);
    if (stats && stats.mtime < cutoff) await fs.rm(filePath, { force: true });
  }
}
