import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { Bounds } from '../../../domain/geo';
import type { MapViewProps } from '../../services/device/types';
import { TOUCH_TARGET } from '../../theme/layout';
import {
  fitCamera,
  panCamera,
  unprojectOffset,
  zoomCamera,
  type Camera,
  type Size,
} from './camera';

export function useGridCamera(
  { bounds, insets, onMapPress }: MapViewProps,
  { width, height }: Size,
) {
  // A moved camera applies only to the bounds that it was moved from.
  const [moved, setMoved] = useState<{ bounds: Bounds; camera: Camera } | null>(null);

  const uncoveredSize = {
    width: width - TOUCH_TARGET,
    height: height - insets.top - insets.bottom,
  };
  const fittedCamera = panCamera(fitCamera(bounds, uncoveredSize), {
    x: 0,
    y: (insets.top - insets.bottom) / 2,
  });
  const getCamera = (state: typeof moved) =>
    state?.bounds === bounds ? state.camera : fittedCamera;

  function updateCamera(update: (camera: Camera) => Camera) {
    setMoved((state) => ({ bounds, camera: update(getCamera(state)) }));
  }

  const toOffset = (x: number, y: number) => ({ x: x - width / 2, y: y - height / 2 });
  const camera = getCamera(moved);

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      updateCamera((current) => panCamera(current, { x: changeX, y: changeY })),
    );
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      updateCamera((current) =>
        zoomCamera(current, Math.log2(scaleChange), toOffset(focalX, focalY)),
      ),
    );
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x, y }) => onMapPress(unprojectOffset(camera, toOffset(x, y))));

  return {
    camera,
    updateCamera,
    moveGesture: Gesture.Simultaneous(panGesture, pinchGesture),
    tapGesture,
  };
}
