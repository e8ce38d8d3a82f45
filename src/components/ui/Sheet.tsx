import { useCardAnimation } from '@react-navigation/stack';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../contexts/ColorsContext';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { PAGE_MARGIN, RADII, SHADOWS } from '../../theme/layout';
import { AppText } from './AppText';
import { BottomBar } from './BottomBar';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const SLIDE_DISTANCE = 160;

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** A tap outside then closes only the keyboard, so that typed text is not lost. */
  holdsInput?: boolean;
}

/** The frame of a stack screen that is presented as a bottom sheet. */
export function Sheet({ title, subtitle, footer, holdsInput, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { current: transition } = useCardAnimation();

  const closeSheet = () => navigation.goBack();
  const flingDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(closeSheet);
  const translateY = transition.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });
  const paddingBottom = PAGE_MARGIN + (footer ? 0 : insets.bottom);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: insets.top + 16 }]}
    >
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={() => (holdsInput ? Keyboard.dismiss() : closeSheet())}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={closeSheet}
        style={[styles.sheet, { transform: [{ translateY }] }]}
      >
        <GestureDetector gesture={flingDown}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row>
              <Column fills gap={0}>
                <AppText role="heading" variant="heading" numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText variant="small" color="secondaryText" numberOfLines={1}>
                    {subtitle}
                  </AppText>
                )}
              </Column>
              <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
        {footer && <BottomBar>{footer}</BottomBar>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.page,
    boxShadow: SHADOWS.sheet,
  },
  header: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingVertical: 8 },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.line,
  },
  content: { gap: 16, paddingHorizontal: PAGE_MARGIN, paddingTop: 8 },
}));
