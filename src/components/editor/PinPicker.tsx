import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { COUNTRY_BOUNDS, type Bounds, type Point } from '../../../domain/geo';
import { createStylesHook } from '../../contexts/ColorsContext';
import { useServices } from '../../contexts/ServicesContext';
import { RADII } from '../../theme/layout';
import { Dialog } from '../ui/Dialog';

const MARKER_ID = 'trailhead';
const VIEW_RADIUS_DEGREES = 0.01;
const MAP_INSETS = { top: 12, bottom: 12 };

function getBoundsAround({ lat, lng }: Point): Bounds {
  return {
    south: lat - VIEW_RADIUS_DEGREES,
    north: lat + VIEW_RADIUS_DEGREES,
    west: lng - VIEW_RADIUS_DEGREES,
    east: lng + VIEW_RADIUS_DEGREES,
  };
}

interface PinPickerProps {
  initialPoint: Point | undefined;
  onConfirm: (point: Point) => void;
  onClose: () => void;
}

export function PinPicker({ initialPoint, onConfirm, onClose }: PinPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices().device;
  const height = useWindowDimensions().height * 0.55;
  const [bounds] = useState(initialPoint ? getBoundsAround(initialPoint) : COUNTRY_BOUNDS);
  const [point, setPoint] = useState(initialPoint);
  const markers = useMemo(
    () => (point ? [{ id: MARKER_ID, label: t('editor.sections.trailhead'), point }] : []),
    [point, t],
  );

  return (
    <Dialog
      title={t('editor.dropPin')}
      detail={t('editor.dropPinHint')}
      onConfirm={() => point && onConfirm(point)}
      onClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.map, { height }]}>
        <MapView
          bounds={bounds}
          insets={MAP_INSETS}
          markers={markers}
          selectedId={MARKER_ID}
          onMapPress={setPoint}
        />
      </GestureHandlerRootView>
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  map: { overflow: 'hidden', borderRadius: RADII.row, backgroundColor: colors.page },
}));
