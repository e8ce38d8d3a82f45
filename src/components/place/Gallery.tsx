import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatTypeAndRegion } from '../../../brand/placeText';
import { listPhotos, type Photo } from '../../../domain/media';
import type { Place } from '../../../domain/place';
import { createStylesHook } from '../../contexts/ColorsContext';
import { PAGE_MARGIN, RADII } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { PhotoScrim, PLACEHOLDER_PROPS, useThumbnailUri } from './PlacePhoto';

const LONG_NAME_LENGTH = 36;

function GalleryPhoto({ photo, label, width }: { photo: Photo; label: string; width: number }) {
  // The thumbnail is already cached, so it shows at once, and offline in place of the full photo.
  const thumbnailUri = useThumbnailUri(photo);
  return (
    <View accessible role="img" aria-label={label} style={{ width, height: '100%' }}>
      <Image
        {...PLACEHOLDER_PROPS}
        accessibilityLabel=""
        source={thumbnailUri}
        style={StyleSheet.absoluteFill}
      />
      <Image accessibilityLabel="" source={photo.url} style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function Gallery({ place, minHeight }: { place: Place; minHeight: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const statusBarHeight = useSafeAreaInsets().top;
  const [width, setWidth] = useState(useSafeAreaFrame().width);
  const photos = listPhotos(place);

  return (
    <View
      style={[styles.gallery, { minHeight, paddingTop: statusBarHeight + PAGE_MARGIN }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={StyleSheet.absoluteFill}
      >
        {photos.map((photo, index) => (
          <GalleryPhoto
            key={photo.id}
            photo={photo}
            width={width}
            label={t('place.photo', { position: index + 1, total: photos.length })}
          />
        ))}
      </ScrollView>
      <View style={[styles.statusBarScrim, { height: statusBarHeight }]} />
      <PhotoScrim style={styles.caption}>
        <AppText
          role="heading"
          variant={place.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
          color="onPhoto"
        >
          {place.name}
        </AppText>
        <Row gap={4}>
          <AppText color="onPhoto" style={styles.subtitle}>
            {formatTypeAndRegion(place)}
          </AppText>
          {photos.length > 1 && (
            <>
              <AppText variant="caption" color="onPhoto">
                {t('place.photoCount', { total: photos.length })}
              </AppText>
              <Icon name="chevron-back" size={14} color="onPhoto" />
            </>
          )}
        </Row>
      </PhotoScrim>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  gallery: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderBottomStartRadius: RADII.sheet,
    borderBottomEndRadius: RADII.sheet,
    backgroundColor: colors.line,
  },
  caption: { padding: PAGE_MARGIN, paddingTop: 56, pointerEvents: 'none' },
  subtitle: { flex: 1 },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    width: '100%',
    opacity: 0.6,
    backgroundColor: colors.page,
  },
}));
