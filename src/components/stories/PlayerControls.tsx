import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { Track } from '../../stores/storyPlayer';
import { TOUCH_TARGET } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { RoundButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { PlayPauseButton } from './PlayPauseButton';

const SKIP_SECONDS = 15;

export function formatSeconds(totalSeconds: number): string {
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

function SkipButton({ isForward, onPress }: { isForward?: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <RoundButton
      size={56}
      label={t(isForward ? 'stories.skipForward' : 'stories.skipBack')}
      onPress={onPress}
    >
      <Icon name={isForward ? 'play-forward' : 'play-back'} size={18} />
      <AppText variant="caption" allowFontScaling={false}>
        {SKIP_SECONDS}
      </AppText>
    </RoundButton>
  );
}

export function PlayerControls({ track }: { track: Track }) {
  const { t } = useTranslation();
  const { storyPlayer } = useServices();
  const { positionSec, durationSec, isBuffering } = useStore(storyPlayer);
  const [barWidth, setBarWidth] = useState(1);
  const captions = [
    formatSeconds(positionSec),
    isBuffering ? t('common.loading') : '',
    formatSeconds(durationSec),
  ];

  const skipForward = () => storyPlayer.seekTo(positionSec + SKIP_SECONDS);
  const skipBack = () => storyPlayer.seekTo(positionSec - SKIP_SECONDS);
  const seekToTouch = ({ x }: { x: number }) => storyPlayer.seekTo((x / barWidth) * durationSec);
  const seekGesture = Gesture.Pan().runOnJS(true).onBegin(seekToTouch).onUpdate(seekToTouch);

  return (
    // Media timelines run left to right in Hebrew too.
    <View style={{ direction: 'ltr' }}>
      <GestureDetector gesture={seekGesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('stories.progress')}
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.floor(positionSec)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'increment' ? skipForward() : skipBack()
          }
          onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
          style={styles.seekBar}
        >
          <ProgressBar fraction={positionSec / durationSec} />
        </View>
      </GestureDetector>
      <Row style={styles.times}>
        {captions.map((caption, index) => (
          <AppText key={index} variant="caption" color="secondaryText">
            {caption}
          </AppText>
        ))}
      </Row>
      <Row gap={24} style={styles.buttons}>
        <SkipButton onPress={skipBack} />
        <PlayPauseButton track={track} size={72} />
        <SkipButton isForward onPress={skipForward} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  seekBar: { height: TOUCH_TARGET, justifyContent: 'center' },
  times: { justifyContent: 'space-between', marginTop: -8 },
  buttons: { justifyContent: 'center' },
});
