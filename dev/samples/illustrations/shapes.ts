// Each function returns SVG markup.
import type { Random } from '../sample';

export const WIDTH = 1200;
export const HEIGHT = 800;

type Range = [min: number, max: number];

export const fillPath = (path: string, color: string, opacity = 1) =>
  `<path d="${path}" fill="${color}" opacity="${opacity}"/>`;

export const strokePath = (path: string, color: string, width: number, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;

export const drawCircle = (x: number, y: number, radius: number, color: string, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" opacity="${opacity}"/>`;

export const drawSprite = (sprite: string, x: number, y: number, scale = 1) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${sprite}</g>`;

export const repeatShape = (count: number, drawShape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

/** Draws far sprites first and smaller. */
export function scatterSprites(
  random: Random,
  sprites: string[],
  count: number,
  area: { x?: Range; y: Range; scale: Range },
): string {
  const { x = [0, WIDTH], y, scale } = area;
  return repeatShape(count, (index) => {
    const depth = (index + random.nextNumber(0, 1)) / count;
    const interpolate = ([min, max]: Range) => min + depth * (max - min);
    return drawSprite(
      random.pickItem(sprites),
      random.nextNumber(...x),
      interpolate(y),
      interpolate(scale),
    );
  });
}
