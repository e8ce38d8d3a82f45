import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { MAX_MEDIA_TITLE_LENGTH, MAX_PHOTO_PIXELS, MAX_UPLOAD_BYTES } from '../../../domain/media';
import type { LocalFile } from './types';

const UPLOADABLE_PHOTO_TYPE = /^image\/(jpeg|png|webp)$/;
const CONVERTIBLE_PHOTO_TYPE = /^image\/(heic|heif|avif)$/;
const AUDIO_FILE_NAME = /\.(mp3|m4a)$/i;

export interface PickedFile extends LocalFile {
  /** The error code that the server would return. A refused file is not sent. */
  refusal?: 'unsupported_media' | 'too_large' | 'too_many_photos';
}

/** iPhones return HEIC, which the server cannot decode. */
async function convertToJpeg(file: LocalFile): Promise<LocalFile> {
  const image = await ImageManipulator.manipulate(file.uri).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  image.release();
  return { ...file, uri, mimeType: 'image/jpeg' };
}

async function preparePhoto(asset: ImagePickerAsset): Promise<PickedFile> {
  const file = { uri: asset.uri, name: asset.fileName ?? '', mimeType: asset.mimeType ?? '' };
  if (
    (asset.fileSize ?? 0) > MAX_UPLOAD_BYTES.photo ||
    asset.width * asset.height > MAX_PHOTO_PIXELS
  ) {
    return { ...file, refusal: 'too_large' };
  }
  if (UPLOADABLE_PHOTO_TYPE.test(file.mimeType)) return file;
  if (!CONVERTIBLE_PHOTO_TYPE.test(file.mimeType)) return { ...file, refusal: 'unsupported_media' };

  return convertToJpeg(file).catch(() => ({ ...file, refusal: 'unsupported_media' }));
}

export async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: maxCount,
  });
  const files: PickedFile[] = [];
  // Sequential, because each conversion holds a full-size bitmap in memory.
  for (const [index, asset] of (assets ?? []).entries()) {
    const file = await preparePhoto(asset);
    // Older Android pickers ignore selectionLimit.
    files.push(index < maxCount ? file : { ...file, refusal: 'too_many_photos' });
  }
  return files;
}

export async function pickAudio(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: 'audio/*' });
  return (assets ?? []).map(({ uri, name, size = 0, mimeType }) => {
    const file = { uri, name, mimeType: mimeType ?? 'application/octet-stream' };
    if (!AUDIO_FILE_NAME.test(name)) return { ...file, refusal: 'unsupported_media' };
    return size > MAX_UPLOAD_BYTES.audio ? { ...file, refusal: 'too_large' } : file;
  });
}

export function getDefaultStoryTitle(file: LocalFile): string {
  return file.name.replace(AUDIO_FILE_NAME, '').slice(0, MAX_MEDIA_TITLE_LENGTH);
}
