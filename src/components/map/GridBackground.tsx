import Svg, { Path, Polygon, Text } from 'react-native-svg';
import { REGION_LABELS } from '../../../brand/labels';
import type { Point } from '../../../domain/geo';
import { REGION_OUTLINES } from '../../../domain/regionOutlines';
import { REGIONS, type Region } from '../../../domain/regions';
import { useColors } from '../../contexts/ColorsContext';
import { TEXT_VARIANTS } from '../../theme/typography';
import { projectPoint, type Camera, type Size } from './camera';

/** In sparse parts of each region, where pins rarely cover the name. */
const LABEL_POINTS: Record<Region, Point> = {
  north: { lat: 32.72, lng: 35.38 },
  haifa: { lat: 32.6, lng: 34.98 },
  center: { lat: 32.16, lng: 35.22 },
  jerusalem: { lat: 31.9, lng: 35.32 },
  south: { lat: 31.05, lng: 34.7 },
  eilat: { lat: 30.1, lng: 34.88 },
};

function listLinePositions(origin: number, spacing: number, length: number): number[] {
  const lineCount = Math.ceil(length / spacing) + 2;
  return Array.from({ length: lineCount }, (_, index) => (origin % spacing) + index * spacing);
}

export function GridBackground({ camera, size }: { camera: Camera; size: Size }) {
  const colors = useColors();
  const { width, height } = size;

  function toPixel(point: Point) {
    const { x, y } = projectPoint(camera, point);
    return { x: x + width / 2, y: y + height / 2 };
  }

  const origin = toPixel({ lat: 0, lng: 0 });
  // Cells grow from 32 to 64 pixels, then subdivide at the next zoom level.
  const spacing = 32 * 2 ** (camera.zoom % 1);
  const gridPath = [
    ...listLinePositions(origin.x, spacing, width).map((x) => `M${x} 0V${height}`),
    ...listLinePositions(origin.y, spacing, height).map((y) => `M0 ${y}H${width}`),
  ].join('');

  return (
    <Svg aria-hidden width={width} height={height}>
      {REGIONS.map((region) => (
        <Polygon
          key={region}
          points={REGION_OUTLINES[region]
            .map(toPixel)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill={colors.positiveTint}
          stroke={colors.fieldLine}
          strokeLinejoin="round"
        />
      ))}
      <Path d={gridPath} stroke={colors.line} strokeOpacity={0.5} />
      {REGIONS.map((region) => (
        <Text
          key={region}
          {...toPixel(LABEL_POINTS[region])}
          textAnchor="middle"
          fontFamily={TEXT_VARIANTS.label.fontFamily}
          fontSize={TEXT_VARIANTS.label.fontSize}
          fill={colors.positive}
        >
          {REGION_LABELS[region]}
        </Text>
      ))}
    </Svg>
  );
}
