import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schedule } from '../../../domain/invitationLink';
import type { Place } from '../../../domain/place';
import { createStylesHook } from '../../contexts/ColorsContext';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SHADOWS } from '../../theme/layout';
import { HeartButton } from '../favorites/HeartButton';
import { Column, Row } from '../ui/Flex';
import { StackHeader } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Gallery } from './Gallery';

const GALLERY_HEIGHT_RATIO = 0.42;
const HEADER_AND_CAPTION_HEIGHT = 140;

interface GalleryScrollViewProps extends PropsWithChildren {
  place: Place;
  schedule?: Schedule;
}

/** Scrolls the gallery and `children` under a header that turns opaque past the photo. */
export function GalleryScrollView({ place, schedule, children }: GalleryScrollViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const paddingTop = useSafeAreaInsets().top;
  const galleryHeight = useSafeAreaFrame().height * GALLERY_HEIGHT_RATIO;
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const opaqueOffset = Math.max(1, galleryHeight - paddingTop - HEADER_AND_CAPTION_HEIGHT);

  return (
    <Column fills gap={0}>
      <View style={[styles.header, isHeaderOpaque && styles.opaque, { paddingTop }]}>
        <StackHeader
          title={isHeaderOpaque ? place.name : undefined}
          action={
            <Row>
              <IconButton
                icon="share-social-outline"
                label={t('invitation.share')}
                onPress={() => navigation.navigate('Share', { place, schedule })}
              />
              <HeartButton place={place} />
            </Row>
          }
        />
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > opaqueOffset)
        }
      >
        <Gallery place={place} minHeight={galleryHeight} />
        {children}
      </ScrollView>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { position: 'absolute', zIndex: 1, top: 0, start: 0, end: 0, pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.page, boxShadow: SHADOWS.card, pointerEvents: 'auto' },
}));
