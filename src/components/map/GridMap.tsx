import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { MapViewProps } from '../../services/device/types';
import { CENTERED, TOUCH_TARGET } from '../../theme/layout';
import { Touchable } from '../ui/Touchable';
import { projectPoint, zoomCamera, type Size } from './camera';
import { GridBackground } from './GridBackground';
import { PinView } from './PinView';
import { useGridCamera } from './useGridCamera';
import { usePins } from './usePins';
import { ZoomButtons } from './ZoomButtons';

/** A map that needs no network and no key: markers and region outlines on a grid. */
export function GridMap(props: MapViewProps) {
  const [size, setSize] = useState<Size>(useSafeAreaFrame());
  const { camera, updateCamera, moveGesture, tapGesture } = useGridCamera(props, size);
  const pins = usePins(props, camera, size, (target) => updateCamera(() => target));

  return (
    <GestureDetector gesture={moveGesture}>
      <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <GestureDetector gesture={tapGesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <GridBackground camera={camera} size={size} />
          </View>
        </GestureDetector>
        {pins.map(({ key, label, point, markerCount, isSelected, onPress }) => {
          // A transform is used because, unlike `left`, it is not mirrored in RTL.
          const { x, y } = projectPoint(camera, point);
          const transform = [{ translateX: x }, { translateY: y }];
          return (
            <Touchable
              key={key}
              aria-label={label}
              onPress={onPress}
              style={[styles.pin, { transform }]}
            >
              <PinView markerCount={markerCount} isSelected={isSelected} />
            </Touchable>
          );
        })}
        <ZoomButtons
          top={props.insets.top}
          onZoom={(change) => updateCamera((current) => zoomCamera(current, change))}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { ...CENTERED, flex: 1, overflow: 'hidden' },
  pin: { ...CENTERED, position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
});
