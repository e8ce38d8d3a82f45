import fs from 'node:fs/promises';
import { parseBuffer, type IFormat } from 'music-metadata';
import { MAX_UPLOAD_BYTES, type MediaKind } from '../../domain/media';
import { HttpError } from '../errors';
import { PHOTO_FILE_NAMES } from './mediaUrls';
import { encodePhoto } from './photoEncoding';

/** No valid file within the size limit is longer; only a corrupt header says so. */
const MAX_AUDIO_DURATION_SEC = 24 * 60 * 60;

export interface UploadedFile {
  path: string;
  size: number;
}

export interface ProcessedMedia {
  /** Content by file name. */
  files: Record<string, Buffer>;
  fileName: string;
  sizeBytes: number;
  thumbnailSizeBytes?: number;
  durationSec?: number;
}

async function processPhoto(filePath: string): Promise<ProcessedMedia> {
  const { full, card, preview } = await encodePhoto(filePath);
  return {
    files: {
      [PHOTO_FILE_NAMES.full]: full,
      [PHOTO_FILE_NAMES.card]: card,
      [PHOTO_FILE_NAMES.preview]: preview,
    },
    fileName: PHOTO_FILE_NAMES.full,
    sizeBytes: full.length,
    thumbnailSizeBytes: card.length,
  };
}

function getAudioExtension({ container, codec = '', hasVideo }: IFormat): string | null {
  if (container === 'MPEG' && codec.includes('Layer 3')) return 'mp3';
  return /^(MPEG-4\/AAC|ALAC)/.test(codec) && !hasVideo ? 'm4a' : null;
}

async function processAudio(filePath: string): Promise<ProcessedMedia> {
  const content = await fs.readFile(filePath);
  const options = { duration: true, skipCovers: true };
  // Voice recorders write MP4 brands, such as 3gp4, that the library's own detection refuses.
  const mimeType = content.toString('latin1', 4, 8) === 'ftyp' ? 'audio/mp4' : undefined;
  const metadata = await parseBuffer(content, mimeType, options).catch(() => null);
  const extension = metadata && getAudioExtension(metadata.format);
  const duration = metadata?.format.duration;
  if (!extension || !duration || duration > MAX_AUDIO_DURATION_SEC) {
    throw new HttpError('unsupported_media', 'file must be a valid MP3 or M4A');
  }
  const fileName = `audio.${extension}`;
  return {
    files: { [fileName]: content },
    fileName,
    sizeBytes: content.length,
    durationSec: Math.max(1, Math.round(duration)),
  };
}

/** Validates an upload by its content, never by its name or declared type. */
export function processUpload(kind: MediaKind, file: UploadedFile): Promise<ProcessedMedia> {
  if (file.size > MAX_UPLOAD_BYTES[kind]) {
    throw new HttpError('too_large', `file exceeds ${MAX_UPLOAD_BYTES[kind]} bytes`);
  }
  return kind === 'photo' ? processPhoto(file.path) : processAudio(file.path);
}
