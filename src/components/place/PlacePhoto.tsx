import { Image, type ImageProps } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { useStore } from 'zustand';
import placeholder from '../../../assets/photo-placeholder.png';
import { getCoverPhoto, type Photo } from '../../../domain/media';
import type { Place } from '../../../domain/place';
import { useColors } from '../../contexts/ColorsContext';
import { useServices } from '../../contexts/ServicesContext';
import { toCoverFile } from '../../stores/coverCache';
import { findCachedUri } from '../../stores/mediaCache';

/** Shown until a photo loads, and offline in place of one that never did. */
export const PLACEHOLDER_PROPS = { placeholder, placeholderContentFit: 'cover' } as const;

/** Prefers the copy that is stored on the device for a favorite. */
export function useThumbnailUri(photo: Photo | undefined): string | undefined {
  const cachedUri = useStore(
    useServices().coverCache,
    ({ files }) => photo && findCachedUri(files, toCoverFile(photo)),
  );
  return cachedUri ?? photo?.thumbnailUrl;
}

export function CoverPhoto({
  place,
  style,
}: {
  place: Pick<Place, 'media' | 'status'>;
  style: ImageProps['style'];
}) {
  const colors = useColors();
  const photo = getCoverPhoto(place);
  const uri = useThumbnailUri(photo);
  return (
    <Image
      {...PLACEHOLDER_PROPS}
      accessibilityLabel=""
      source={uri}
      recyclingKey={photo?.id}
      // Only public photos may enter the disk cache.
      cachePolicy={place.status === 'published' ? 'memory-disk' : 'memory'}
      style={[style, { backgroundColor: colors.line }]}
    />
  );
}

/** Darkens a photo behind white text. */
export function PhotoScrim(viewProps: ViewProps) {
  const { photoScrimClear, photoScrim } = useColors();
  return (
    <LinearGradient {...viewProps} colors={[photoScrimClear, photoScrim]} locations={[0, 0.65]} />
  );
}
